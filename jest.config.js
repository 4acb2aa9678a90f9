const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/react-native-skia',
  '@reduxjs/toolkit',
  '@lobehub',
  'immer',
  'react-redux',
  'standard-navigation',
  'three',
];
const transformIgnorePatterns = [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

module.exports = {
  // The first screen test of a cold run also waits for Babel to transform the libraries.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/engine/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/{src,dev,modules,test}/**/*.test.{js,jsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/engine/'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transformIgnorePatterns,
    },
  ],
};
