// These packages hold most of the files that the tests load, and Sucrase compiles them far faster than Babel with a cold cache.
// The app's own code and React Native's go through babel.config.js, as they do in a release.
const SUCRASE_PACKAGES = [
  '@react-navigation',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'react-native-gesture-handler/lib',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'standard-navigation',
  'yocto-queue',
].join('|');

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test/app'],
  testRegex: '\\.test\\.tsx?$',
  transform: {
    [`node_modules/(${SUCRASE_PACKAGES})/.+\\.(mjs|js|ts|tsx)$`]:
      './test/app/support/sucraseTransformer.cjs',
    '\\.(mjs|js|ts|tsx)$': [
      'babel-jest',
      // The test server has a new address on each run, which must not be compiled in.
      { plugins: [['module:react-native-dotenv', false]] },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!@?react-native|${SUCRASE_PACKAGES})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/app/support/setup.ts'],
  globalSetup: './test/app/support/startServer.ts',
  globalTeardown: './test/app/support/stopServer.ts',
  // With a cold cache, each worker would compile the same files.
  maxWorkers: 1,
  clearMocks: true,
  testTimeout: 120_000,
};
