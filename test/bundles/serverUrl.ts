import assert from 'node:assert/strict';
import { reactNative, run } from './support';

const settle = (SERVER_URL: string) =>
  run(
    'node',
    [
      '-p',
      "require('./metro.config').cacheVersion + ' ' + process.env.SERVER_URL",
    ],
    { SERVER_URL },
  ).trim();

assert.equal(
  settle('HTTP://10.0.2.2:3000/api/'),
  'http://10.0.2.2:3000/api http://10.0.2.2:3000/api',
);
for (const wrong of [
  '',
  'portal.example.com',
  'localhost:3000',
  'https://portal.example.com/?firm=1',
  'https://name:secret@portal.example.com',
]) {
  assert.throws(() => settle(wrong), /Error: Set SERVER_URL/);
}
assert.throws(
  () =>
    reactNative(
      'bundle --dev false --entry-file index.js --bundle-output .cache/refused.js',
      { SERVER_URL: 'http://portal.example.com' },
    ),
  /A release needs an https SERVER_URL/,
);

console.log(
  'SERVER_URL: refused when missing, malformed, or http in a release',
);
