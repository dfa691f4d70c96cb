const { getDefaultConfig } = require('expo/metro-config');
const { sqlAsModule } = require('./sql-as-module');

const upstream = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

// Each migration is a module of its own. Inlined by Babel, an edited one would stay stale in Metro's cache.
module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(file.filename.endsWith('.sql') ? { ...file, src: sqlAsModule(file.src) } : file),
};
