// Imports point one way. Each layer names what it may use; docs/architecture.md explains them.
const MAY_IMPORT = {
  domain: [],
  data: ['domain'],
  i18n: ['domain'],
  documents: ['domain', 'i18n', 'data'],
  platform: ['domain', 'data'],
  ui: ['domain', 'data', 'documents', 'i18n', 'platform'],
  features: ['domain', 'data', 'documents', 'i18n', 'platform', 'ui'],
  shell: ['domain', 'data', 'documents', 'i18n', 'platform', 'ui', 'features'],
};

// The only layers that may import these packages.
const PACKAGES = [
  { regex: '^drizzle-orm', layers: ['data'], message: 'All SQL belongs in src/data.' },
  {
    regex: '^expo-(?!status-bar|font|splash-screen)',
    layers: ['platform'],
    message: 'Only src/platform imports device modules.',
  },
  {
    regex: '^(react($|-)|@react-|expo)',
    layers: ['platform', 'ui', 'features', 'shell'],
    message: 'This layer also runs in plain Node.',
  },
  { regex: '^node:', layers: [], message: 'A phone has no Node.' },
];

function forbiddenImports(layer) {
  const others = Object.keys(MAY_IMPORT).filter(
    (other) => other !== layer && !MAY_IMPORT[layer].includes(other),
  );
  const layers = others.map((other) => ({
    regex: `^(@/|(\\.\\./)+)${other}/`,
    message: `src/${layer} may not depend on src/${other}.`,
  }));
  const packages = PACKAGES.filter(({ layers }) => !layers.includes(layer));
  return [...layers, ...packages.map(({ regex, message }) => ({ regex, message }))];
}

module.exports = Object.keys(MAY_IMPORT).map((layer) => ({
  files: [`src/${layer}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: forbiddenImports(layer) }] },
}));
