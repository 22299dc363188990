module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  testEnvironment: './test/environment.js',
  clearMocks: true,
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
  // The first test of a run compiles React Native with a cold transform cache.
  testTimeout: 120_000,
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@lodev09|lucide-react-native|standard-navigation)/)',
  ],
};
