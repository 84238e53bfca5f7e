export function sheetRoutes() {}
