import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { APPLICATION_ID, filesUnder, reactNative, readJson } from './support';

const { project, dependencies } = JSON.parse(reactNative('config'));
assert.equal(project.android.applicationId, APPLICATION_ID);

// Autolinking sees only direct dependencies, so one that a library brought along would be missed.
const native = Object.keys(readJson('package-lock.json').packages)
  .filter(
    folder =>
      folder !== 'node_modules/react-native' &&
      existsSync(`${folder}/android`) &&
      readdirSync(folder).some(file => file.endsWith('.podspec')),
  )
  .map(folder => readJson(`${folder}/package.json`));
const specs = native.flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);

for (const platform of ['ios', 'android']) {
  assert.deepEqual(
    Object.keys(dependencies)
      .filter(name => dependencies[name].platforms[platform])
      .sort(),
    native.map(({ name }) => name).sort(),
  );

  const output = `.cache/codegen/${platform}`;
  rmSync(output, { recursive: true, force: true });
  reactNative(`codegen --platform ${platform} --outputPath ${output}`);
  const generated = filesUnder(output);
  for (const spec of specs) {
    assert(
      generated.some(
        path =>
          basename(path) === `${spec}.h` || path.endsWith(`/${spec}/Props.h`),
      ),
      `codegen made nothing of ${spec} for ${platform}`,
    );
  }
  console.log(
    `${platform}: ${native.length} libraries autolinked, code generated for ${specs.length}`,
  );
}
