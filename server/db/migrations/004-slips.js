export async function createSlips() {}
