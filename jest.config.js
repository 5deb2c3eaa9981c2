// Selects React Native's fetch; under Jest, Expo's is a stub without Request and Response.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Prefixes of the packages that ship untranspiled modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'victory-native',
  'd3-',
  'internmap',
  'immer',
  '@reduxjs',
  'react-redux',
  'supercluster',
  'kdbush',
  'circle-flags',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/src/testing/SkiaEnvironment.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      'node_modules/react-native-reanimated/plugin/',
      'node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  })),
};
