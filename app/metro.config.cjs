const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app shares the business rules with the server.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '../rules')];
// The browser's QR reader is served from our own origin.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so that launch does not pay for every screen and library.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
