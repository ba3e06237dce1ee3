module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test/app'],
  testRegex: '\\.test\\.tsx?$',
  transform: { '\\.(mjs|js|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|lucide|nativewind|nanoid|p-limit|yocto-queue|standard-navigation)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/app/support/setup.ts'],
  globalSetup: './test/app/support/startServer.ts',
  globalTeardown: './test/app/support/stopServer.ts',
  testTimeout: 120_000,
};
