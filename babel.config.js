const { version } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Unless it is told the version, Babel copies its newer helpers into every module.
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
    'nativewind/babel',
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { allowlist: ['SERVER_URL'], quiet: true }],
  ],
};
