const { getDefaultConfig } = require('expo/metro-config');
const { mendFlashList } = require('./mend-flash-list');
const { sqlAsModule } = require('./sql-as-module');

const upstream = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

// Each migration is a module of its own. Inlined by Babel, an edited one would stay stale in Metro's cache.
const sourceOf = ({ filename, src }) =>
  filename.endsWith('.sql') ? sqlAsModule(src) : mendFlashList(filename, src);

module.exports = { ...upstream, transform: (file) => upstream.transform({ ...file, src: sourceOf(file) }) };
