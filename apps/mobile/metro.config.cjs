const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The pose detector is the file `pose_solution_packed_assets.data`.
config.resolver.assetExts.push('tflite', 'data', 'txt');

module.exports = config;
