export const builtInServerAddress = process.env.EXPO_PUBLIC_SERVER_URL || null;
