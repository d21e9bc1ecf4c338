module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  // With an empty cache, the first render transforms much of React Native.
  testTimeout: 180000,
  // JavaScript timers are frozen, as they are on a phone with no resumed Activity.
  fakeTimers: { enableGlobally: true },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
  ],
};
