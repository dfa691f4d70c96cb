const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writeCameraPage } = require('./config/camera-page');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.resolver.extraNodeModules['camera-page'] = writeCameraPage();
config.transformer.babelTransformerPath = require.resolve('./config/metro-transformer');

// expo-sqlite's own file pool can tear the database when the browser's storage is full.
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/AccessHandlePoolVFS'
    ? { type: 'sourceFile', filePath: join(__dirname, 'src/platform/books/file-pool.web.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
