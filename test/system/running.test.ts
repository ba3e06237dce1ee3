import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { accountRoutes } from '@meokjul/domain/accounts';
import { healthRoute } from '@meokjul/domain/health';
import { projectRoutes } from '@meokjul/domain/projects';
import { logRoutes } from '@meokjul/domain/workLogs';
import { describeApi } from '../../dev/openapi/describeApi';
import { createClient } from '../../dev/server/client';
import {
  contractAt,
  reread,
} from '../../server/src/features/contracts/test/fixtures';
import {
  postLog,
  sitePhoto,
} from '../../server/src/features/work-logs/test/fixtures';
import { serverSettings } from '../../server/src/infrastructure/settings';
import {
  newEmail,
  openSocket,
  PASSWORD,
  refused,
  serverForFile,
  waitUntil,
} from '../support';
import { halfUpload, personAt } from '../support/faults';
import { downloadFile, requestFile } from '../support/media';
import { spawnServer } from '../support/processes';
import { verifySeal } from '../support/seals';
import { createTestResources } from '../support/server';

const server = await serverForFile();
const readDoc = (name: string) =>
  readFile(new URL(`../../docs/${name}`, import.meta.url), 'utf8');
const manual = await readDoc('running-a-server.md');

const [empty, replacement, shelf] = await Promise.all([
  createTestResources(),
  createTestResources(),
  mkdtemp(join(tmpdir(), 'meokjul-')),
]);
const processes = [];
async function start(environment: Record<string, string>) {
  const started = await spawnServer(environment);
  processes.push(started);
  return started;
}
after(async () => {
  await Promise.all(processes.map(one => one.stop('SIGKILL')));
  await Promise.all([
    empty.clear(),
    replacement.clear(),
    rm(shelf, { recursive: true }),
  ]);
});

/** Runs the commands under one of the manual's headings, as they are written there. */
function follow(heading: string, environment: Record<string, string>) {
  const [, commands] = /```sh\n(.+?)```/s.exec(
    manual.split(`# ${heading}\n`)[1],
  );
  return promisify(execFile)('sh', ['-ec', commands], {
    env: { ...process.env, ...environment, BACKUP: join(shelf, 'backup') },
  });
}

test('the manual names every setting', () => {
  const names = Object.keys(serverSettings.shape);
  assert.deepEqual(
    names.filter(name => !manual.includes(`\`${name}\``)),
    [],
  );
});

test('the OpenAPI document is current, and holds every route that is served', async () => {
  const document = JSON.parse(await readDoc('openapi.json'));
  assert(JSON.stringify(document) === describeApi(), 'Run npm run openapi');
  assert.deepEqual(
    Object.entries(document.paths)
      .flatMap(([path, methods]) =>
        Object.keys(methods).map(
          method => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`,
        ),
      )
      .sort(),
    server.routes
      .map(({ method, path }) => `${method.toLowerCase()} ${path}`)
      .sort(),
  );
});

test('two processes start at once on an empty database, and one finishes its upload as it stops', async () => {
  const [one, other] = await Promise.all([
    start(empty.environment),
    start(empty.environment),
  ]);
  const [atOne, atOther] = [one, other].map(({ url }) =>
    createClient(() => url),
  );
  const email = newEmail();
  await atOne.call(accountRoutes.requestSignUp, { body: { email } });
  const { accessToken } = await atOther.call(accountRoutes.signUp, {
    body: {
      email,
      code: await empty.codeSentTo(email),
      password: PASSWORD,
      displayName: '강대표',
      acceptTerms: true,
    },
  });

  const socket = await openSocket(one.url, accessToken);
  const finish = await halfUpload(one.url, accessToken, empty);
  const stopped = one.stop();
  await socket.closed;
  assert.equal((await finish()).status, 201);
  const { code, output } = await stopped;
  assert.equal(code, 0);
  assert.match(output, /"msg":"stopped"}\n$/);
  await atOther.call(healthRoute);
  assert.doesNotMatch(output + other.output(), /"level":[45]0/);
});

test('a restored backup opens every project, photo and sealed contract, and holds no ID image', async () => {
  const sites = await Promise.all(
    [1, 2].map(async () => {
      const site = await server.site();
      const photoIds = [await sitePhoto(site), await sitePhoto(site)];
      await postLog(site, { photoIds });
      return { ...site, contract: await contractAt(server, site, 'signed') };
    }),
  );

  async function allSeenBy(customer, { params, contract }) {
    const sealedId = await waitUntil(
      async () => (await reread(customer, contract)).signedFileId,
      'the seal',
    );
    const sealed = await downloadFile(customer, sealedId);
    await verifySeal(sealed);
    const { items: logs } = await customer.call(logRoutes.list, { params });
    const photos = await Promise.all(
      logs[0].photoIds.flatMap(id =>
        ['full', 'thumb'].map(size => downloadFile(customer, id, size)),
      ),
    );
    const project = await customer.call(projectRoutes.read, { params });
    return { project, logs, photos, sealed };
  }
  const before = await Promise.all(
    sites.map(site => allSeenBy(site.customer, site)),
  );
  const finish = await halfUpload(
    server.url,
    await sites[0].customer.token(),
    server,
  );
  const leftOut = async ({ storedFiles }) =>
    (await storedFiles()).filter(path => /\/(id-cards|scratch)\//.test(path));
  assert.equal((await leftOut(server)).length, sites.length + 1);

  await follow('Backing up', server.environment).finally(finish);
  await follow('Restoring', replacement.environment);
  assert.deepEqual(await leftOut(replacement), []);
  const { url } = await start({
    ...replacement.environment,
    APP_SECRET: server.environment.APP_SECRET,
  });

  for (const [place, site] of sites.entries()) {
    const customer = await personAt(() => url, site.customer);
    assert.deepEqual(await allSeenBy(customer, site), before[place]);
    await refused(
      requestFile(customer, site.contract.idCardFileId),
      404,
      'not_found',
    );
  }
});
