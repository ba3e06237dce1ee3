import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { healthRoute } from '@meokjul/domain/health';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { mediaRoutes } from '@meokjul/domain/media';
import { logRoutes } from '@meokjul/domain/workLogs';
import { planTestCard } from '../../dev/id-cards';
import { createClient } from '../../dev/server/client';
import {
  contractAt,
  reread,
  signing,
} from '../../server/src/features/contracts/test/fixtures';
import { getSealCertificate } from '../../server/src/features/documents/certificate';
import {
  logBody,
  postLog,
} from '../../server/src/features/work-logs/test/fixtures';
import {
  newEmail,
  newPhone,
  openSocket,
  PASSWORD,
  photo,
  refused,
  waitUntil,
  uploadForm,
} from '../support';
import { openInspector, siteAt } from '../support/faults';
import { downloadFile, requestFile } from '../support/media';
import { spawnServer } from '../support/processes';
import { openRelay } from '../support/relay';
import { startTestServer } from '../support/server';

const card = planTestCard({
  seed: 1,
  face: { kind: 'resident', covered: 0 },
  shot: {
    fill: 0.7,
    quarterTurns: 0,
    tiltDegrees: 3,
    blur: 0.6,
    exposure: 0.9,
  },
});

const setupServer = await startTestServer();
const [first, second] = await Promise.all([
  setupServer.site(),
  setupServer.site(),
]);
const [toSign, toCheck] = await Promise.all([
  contractAt(setupServer, first, 'id_verified'),
  contractAt(setupServer, second, 'consented', { signerName: card.signerName }),
]);
const site = await siteAt(() => server.url, first);
const { customer: cardHolder } = await siteAt(() => server.url, second);
const { customer, staff, params } = site;
const visitor = createClient(() => server.url);
await getSealCertificate(setupServer.context);
await setupServer.stopKeepingData();

const { DATABASE_URL, SMTP_URL, SMS_URL, MEDIA_DIR } = setupServer.environment;
const relays = await Promise.all(
  [DATABASE_URL, SMTP_URL, SMS_URL].map(openRelay),
);
const [postgres, smtp, sms] = relays;
const FULL_DISK_MARK = `${MEDIA_DIR}.full`;
const GATEWAY_KEY = 'key-to-the-gateway';
const server = await spawnServer(
  {
    ...setupServer.environment,
    DATABASE_URL: postgres.url,
    SMTP_URL: smtp.url,
    SMS_URL: `${sms.url}?password=${GATEWAY_KEY}`,
    SMS_TOKEN: GATEWAY_KEY,
    FULL_DISK_MARK,
  },
  'test/support/fullDiskServer.ts',
);
const inspector = await openInspector(setupServer);
after(async () => {
  await server.stop('SIGKILL');
  relays.forEach(relay => relay.disconnect());
  await Promise.all([inspector.close(), rm(FULL_DISK_MARK, { force: true })]);
  await setupServer.clear();
});

/** Whatever these tests come to know that the log must not. */
const secrets = [setupServer.environment.APP_SECRET, GATEWAY_KEY, PASSWORD];

async function askForCode(address: string) {
  secrets.push(address);
  await (address.includes('@')
    ? visitor.call(accountRoutes.requestSignUp, { body: { email: address } })
    : visitor.call(accountRoutes.requestPhoneCode, {
        body: { phone: address },
      }));
  return async () => {
    secrets.push(await setupServer.codeSentTo(address));
    return secrets.at(-1);
  };
}

/** Resolves when a job next fails. */
function jobFailure() {
  const from = server.output().length;
  return waitUntil(
    () => server.output().includes('job failed', from),
    'a job to fail',
  );
}

