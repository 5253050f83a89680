const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const APP_LAYERS = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'store',
  'services',
  'content',
  'config',
];

/** Imports point one way. Each directory lists the layers that it may import. */
const ALLOWED_LAYERS = {
  screens: ['screens', 'components', 'hooks', 'store', 'services', 'content', 'config'],
  components: ['components', 'hooks', 'store', 'services', 'content', 'config'],
  hooks: ['components', 'hooks', 'store', 'services', 'content', 'config'],
  store: ['store', 'services', 'content'],
  services: ['services'],
  content: ['content'],
  calculators: [],
};

const RESTRICTED_IMPORT_PATTERNS = [
  { regex: '^@test/|(^|/)(dev|test)/', message: 'App code must not import from dev/ or test/.' },
  {
    regex: '^(date-fns|lucide-react-native)$',
    message: 'Import by subpath to keep the bundle small.',
  },
];

function createLayerConfig([directory, allowedLayers]) {
  const forbiddenLayers = APP_LAYERS.filter(layer => !allowedLayers.includes(layer));
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/(?!types$)`,
    message: `src/${directory} must not import this layer. See docs/architecture.md.`,
  };
  const reactPattern = { regex: '^react', message: 'Calculators are pure TypeScript.' };
  const patterns = [
    ...RESTRICTED_IMPORT_PATTERNS,
    layerPattern,
    ...(directory === 'calculators' ? [reactPattern] : []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not support this.';

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      // The project has no Flow code, and these rules crash under ESLint 9.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // Address arithmetic is bitwise.
      'no-bitwise': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORT_PATTERNS }],
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'WebSocket', 'XMLHttpRequest'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'toLocaleString', message: 'Use groupDigits: Hermes does not group a BigInt.' },
        ...['ListFormat', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength cuts a paste silently.',
        },
        {
          selector: 'Property[key.name="fontWeight"][value.value!="normal"]',
          message: 'Select the weight with fontFamily: Android falls back to the system font.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**', 'src/config/**'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
  ...Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
];
