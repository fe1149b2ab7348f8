const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testEnvironment: '<rootDir>/src/testing/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setup.js'],
  moduleNameMapper: {
    '^iconoir/(.*)$': '<rootDir>/../../node_modules/iconoir-react-native/dist/regular/$1',
    // The source, as Metro takes it: the compiled copy's callbacks are not recognised as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|iconoir))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// The first run compiles React Native inside the first test that renders.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
