const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.transformer.babelTransformerPath = require.resolve('./config/metro-transformer');

module.exports = config;
