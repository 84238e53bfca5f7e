import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { boundaries } from './scripts/boundaries.js';

const APP = ['app/**/*.{js,jsx}'];

// With no type checker, a misspelt name from react-native would only fail on a phone.
const REACT_NATIVE_NAMES =
  `AccessibilityInfo ActivityIndicator Animated Appearance AppState BackHandler Easing
  FlatList Image Keyboard KeyboardAvoidingView Linking Modal Platform Pressable RefreshControl ScrollView
  StyleSheet Switch Text TextInput View useColorScheme useWindowDimensions`.split(/\s+/);

const BROWSER_ONLY = ['window', 'document', 'navigator', 'localStorage', 'sessionStorage', 'indexedDB'];

export default [
  { ignores: ['web/', 'data/', 'data-demo/', 'app/.expo/', 'app/dist/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    ignores: APP,
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: { import: importPlugin },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  ...expo.map((config) => ({ ...config, files: APP })).filter((config) => !config.languageOptions?.parser),
  {
    files: APP,
    rules: {
      'import/no-deprecated': 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', { name: 'react-native', allowImportNames: REACT_NATIVE_NAMES }],
    },
  },
  {
    files: APP,
    ignores: ['**/*.web.{js,jsx}'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
  { files: ['app/__tests__/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  ...boundaries,
  prettier,
];
