const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** From the environment or else .env, spelled so that a route's path can be appended. */
function readServerUrl() {
  const file = `${__dirname}/.env`;
  const given =
    process.env.SERVER_URL ??
    (existsSync(file) ? parseEnv(readFileSync(file, 'utf8')).SERVER_URL : '');
  const url = URL.canParse(given) && new URL(given);
  if (
    !/^https?:$/.test(url.protocol) ||
    url.href !== url.origin + url.pathname
  ) {
    throw new Error(
      "Set SERVER_URL, in .env or the environment, to the server's address, such as https://portal.example.com.",
    );
  }
  return url.href.replace(/\/+$/, '');
}

// react-native-dotenv takes it from here, in Metro's workers, and writes it into index.js.
const serverUrl = (process.env.SERVER_URL = readServerUrl());

const defaults = getDefaultConfig(__dirname);
const config = mergeConfig(defaults, {
  // Otherwise the cache would keep the address of an earlier build.
  cacheVersion: serverUrl,
  transformer: {
    async getTransformOptions(entries, options, dependenciesOf) {
      if (!options.dev && !serverUrl.startsWith('https:')) {
        throw new Error(
          `A release needs an https SERVER_URL, and this is ${serverUrl}.`,
        );
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        dependenciesOf,
      );
    },
  },
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
