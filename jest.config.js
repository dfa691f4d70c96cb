const expoPreset = require('jest-expo/jest-preset');

const needsCompiling = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@noble',
  '@exodus',
  'uqr',
];
const assetTransforms = Object.entries(expoPreset.transform).filter(([, tool]) => !Array.isArray(tool));

module.exports = {
  ...expoPreset,
  // Names the transform cache, which would otherwise be one for each checkout.
  id: 'gate-pass',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  passWithNoTests: false,
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios|.cache)/'],
  testTimeout: 120_000,
  transform: {
    '\\.(m?js|jsx|tsx?|sql)$': '<rootDir>/config/jest-transformer.js',
    ...Object.fromEntries(assetTransforms),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${needsCompiling.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    // Only the native halves are replaced: the JavaScript of both libraries runs as it does on a phone.
    '^\\./ExpoSQLite(\\.js)?$': '<rootDir>/test/fakes/native-sqlite.ts',
    '^\\./SQLiteDevToolsClient(\\.js)?$': '<rootDir>/test/fakes/sqlite-dev-tools.ts',
    '^\\./ExpoFileSystem(\\.js)?$': '<rootDir>/test/fakes/native-file-system.ts',
    '^expo-crypto$': '<rootDir>/test/fakes/crypto.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    ...expoPreset.moduleNameMapper,
  },
  setupFilesAfterEnv: ['<rootDir>/test/fakes/setup.ts'],
};
