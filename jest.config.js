module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify|expo|@reduxjs|react-redux|immer|standard-navigation)',
  ],
  maxWorkers: 2,
  testTimeout: 120_000,
};
