const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'data', 'domain', 'utils'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: ['bootstrap', ...LAYERS.slice(0, index + 1)].map((upperLayer) => `./${upperLayer}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const releaseZone = {
  target: [...LAYERS, 'bootstrap', 'i18n', 'modules', 'theme', 'index.ts'].map(
    (path) => `./${path}`,
  ),
  from: ['./dev', './tests', './scripts'],
  message: 'Release code must not import dev/, tests/ or scripts/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['dev/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.ts instead.' },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      'react-native-a11y/has-valid-accessibility-actions': 'error',
      'react-native-a11y/has-valid-accessibility-descriptors': 'error',
      'react-native-a11y/has-valid-accessibility-live-region': 'error',
      'react-native-a11y/has-valid-accessibility-role': 'error',
      'react-native-a11y/has-valid-accessibility-state': 'error',
      'react-native-a11y/has-valid-accessibility-value': 'error',
      'react-native-a11y/has-valid-important-for-accessibility': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx'],
    ignores: TEST_FILES,
    // Text that users see comes from locales/.
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: TEST_FILES,
    ignores: ['e2e/**'],
    ...jestPlugin.configs['flat/recommended'],
  },
]);
