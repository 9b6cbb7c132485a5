import { availableParallelism } from 'node:os';

/** The app's component tree under each phone's preset, against a real server. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/phone-tests', '<rootDir>/src', '<rootDir>/screens'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    // Each test looks its last screen over, and then quits the app by itself.
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/phone-tests/support/nativeEdges.js',
  ],
  moduleNameMapper: {
    // The preset would swap in Expo's own icon package.
    '^react-native-vector-icons/(.*)': '<rootDir>/node_modules/react-native-vector-icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@reduxjs|immer|react-redux|uuid))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, the first test of a run also waits for the whole app to be compiled.
  testTimeout: 300_000,
  // Tests often wait for the server, so two workers pay even on two cores.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
};
