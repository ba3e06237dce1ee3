import { request } from 'node:http';
import { dirname, relative } from 'node:path';
import { json } from 'node:stream/consumers';
import { mediaRoutes } from '@meokjul/domain/media';
import pg from 'pg';
import { createClient, uploadForm } from '../../dev/server/client';
import type { Person } from '../../dev/server/people';
import { photo } from './photos';
import type { TestServer } from './server';
import { waitUntil } from './waitUntil';

export const SEED = Number(process.env.SEED ?? 20270107);

/** The same person, calling another process. They stay signed in when the first server is stopped. */
export async function personAt(url: () => string, person: Person) {
  const token = await person.token();
  return { ...person, ...createClient(url, async () => token) };
}

export const siteAt = async (
  url: () => string,
  site: Awaited<ReturnType<TestServer['site']>>,
) => ({
  ...site,
  customer: await personAt(url, site.customer),
  staff: await personAt(url, site.staff),
});

/** Looks at a server's database and files over a connection of its own. */
export async function openInspector({ environment, storedFiles }) {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  const rows = async (statement: string) =>
    (await client.query(statement)).rows;

  async function strayFiles() {
    const listed = await rows('select storage_key from media_files');
    return (await storedFiles())
      .map(path => relative(environment.MEDIA_DIR, path))
      .filter(key => !listed.some(row => row.storage_key === dirname(key)));
  }

  const unfinishedJobs = () =>
    rows(`
      select from graphile_worker.jobs
      where locked_at is not null
        or attempts < max_attempts and (attempts > 0 or run_at <= now())`);

  return {
    rows,
    strayFiles,
    async waitForCleanup() {
      await waitUntil(
        async () => (await strayFiles()).length === 0,
        'stray files to go',
      );
      await waitUntil(
        async () => (await unfinishedJobs()).length === 0,
        'every job to finish',
      );
    },
    close: () => client.end(),
  };
}

/** Sends a photo but for its last bytes, and resolves once the server is writing it. */
export async function halfUpload(url: string, token: string, { storedFiles }) {
  const form = new Response(uploadForm(photo, { kind: 'reference' }));
  const bytes = Buffer.from(await form.arrayBuffer());
  const sending = request(url + mediaRoutes.upload.path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': form.headers.get('content-type'),
      // With no Content-Length, the server streams the file to disk.
      'transfer-encoding': 'chunked',
    },
  });
  const answered = new Promise(resolve =>
    sending.on('response', resolve).on('error', resolve),
  );
  sending.write(bytes.subarray(0, -200));
  await waitUntil(
    async () => (await storedFiles()).some(path => path.includes('/scratch/')),
    'the upload to reach the disk',
  );
  return async function finish() {
    sending.end(bytes.subarray(-200));
    const response = await answered;
    const { statusCode: status, headers } = response;
    return { status, headers, body: await json(response) };
  };
}
