export const builtInServerAddress = window.location.origin;
