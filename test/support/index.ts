import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startTestServer } from './server';

export { uploadForm } from '../../dev/server/client';
export { PASSWORD } from '../../dev/server/people';
export { photo } from './photos';
export { newEmail, newPhone } from './server';
export { openSocket } from './socket';
export { waitUntil } from './waitUntil';

/** One server for all of a test file. Its clock is put right after each test. */
export async function serverForFile(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  after(() => server.stop());
  return server;
}

/** Asserts that a request was refused with this status, and this code or these field faults. */
export async function refused(
  reply,
  status: number,
  why: string | Record<string, string>,
) {
  const { status: actual, body } = await reply;
  assert.deepEqual(
    [actual, typeof why === 'string' ? body.code : body.fields],
    [status, why],
  );
}
