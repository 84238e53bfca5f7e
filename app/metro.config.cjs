const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app shares the business rules with the server.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '../rules')];
// The browser's QR reader is served from our own origin.
config.resolver.assetExts.push('wasm');

module.exports = config;
