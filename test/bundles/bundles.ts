import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import palette from '../../src/theme/palette.json';
import { reactNative, read, readJson, run } from './support';

const MAX_BUNDLE_BYTES = 4_500_000;
const SERVER_URL = 'https://portal.example.com';
const folder = '.cache/bundles';
const hermesc = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const channels = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')];

mkdirSync(folder, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundle = `${folder}/${platform}.js`;
  reactNative(
    `bundle --platform ${platform} --dev false --entry-file index.js
      --bundle-output ${bundle} --sourcemap-output ${bundle}.map`,
    { SERVER_URL: `${SERVER_URL}/` },
  );
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  const sources = readJson(`${bundle}.map`).sources.map(source =>
    relative('.', source),
  );
  assert(sources.includes('App.tsx'), 'the source map names the app');
  assert.deepEqual(
    sources.filter(source =>
      /^(dev|test|bench|server)\/|^(src|domain)\/(.*\/)?test\/|node_modules\/react-native-web\//.test(
        source,
      ),
    ),
    [],
    'only shipped code is bundled',
  );

  const code = read(bundle);
  assert(
    code.includes(`"${SERVER_URL}"`),
    "the server's address is built in, without its last slash",
  );
  for (const [name, light] of Object.entries(palette.light)) {
    const variable = `"--${name}":{light:[${channels(light)}],dark:[${channels(palette.dark[name])}]}`;
    assert(code.includes(variable), `${platform} lacks ${variable}`);
  }

  const { size } = statSync(bundle);
  assert(
    size < MAX_BUNDLE_BYTES,
    `${platform} has ${size} bytes of JavaScript`,
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of JavaScript, compiled by Hermes`,
  );
}
