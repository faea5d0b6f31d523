const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Expo watches only the npm workspaces, and the fakes are outside them.
config.watchFolders.push(path.join(__dirname, '../fakes'));
// obscenity's ES module entry fails under Metro. The phone bundles get its CommonJS entry too.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'obscenity' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
