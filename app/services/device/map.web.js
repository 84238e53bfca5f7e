export const platformMap = null;
