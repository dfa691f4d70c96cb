const { join } = require('node:path');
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

// Two modules of expo-sqlite's browser worker can corrupt a database. Each file that stands in for one says how.
const MENDED = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', 'file-pool.web.js'],
  ['./wa-sqlite/sqlite-api', 'sqlite-api.web.js'],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  MENDED.has(name)
    ? { type: 'sourceFile', filePath: join(__dirname, 'src/platform/books', MENDED.get(name)) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
