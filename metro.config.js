const { getDefaultConfig } = require('expo/metro-config');
const { writeCameraPage } = require('./config/camera-page');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.resolver.extraNodeModules['camera-page'] = writeCameraPage();
config.transformer.babelTransformerPath = require.resolve('./config/metro-transformer');

module.exports = config;
