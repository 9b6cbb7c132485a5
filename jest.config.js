/** The app's component tree under each phone's preset, against a real server. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/phone-tests', '<rootDir>/src', '<rootDir>/screens'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/phone-tests/support/nativeEdges.js',
  ],
  moduleNameMapper: {
    // The preset would swap in Expo's own icon package.
    '^react-native-vector-icons/(.*)': '<rootDir>/node_modules/react-native-vector-icons/$1.js',
    // A phone's XMLHttpRequest is native. Node's HTTP client stands in for it.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@reduxjs|immer|react-redux|uuid))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
