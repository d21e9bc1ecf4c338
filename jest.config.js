module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
  ],
};
