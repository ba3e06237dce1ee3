import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const MAX_BUNDLE_BYTES = 4_500_000;
const folder = '.cache/bundles';
const hermesc = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const run = (command: string, args: string[]) =>
  execFileSync(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { SERVER_URL: 'https://portal.example.com', ...process.env },
  });

mkdirSync(folder, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundle = `${folder}/${platform}.js`;
  run('npx', [
    'react-native',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
  ]);
  run(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${folder}/${platform}.hbc`,
    bundle,
  ]);

  const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
    source => relative('.', source),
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
  const { size } = statSync(bundle);
  assert(
    size < MAX_BUNDLE_BYTES,
    `${platform} has ${size} bytes of JavaScript`,
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of JavaScript, compiled by Hermes`,
  );
}
