module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test/app'],
  testRegex: '\\.test\\.tsx?$',
  transform: {
    '\\.(mjs|js|ts|tsx)$': [
      'babel-jest',
      // The test server has a new address on each run, which must not be compiled in.
      { plugins: [['module:react-native-dotenv', false]] },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|lucide|nativewind|nanoid|p-limit|yocto-queue|standard-navigation)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/app/support/setup.ts'],
  globalSetup: './test/app/support/startServer.ts',
  globalTeardown: './test/app/support/stopServer.ts',
  clearMocks: true,
  testTimeout: 120_000,
};
