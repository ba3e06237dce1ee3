import assert from 'node:assert/strict';
import { app, filesUnder, read, readJson, readXml } from './support';

const folder = 'android/app/src/main';
const files = filesUnder(folder);
const xmlFiles = files.filter(path => path.endsWith('.xml'));

const resources = files.flatMap(path => {
  const [, type, name] = path.match(/\/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
  return type === 'values'
    ? Object.entries(readXml(path).resources).flatMap(([kind, entries]) =>
        [entries].flat().map(entry => `@${kind}/${entry.name}`),
      )
    : `@${type}/${name}`;
});
for (const path of xmlFiles) {
  readXml(path);
  for (const reference of read(path).match(/@[a-z]+\/\w+/g) ?? []) {
    assert(resources.includes(reference), `${path} needs ${reference}`);
  }
}
const [, smallIcon] = read('src/infrastructure/alerts/phoneAlerts.ts').match(
  /smallIcon: '(\w+)'/,
);
assert(resources.includes(`@drawable/${smallIcon}`));

const nameIn = (values: string) =>
  readXml(`${folder}/res/${values}/strings.xml`).resources.string['#text'];
assert.deepEqual(['values', 'values-ko'].map(nameIn), [
  app.name,
  app.displayName,
]);

const { manifest } = readXml(`${folder}/AndroidManifest.xml`);
assert.deepEqual(
  manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name, maxSdkVersion }) => [name.split('.').pop(), maxSdkVersion]),
  [
    ['INTERNET', undefined],
    ['POST_NOTIFICATIONS', undefined],
    ['READ_EXTERNAL_STORAGE', '28'],
    ['WRITE_EXTERNAL_STORAGE', '28'],
  ],
);
assert.equal(manifest.application.allowBackup, 'false');
assert.notEqual(manifest.application.usesCleartextTraffic, 'true');

const activity = read(`${folder}/java/kr/meokjul/app/MainActivity.kt`);
assert(activity.includes(`String = "${app.name}"`));
assert.match(activity, /RNScreensFragmentFactory\(\)\s+super\.onCreate/);

for (const flag of ['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled']) {
  assert(read('android/gradle.properties').includes(`\n${flag}=true\n`), flag);
}
assert.doesNotMatch(
  read('android/app/build.gradle'),
  /signingConfigs\.debug|version(Name|Code)\W+\d/,
);
assert.match(
  readJson('package.json').version,
  /^\d{1,3}\.\d{1,3}\.\d{1,3}$/,
  'a version code is made of three numbers below 1000',
);

console.log('android: manifest, resources and Gradle settings agree');
