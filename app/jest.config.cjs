// These ship as ES modules or JSX, so jest must compile them.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'axios',
  'geolib',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/eachTest.js'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
