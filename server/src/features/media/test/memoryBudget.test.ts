import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { mediaRoutes } from '@meokjul/domain/media';
import {
  photo,
  serverForFile,
  uploadForm,
  waitUntil,
} from '../../../../../test/support';
import { SCRATCH_DIRECTORY } from '../../../infrastructure/fileStore';
import { createSpool } from '../spool';

const UPLOAD_BYTES = 3 * 2 ** 20;
/** This many uploads of `UPLOAD_BYTES` reserve the whole memory budget. */
const UPLOADS_PER_BUDGET = 8;

const server = await serverForFile();
const { files } = server.context;
const customer = await server.person();
const fields = { kind: 'reference' };

const countScratchFiles = async () =>
  (await readdir(files.pathOf(SCRATCH_DIRECTORY))).length;

async function startStalledUpload() {
  const form = new Response(uploadForm(photo, fields));
  const body = Buffer.from(await form.arrayBuffer());
  const upload = request(server.url + mediaRoutes.upload.path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await customer.token()}`,
      'content-type': form.headers.get('content-type'),
      'content-length': UPLOAD_BYTES,
    },
  });
  // Destroying the request emits ECONNRESET.
  upload.on('error', () => {});
  upload.write(body.subarray(0, -200));
  return upload;
}

/** Reserves the whole budget with stalled uploads, and returns a function that aborts them. */
async function exhaustBudget() {
  const uploads = await Promise.all(
    Array.from({ length: UPLOADS_PER_BUDGET + 1 }, startStalledUpload),
  );
  await waitUntil(countScratchFiles, 'the upload past the budget to use disk');
  return async function abortUploads() {
    uploads.forEach(upload => upload.destroy());
    await waitUntil(isBudgetFree, 'the whole budget to be released');
  };
}

async function isBudgetFree() {
  const spools = Array.from({ length: UPLOADS_PER_BUDGET }, () =>
    createSpool(files, UPLOAD_BYTES),
  );
  await Promise.all(spools.map(spool => spool.write(Readable.from([photo]))));
  const scratchFileCount = await countScratchFiles();
  await Promise.all(spools.map(spool => spool.dispose()));
  return scratchFileCount === 0;
}

test('an upload succeeds while stalled clients hold the whole memory budget', async t => {
  t.after(await exhaustBudget());

  const { status } = await customer.request(mediaRoutes.upload, {
    body: uploadForm(photo, fields),
  });

  assert.equal(status, 201);
});

test('stalled uploads hold the memory budget only until they are aborted', async () => {
  const abortUploads = await exhaustBudget();
  assert.equal(await isBudgetFree(), false);

  await abortUploads();

  assert.equal(await isBudgetFree(), true);
});
