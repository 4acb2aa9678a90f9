const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

// A directory imports only from its own row and the rows below it.
const IMPORT_LAYERS = [
  ['navigation'],
  ['features'],
  ['scene', 'components', 'hooks'],
  ['store'],
  ['services', 'theme'],
  ['engine'],
];
const FEATURES = ['home', 'cubeInput', 'guide', 'academy', 'themes', 'parent'];
const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}', 'modules/**/*.js'];
const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

const layerZones = IMPORT_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `src/${directory}`),
  from: IMPORT_LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `src/${directory}`),
  message: 'Imports point from navigation toward engine; see docs/architecture.md.',
}));
const featureZones = FEATURES.map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features meet only through routes and the store.',
}));
const toolingZone = {
  target: ['src', 'modules', 'App.jsx', 'index.js'],
  from: ['dev', 'test', 'e2e', 'bench', 'scripts'],
  message: 'App code imports no development tooling.',
};

module.exports = defineConfig([
  globalIgnores(['**/build', 'android', 'ios', '**/.expo', 'test-results', 'screenshots']),
  expoConfig,
  {
    settings: {'import/resolver': {node: {extensions: ['.js', '.jsx']}}},
    rules: {
      curly: 'error',
      'import/named': 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...featureZones, toolingZone]},
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'crypto'],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes may lack toSorted; copy the array and sort it.'},
        {object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat']},
        {object: 'Dimensions', property: 'get', message: 'Use useWindowLayout.'},
      ],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react*', 'expo*', '@expo/*', '@reduxjs/*', '@shopify/*', 'three']},
      ],
    },
  },
  {files: TEST_FILES, languageOptions: {globals: {...globals.jest, ...globals.node}}},
  {
    files: ['**/*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: {globals: globals.node},
  },
]);
