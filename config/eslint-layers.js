const { readdirSync } = require('node:fs');
const path = require('node:path');

// Imports point one way. Each layer names what it may use; docs/architecture.md explains them.
const MAY_IMPORT = {
  domain: [],
  data: ['domain'],
  i18n: ['domain'],
  spreadsheets: ['domain', 'i18n'],
  printouts: ['domain', 'i18n', 'spreadsheets'],
  platform: ['domain', 'data'],
  ui: ['domain', 'data', 'i18n', 'platform'],
  common: ['domain', 'data', 'i18n', 'spreadsheets', 'printouts', 'platform', 'ui'],
  features: ['domain', 'data', 'i18n', 'spreadsheets', 'printouts', 'platform', 'ui', 'common'],
  shell: ['domain', 'data', 'i18n', 'platform', 'ui', 'common', 'features'],
};

// A feature may import only the features that stand before it here, so they can form no circle.
// A feature that is not listed may import any of these, and no feature may import it.
const FEATURE_ORDER = ['backup', 'sample', 'returns', 'reports', 'gate', 'guard', 'business', 'passes'];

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
    layers: ['platform', 'ui', 'common', 'features', 'shell'],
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

const features = readdirSync(path.join(__dirname, '../src/features'));

function forbiddenFeatures(feature) {
  const place = FEATURE_ORDER.indexOf(feature);
  const allowed = [feature, ...(place < 0 ? FEATURE_ORDER : FEATURE_ORDER.slice(0, place))];
  return features
    .filter((other) => !allowed.includes(other))
    .map((other) => ({
      regex: `^(@/features/|(\\.\\./)+)${other}/`,
      message: `${feature} may not depend on ${other}. Move what they share to src/common.`,
    }));
}

const restrict = (folder, patterns) => ({
  files: [`src/${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = [
  ...Object.keys(MAY_IMPORT).map((layer) => restrict(layer, forbiddenImports(layer))),
  ...features.map((feature) =>
    restrict(`features/${feature}`, [...forbiddenImports('features'), ...forbiddenFeatures(feature)]),
  ),
];