test('without PostgreSQL requests get 503, and when it returns the server, its sockets and its jobs carry on', async () => {
  const socket = await openSocket(server.url, await customer.token());
  const mailing = smtp.stall();
  const mailedMeanwhile = await askForCode(newEmail());
  await waitUntil(() => mailing.length > 0, 'the mail to be under way');

  postgres.disconnect();
  await smtp.restore();
  await mailedMeanwhile();
  const attempts = [
    () => visitor.request(healthRoute),
    () => customer.request(logRoutes.list, { params }),
    () => staff.request(logRoutes.post, { params, body: logBody }),
    () =>
      visitor.request(accountRoutes.logIn, {
        body: { email: customer.email, password: PASSWORD },
      }),
  ];
  // More than the pool has connections, so that one which leaked would be missed.
  for (const attempt of Array(5).fill(attempts).flat()) {
    await refused(attempt(), 503, 'unavailable');
  }

  await postgres.restore();
  const log = await postLog(site);
  const { notification } = await socket.next('notification.new');
  assert.equal(notification.targetId, log.id);
  const mailedAfterwards = await askForCode(newEmail());
  await mailedAfterwards();
  await inspector.waitForCleanup();
  assert.deepEqual(setupServer.sentMessages, []);
});

const HELD_UP = `pg_stat_activity where datname = current_database() and wait_event = 'relation'`;

/** Waits until a statement that begins like this is held up by the inspector's lock, and gives its backend. */
async function heldUp(beginning: string) {
  const { pid } = await waitUntil(async () => {
    await inspector.rows('select pg_stat_clear_snapshot()');
    return (
      await inspector.rows(
        `select pid from ${HELD_UP} and query ^@ '${beginning}'`,
      )
    )[0];
  }, `${beginning} to be held up`);
  return pid;
}

test('a worker that loses PostgreSQL just as it finishes a job is replaced, and the job is run again', async () => {
  const mailing = smtp.stall();
  const arrival = await askForCode(newEmail());
  await waitUntil(() => mailing.length > 0, 'the mail to be under way');
  await inspector.rows('begin; lock table graphile_worker.jobs in share mode');
  await smtp.restore();
  await arrival();
  await inspector.rows(
    `select pg_terminate_backend(${await heldUp('delete from')}, 5000); commit`,
  );
  await arrival();
  await inspector.waitForCleanup();
});

test('an upload whose bytes were cleared away, its server being taken for dead, is not acknowledged', async () => {
  const body = uploadForm(photo, { kind: 'reference', clientId: 'once' });
  const other = await openInspector(setupServer);
  await inspector.rows('begin; lock table first_replies');
  const reply = customer.request(mediaRoutes.upload, { body });
  await heldUp('insert into "first_replies"');
  await other.rows(
    `select graphile_worker.reschedule_jobs(array_agg(id), now()) from graphile_worker.jobs where key ^@ 'undo'`,
  );
  await waitUntil(
    async () =>
      (await other.strayFiles()).every(key => key.startsWith('scratch')),
    'the bytes to go',
  ).finally(other.close);
  await inspector.rows('commit');
  await refused(reply, 503, 'unavailable');
  await downloadFile(
    customer,
    (await customer.call(mediaRoutes.upload, { body })).id,
  );
});

test('while mail and SMS are down codes are queued, and go out soon afterwards, however long the pauses have grown', async () => {
  smtp.disconnect();
  sms.disconnect();
  const arrivals = await Promise.all([newEmail(), newPhone()].map(askForCode));
  await waitUntil(async () => {
    const putOff = await inspector.rows(`
      select graphile_worker.reschedule_jobs(array_agg(id), now() + '6 hours')
      from graphile_worker.jobs where task_identifier = 'deliver-letter' and attempts > 0`);
    return putOff.length === arrivals.length;
  }, 'both messages to have failed');
  await Promise.all([smtp.restore(), sms.restore()]);
  await inspector.rows(`select graphile_worker.add_job('retry-failed-jobs')`);
  await Promise.all(arrivals.map(arrival => arrival()));
});

