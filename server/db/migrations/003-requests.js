export async function createRequests() {}
