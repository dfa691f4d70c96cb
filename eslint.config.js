const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const layers = require('./config/eslint-layers');
const phone = require('./config/eslint-phone');

module.exports = defineConfig(
  globalIgnores(['dist/', 'android/', 'ios/', '.cache/', '.expo/', 'test-results/']),
  expo,
  {
    // These parse every imported library, which is slow, to find what the type check and the bundler find anyway.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  layers,
  phone,
  {
    files: ['*.js', '{bin,config,plugins,scripts}/**'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly', Buffer: 'readonly' } },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] } },
  // Jest loads a mock's factory before the file's imports.
  { files: ['test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