test('slow mail and SMS hold up neither requests nor other jobs', async () => {
  const stalled = [smtp.stall(), sms.stall()];
  const arrivals = await Promise.all(
    [1, 2, 3, 4].flatMap(() => [newEmail(), newPhone()]).map(askForCode),
  );
  await waitUntil(() => stalled.flat().length >= 4, 'messages to be under way');
  await inspector.rows(`select graphile_worker.add_job('prune-events')`);
  await waitUntil(async () => {
    const waiting = await inspector.rows(
      `select from graphile_worker.jobs where task_identifier = 'prune-events'`,
    );
    return waiting.length === 0;
  }, 'another job to be done');
  assert.equal(stalled.flat().length, 4);

  await Promise.all([smtp.restore(), sms.restore()]);
  await Promise.all(arrivals.map(arrival => arrival()));
});

test('a full disk refuses uploads and signing with 507 and keeps no part of them, and a seal waits for room', async () => {
  const uploading = () =>
    customer.request(mediaRoutes.upload, {
      body: uploadForm(photo, { kind: 'reference' }),
    });
  await writeFile(FULL_DISK_MARK, '');
  await refused(uploading(), 507, 'storage_full');
  await refused(customer.request(...signing(toSign)), 507, 'storage_full');
  assert.deepEqual(await inspector.strayFiles(), []);
  await postLog(site);

  await rm(FULL_DISK_MARK);
  assert.equal((await uploading()).status, 201);
  await inspector.rows('begin; lock table seal_certificates');
  await customer.call(...signing(toSign));
  await writeFile(FULL_DISK_MARK, '');
  await Promise.all([jobFailure(), inspector.rows('commit')]);
  await rm(FULL_DISK_MARK);
  await inspector.waitForCleanup();
  assert((await reread(customer, toSign)).signedFileId);
});

test('a full disk refuses an upload that is spooled to disk, and keeps no scratch file', async t => {
  const largePhoto = Buffer.concat([photo], 4 * 2 ** 20);
  await writeFile(FULL_DISK_MARK, '');
  t.after(() => rm(FULL_DISK_MARK));

  const response = customer.request(mediaRoutes.upload, {
    body: uploadForm(largePhoto, { kind: 'reference' }),
  });

  await refused(response, 507, 'storage_full');
  assert.deepEqual(await inspector.strayFiles(), []);
});

test('a preview that cannot be cached on a full disk is still served', async t => {
  const { id } = await customer.upload(photo, { kind: 'reference' });
  await writeFile(FULL_DISK_MARK, '');
  t.after(() => rm(FULL_DISK_MARK));

  const { status } = await requestFile(customer, id, 'preview');

  assert.equal(status, 200);
  assert.deepEqual(await inspector.strayFiles(), []);
});

test('after all that and an ID check, the log is JSON with no token, code, password or word from the card', async () => {
  const email = newEmail();
  const code = await (await askForCode(email))();
  const body = { email, code, password: PASSWORD, displayName: '김서연' };
  await visitor.request(accountRoutes.signUp, { body });
  const signIn = await visitor.call(accountRoutes.signUp, {
    body: { ...body, acceptTerms: true },
  });
  await visitor.call(accountRoutes.refresh, { body: signIn });
  secrets.push(signIn.accessToken, signIn.refreshToken, await customer.token());

  const file = await cardHolder.upload(await card.draw(), {
    kind: 'id_card',
    projectId: toCheck.projectId,
  });
  const check = await cardHolder.call(idCheckRoutes.submit, {
    params: toCheck,
    body: { fileId: file.id },
  });
  const printed = JSON.stringify(Object.values(card.face.holder));
  secrets.push(...printed.match(/\d{6,}|[가-힣]{2,}/g));

  await waitUntil(
    () => server.output().includes(idCheckRoutes.submit.path),
    'the log to be written',
  );
  const log = server
    .output()
    .trim()
    .split('\n')
    .map(line => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
  assert(log.some(line => line.route === accountRoutes.signUp.path));
  // A UUID or the fraction of a retry delay can contain a six-digit code by chance.
  const randomDigits = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\.\d+ms/g;
  const linesWithSecrets = log
    .map(line => JSON.stringify(line).replace(randomDigits, ''))
    .filter(line => secrets.some(secret => line.includes(secret)));
  assert.deepEqual(linesWithSecrets, []);
  assert.deepEqual(check.reasons, ['specimen_mark']);
});
