import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { logRoutes } from '@meokjul/domain/workLogs';
import fc from 'fast-check';
import {
  contractAt,
  reread,
  showingId,
  signing,
} from '../../server/src/features/contracts/test/fixtures';
import { getSealCertificate } from '../../server/src/features/documents/certificate';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import { newEmail, photo, waitUntil } from '../support';
import { halfUpload, openInspector, SEED, siteAt } from '../support/faults';
import { downloadFile } from '../support/media';
import { spawnServer } from '../support/processes';
import { openRelay } from '../support/relay';
import { verifySeal } from '../support/seals';
import { startTestServer } from '../support/server';

// One process is killed in the middle of everything at once. The tests then look at what became of each piece.
const setupServer = await startTestServer();
let server: Awaited<ReturnType<typeof spawnServer>>;

async function siteWith(status?: string) {
  const site = await setupServer.site();
  const contract = status && (await contractAt(setupServer, site, status));
  return { ...(await siteAt(() => server.url, site)), contract };
}
const [held, busy, checking, inking, sealing] = await Promise.all(
  [undefined, undefined, 'consented', 'id_verified', 'id_verified'].map(
    siteWith,
  ),
);
await getSealCertificate(setupServer.context);
await setupServer.stopKeepingData();

const smtp = await openRelay(setupServer.environment.SMTP_URL);
const inspector = await openInspector(setupServer);
server = await spawnServer({ ...setupServer.environment, SMTP_URL: smtp.url });
const processes = [server];
after(async () => {
  await Promise.all(processes.map(one => one.stop('SIGKILL')));
  smtp.disconnect();
  await inspector.close();
  await setupServer.clear();
});

const upload = ({ staff, project }, clientId: string) =>
  staff.upload(photo, {
    kind: 'site_photo',
    projectId: project.id,
    title: clientId,
    clientId,
  });
const post = (site, clientId: string, photoIds: string[] = []) =>
  postLog(site, { summary: clientId, clientId, photoIds });
const postWithPhoto = async (clientId: string) =>
  post(busy, clientId, [(await upload(busy, clientId)).id]);
const logsOf = async ({ customer, params }) =>
  (await customer.call(logRoutes.list, { params, query: { limit: 100 } }))
    .items;
const askForCode = (email: string) =>
  held.customer.call(accountRoutes.requestSignUp, { body: { email } });

/** Makes these writes wait inside PostgreSQL, so that the kill finds each at a known point. */
const closeGate = () =>
  inspector.rows(`
    select pg_advisory_lock(1);
    create function gate() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return new; end';
    create trigger gate before insert on media_files for each row
      when (new.kind = 'document' or new.project_id in ('${held.project.id}', '${inking.project.id}'))
      execute function gate();
    create trigger gate before update on id_checks for each row execute function gate();
    create trigger gate after insert on work_logs for each row
      when (new.summary = 'uncommitted') execute function gate();
    create constraint trigger gate_at_commit after insert on work_logs initially deferred for each row
      when (new.summary = 'unanswered') execute function gate()`);

const waitingAtGate = async () =>
  (
    await inspector.rows(`
      select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory' and query !~ 'id_checks'`)
  ).length;

const idProgress = () =>
  checking.customer.call(idCheckRoutes.progress, {
    params: checking.contract,
  });

const newcomer = newEmail();
const clientIds = Array.from({ length: 24 }, (_, index) => `log ${index}`);
const acknowledged = [];

test(`the server is killed in the middle of every kind of work, and starts again (SEED=${SEED})`, async () => {
  await closeGate();
  const mailing = smtp.stall();
  await askForCode(newcomer);
  await halfUpload(server.url, await held.customer.token(), setupServer);
  await sealing.customer.call(...signing(sealing.contract));
  await waitUntil(waitingAtGate, 'the seal to be written');
  const showing = await showingId(checking.customer, checking.contract);
  const cutShort = Promise.allSettled([
    upload(held, 'unlisted'),
    post(held, 'uncommitted'),
    post(held, 'unanswered'),
    inking.customer.call(...signing(inking.contract)),
    checking.customer.call(...showing),
  ]);
  await waitUntil(
    async () =>
      mailing.length > 0 &&
      (await waitingAtGate()) === 5 &&
      (await idProgress()).latest,
    'all the work to be under way',
  );

  const [last] = fc.sample(fc.integer({ min: 3, max: 15 }), { seed: SEED });
  const unsent = [...clientIds];
  await Promise.allSettled(
    [1, 2, 3, 4].map(async () => {
      while (unsent.length > 0) {
        if (acknowledged.push(await postWithPhoto(unsent.shift())) === last) {
          server.child.kill('SIGKILL');
        }
      }
    }),
  );
  await server.stop('SIGKILL');
  assert(acknowledged.length >= last);
  assert((await cutShort).every(({ status }) => status === 'rejected'));
  // One each for the half upload, the held upload, the signature and the seal.
  assert((await inspector.strayFiles()).length >= 4);

  await inspector.rows('select pg_advisory_unlock(1)');
  await smtp.restore();
  server = await spawnServer({
    ...setupServer.environment,
    SMTP_URL: smtp.url,
  });
  processes.push(server);
});

