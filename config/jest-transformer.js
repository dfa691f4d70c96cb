const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { sqlAsModule } = require('./sql-as-module');

// The copy that matches Jest's version is jest-expo's. React Native brings an older one.
const { createTransformer } = require(
  require.resolve('babel-jest', { paths: [require.resolve('jest-expo')] }),
);
const babel = createTransformer({
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
  // Expo's preset leaves import() to Metro.
  plugins: ['@babel/plugin-transform-dynamic-import'],
});
const toolchain = [
  readFileSync(__filename, 'utf8'),
  readFileSync(require.resolve('../babel.config.js'), 'utf8'),
  require('babel-preset-expo/package.json').version,
].join();

module.exports = {
  // babel-jest loads Babel's whole configuration for every file just to make its key, and ties the key to
  // the checkout's folder. This key is cheap, and lets checkouts share the compiled libraries.
  getCacheKey(source, file, { config, instrument }) {
    const place = file.includes('node_modules') ? path.relative(config.rootDir, file) : file;
    return createHash('sha1').update([toolchain, place, instrument, source].join('\0')).digest('hex');
  },
  process: (source, file, options) =>
    file.endsWith('.sql') ? { code: sqlAsModule(source) } : babel.process(source, file, options),
};
