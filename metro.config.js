const { getDefaultConfig } = require('expo/metro-config');
const { writeWebViewPages } = require('./config/web-view-pages');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.resolver.extraNodeModules['web-view-pages'] = writeWebViewPages();
config.transformer.babelTransformerPath = require.resolve('./config/metro-transformer');
// A module runs when something in it is first used, so the first screen waits for no other.
// One that must run from the start needs a bare `import 'name'`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
