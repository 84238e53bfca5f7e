export function slipRoutes() {}
