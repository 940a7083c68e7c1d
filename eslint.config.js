const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// From the highest layer to the lowest. A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'styles',
  'domain',
  'utils',
  'constants',
].map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './benchmarks'] },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-unused-vars': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', 'zustand*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'test/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