test('no job stays stuck, and no stray file stays', () =>
  inspector.waitForCleanup());

test('every acknowledged log is there, and sending all again leaves each once, with its photo', async () => {
  const survivors = (await logsOf(busy)).map(log => log.id);
  assert(acknowledged.every(log => survivors.includes(log.id)));
  await Promise.all(clientIds.map(postWithPhoto));
  const logs = await logsOf(busy);
  assert.deepEqual(logs.map(log => log.summary).sort(), clientIds.toSorted());
  await Promise.all(
    logs.map(log => downloadFile(busy.customer, log.photoIds[0])),
  );
  const photos = await inspector.rows(
    `select from media_files where kind = 'site_photo'`,
  );
  assert.equal(photos.length, clientIds.length);
});

test('writes that were cut short can be sent again, whether or not they had been committed', async () => {
  const summaries = async () => (await logsOf(held)).map(log => log.summary);
  assert.deepEqual(await summaries(), ['unanswered']);
  await post(held, 'unanswered');
  await post(held, 'uncommitted');
  assert.deepEqual(await summaries(), ['uncommitted', 'unanswered']);
  await downloadFile(held.staff, (await upload(held, 'unlisted')).id);
});

test('the mail that was being sent goes out', async () => {
  assert.match(await setupServer.codeSentTo(newcomer), /^\d{6}$/);
});

test('the ID check ends as an error that costs no attempt and keeps no image', async () => {
  const { latest, attemptsLeft } = await idProgress();
  assert.deepEqual([latest.result, attemptsLeft], ['error', 3]);
  const images = (await setupServer.storedFiles()).filter(path =>
    path.includes('id-cards'),
  );
  assert.equal(images.length, [inking, sealing].length);
});

test('the signing can be repeated, and both contracts are sealed and mailed once', async () => {
  await inking.customer.call(...signing(inking.contract));
  await inspector.waitForCleanup();
  for (const { customer, contract, project } of [inking, sealing]) {
    const { signedFileId } = await reread(customer, contract);
    const sealedPdf = await downloadFile(customer, signedFileId);
    await verifySeal(sealedPdf);
    const files = await inspector.rows(
      `select kind from media_files where project_id = '${project.id}' order by kind`,
    );
    assert.deepEqual(
      files.map(file => file.kind),
      ['document', 'document', 'id_card', 'signature'],
    );
    const copies = setupServer.sentMessages.filter(
      ({ to }) => to === customer.email,
    );
    assert.deepEqual(
      copies.map(copy => copy.attachments[0].content),
      [sealedPdf],
    );
  }
});

test("a server that is still running takes over from a dead one, and leaves a living one's work alone", async () => {
  const mailing = smtp.stall();
  const email = newEmail();
  const token = await held.customer.token();
  const [neighbour, bystander] = await Promise.all([
    spawnServer({ ...setupServer.environment, SMTP_URL: smtp.url }),
    spawnServer({ ...setupServer.environment, SMTP_URL: smtp.url }),
  ]);
  processes.push(neighbour, bystander);
  const finish = await halfUpload(bystander.url, token, setupServer);

  // Frozen, they take no job. The bystander stays so, as a server that is alive but very busy.
  [neighbour, bystander].forEach(({ child }) => child.kill('SIGSTOP'));
  await askForCode(email);
  await waitUntil(() => mailing.length > 0, 'the mail to be under way');
  await server.stop('SIGKILL');
  await smtp.restore();
  neighbour.child.kill('SIGCONT');
  await setupServer.takeMessageTo(email);

  bystander.child.kill('SIGCONT');
  assert.equal((await finish()).status, 201);
});
