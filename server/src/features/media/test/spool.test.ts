import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import {
  openDiskStore,
  SCRATCH_DIRECTORY,
} from '../../../infrastructure/fileStore';
import { createSpool } from '../spool';

const MIB = 2 ** 20;
const content = Buffer.from('an upload');
const root = await mkdtemp(join(tmpdir(), 'meokjul-'));
after(() => rm(root, { recursive: true }));
const files = await openDiskStore(root);

const countScratchFiles = async () =>
  (await readdir(files.pathOf(SCRATCH_DIRECTORY))).length;

async function createFilledSpool(maxBytes: number) {
  const spool = createSpool(files, maxBytes);
  await spool.write(
    Readable.from([content.subarray(0, 3), content.subarray(3)]),
  );
  return spool;
}

for (const [storage, maxBytes] of Object.entries({
  memory: MIB,
  disk: Infinity,
})) {
  test(`a ${storage} spool returns its content as bytes and as a file`, async t => {
    const spool = await createFilledSpool(maxBytes);
    t.after(spool.dispose);

    assert.deepEqual(await spool.read(), content);
    assert.deepEqual(await readFile(await spool.getPath()), content);
  });

  test(`disposing of a ${storage} spool removes its scratch file`, async () => {
    const spool = await createFilledSpool(maxBytes);
    await spool.getPath();

    await spool.dispose();

    assert.equal(await countScratchFiles(), 0);
  });
}

test('an upload that may exceed 3 MiB goes to disk', async t => {
  t.after((await createFilledSpool(3 * MIB + 1)).dispose);

  assert.equal(await countScratchFiles(), 1);
});

test('uploads go to disk once 24 MiB are reserved', async t => {
  for (let count = 0; count < 26; count++) {
    t.after((await createFilledSpool(MIB)).dispose);
  }

  assert.equal(await countScratchFiles(), 2);
});
