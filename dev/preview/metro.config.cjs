const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'txt');
// Expo watches only the npm workspaces, and the fakes are outside them.
config.watchFolders.push(path.join(__dirname, '../fakes'));

module.exports = config;
