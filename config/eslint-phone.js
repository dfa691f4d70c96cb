// Node and browsers have all of these, so no test would notice that a phone does not.
const NOT_ON_HERMES = 'Hermes, the engine on phones, lacks this.';
const NOT_ON_IPHONES = 'On iOS, Hermes lacks this or only guesses at the parts.';
const BROWSER_ONLY = 'Phones lack this. Use it in a .web.ts twin.';
const SIDES = '/^((margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius)?)$/';
const MIRRORED = 'Use start and end, so that the layout mirrors for Urdu and Arabic.';

const INTL_GAPS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'DOMParser',
  'Worker',
  'Buffer',
];

// The bundler passes these on as they are, and only a release build's compiler refuses them.
const REGEX_GAPS = ['Literal[regex.flags=/v/]', String.raw`Literal[regex.pattern=/\(\?[ims-]+:/]`].map(
  (selector) => ({
    selector,
    message: NOT_ON_HERMES,
  }),
);

module.exports = [
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_ON_HERMES },
        { object: 'Array', property: 'fromAsync', message: NOT_ON_HERMES },
        { property: 'formatToParts', message: NOT_ON_IPHONES },
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString', 'localeCompare'].map(
          (property) => ({
            property,
            message:
              'Hermes builds a system formatter for every such call. Use i18n/format.ts, or a search key.',
          }),
        ),
        ...INTL_GAPS.map((property) => ({ object: 'Intl', property, message: NOT_ON_HERMES })),
      ],
      'no-restricted-syntax': ['error', ...REGEX_GAPS],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly'].map((name) => ({ name, message: NOT_ON_HERMES })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_ONLY })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network call.',
        })),
      ],
    },
  },
  {
    files: ['src/{ui,common,features,shell}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...REGEX_GAPS,
        { selector: `ObjectExpression > Property[key.name=${SIDES}]`, message: MIRRORED },
        {
          selector: 'CallExpression[callee.object.name="StyleSheet"] Property[key.name=/^(left|right)$/]',
          message: MIRRORED,
        },
        {
          selector: 'JSXAttribute[name.name=/[sS]tyle$/] Property[key.name=/^(left|right)$/]',
          message: MIRRORED,
        },
      ],
    },
  },
];
