import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DELETED_USER } from '@meokjul/domain/accounts';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { mediaRoutes } from '@meokjul/domain/media';
import { DAY, MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { refused, serverForFile, until } from '../../../../../test/support';
import { maskedCard } from '../../../../../test/support/scriptedVerifier';
import { pagesOf } from '../../../../../test/support/seals';
import { transact } from '../../../infrastructure/database/transact';
import {
  askingRewrite,
  consenting,
  contractAt,
  deciding,
  DECLINE,
  newsOf,
  reread,
  reviewing,
  showingId,
  signing,
  withSpouse,
} from '../../contracts/test/fixtures';
import { releaseSigner } from '../erase';

const server = await serverForFile();
const { idVerifier, clock } = server;
const admin = await server.person('admin');

/** A contract that waits for its signer's ID, at noon in Seoul. */
async function awaitingId(site?) {
  clock.set('2026-03-02T12:00+09:00');
  site ??= await server.site();
  const { customer } = site;
  const contract = await contractAt(server, site, 'consented');
  const attempt = async () =>
    customer.request(...(await showingId(customer, contract)));
  return {
    ...site,
    contract,
    attempt,
    now: () => reread(customer, contract),
    progress: () => customer.call(idCheckRoutes.progress, { params: contract }),
    /** Sends one photo for each of these results. */
    async get(...results) {
      idVerifier.script(...results);
      const checks = [];
      for (const result of results) {
        checks.push((await attempt()).body);
        assert.equal(checks.at(-1).result, result);
      }
      return checks;
    },
  };
}

const fetchAs = (person, id: string, query = {}) =>
  person.request(mediaRoutes.fetch, { params: { id }, query });

async function storedCopies(fileId: string) {
  await server.jobsDone();
  return (await server.storedFiles()).filter(path => path.includes(fileId));
}

async function keptAfterSweep(fileId: string) {
  await server.runJob('erase-id-images');
  return (await storedCopies(fileId)).length > 0;
}

const dossierOf = ({ id }) =>
  admin.call(idCheckRoutes.dossier, { params: { id } });

async function evidenceAfterSigning({ customer, contract, now }) {
  await customer.call(...signing(contract));
  await server.jobsDone();
  const sealed = await fetchAs(customer, (await now()).signedFileId);
  return (await pagesOf(sealed.body)).join(' ');
}

/** Starts a check and leaves it running. */
async function heldCheck(scene) {
  let release;
  idVerifier.script(new Promise(resolve => (release = resolve)));
  const reply = scene.attempt();
  const check = await until(
    async () => (await scene.progress()).latest,
    'the check to start',
  );
  return {
    check,
    async finish(result: string) {
      release(result);
      return (await reply).body;
    },
  };
}

test('only the masked copy is kept, encrypted and apart, for its owner and for admins, whose views are recorded', async () => {
  const scene = await awaitingId(await withSpouse(server));
  const { customer, spouse, staff, contract } = scene;
  const {
    check: { fileId },
    finish,
  } = await heldCheck(scene);
  for (const person of [customer, admin]) {
    await refused(fetchAs(person, fileId), 404, 'not_found');
  }
  const check = await finish('pass');
  const { status, idCheckId, idCardFileId } = await scene.now();
  assert.deepEqual(
    [status, idCheckId, idCardFileId],
    ['id_verified', check.id, fileId],
  );

  for (const person of [spouse, staff]) {
    await refused(fetchAs(person, fileId), 404, 'not_found');
  }
  for (const person of [customer, admin]) {
    const { body, headers } = await fetchAs(person, fileId, { size: 'thumb' });
    assert.deepEqual(
      [body, headers.get('cache-control')],
      [maskedCard, 'no-store'],
    );
  }
  assert.deepEqual(
    (await dossierOf(contract)).views.map(view => view.adminName),
    [admin.displayName],
  );
  const [path, ...others] = await storedCopies(fileId);
  assert.deepEqual(others, []);
  assert.match(path, /\/id-cards\//);
  await assert.rejects(sharp(await readFile(path)).metadata());
});

test("the verifier gets the legal name, Seoul's day and only other signers' fingerprints", async () => {
  await (await awaitingId()).get('pass');
  const theirs = `print-${idVerifier.submissions.length}`;
  const scene = await awaitingId();
  await scene.get('suspect');
  const own = `print-${idVerifier.submissions.length}`;
  clock.set('2026-03-03T00:10+09:00');
  await scene.get('pass');
  const { signerName, today, othersFingerprints } =
    idVerifier.submissions.at(-1);
  assert.deepEqual([signerName, today], ['홍길동', '2026-03-03']);
  assert.deepEqual(
    [theirs, own].map(print => othersFingerprints.includes(print)),
    [true, false],
  );
});

test("the day's third failure waits for review, whatever the signer does, until an admin passes the image", async () => {
  const scene = await awaitingId();
  const { customer, staff, contract } = scene;
  const [, , third] = await scene.get('suspect', 'fail', 'suspect');
  await refused(scene.attempt(), 429, 'id_awaiting_review');
  await refused(customer.request(...signing(contract)), 409, 'wrong_state');
  clock.advance(DAY);
  await customer.call(...consenting(contract, 0));
  await customer.call(...consenting(contract));
  await refused(scene.attempt(), 429, 'id_awaiting_review');
  for (const person of [staff, admin]) {
    assert.deepEqual((await newsOf(person))[0], [
      'id_review_needed',
      contract.id,
    ]);
  }

  const passed = await admin.call(...reviewing(contract, 'pass'));
  assert.deepEqual(
    [passed.status, passed.idCardFileId, passed.reviewCause],
    ['id_verified', third.fileId, null],
  );
  assert.deepEqual(
    (await dossierOf(contract)).checks.map(
      ({ method, result }) => `${method} ${result}`,
    ),
    ['review pass', 'automatic suspect', 'automatic fail', 'automatic suspect'],
  );
  assert.deepEqual((await newsOf(customer))[0], [
    'id_review_passed',
    contract.id,
  ]);
  assert.equal((await scene.progress()).latest.note, null);
  assert.match(await evidenceAfterSigning(scene), /사진을 검토하여 확인/);
});

test('a rejection reopens capture, and attempts count across versions from midnight in Seoul', async () => {
  const first = await awaitingId();
  await first.get('suspect', 'suspect');
  const scene = await awaitingId(first);
  await scene.get('suspect');
  await refused(
    admin.request(...reviewing(scene.contract, 'reject', { note: '' })),
    422,
    { note: 'required' },
  );
  await admin.call(
    ...reviewing(scene.contract, 'reject', { note: '밝은 곳에서 찍어 주세요' }),
  );
  assert.equal((await scene.progress()).latest.note, '밝은 곳에서 찍어 주세요');
  clock.set('2026-03-02T23:59+09:00');
  await refused(scene.attempt(), 429, 'id_attempts_used');
  clock.set('2026-03-03T00:00+09:00');
  assert.equal((await scene.progress()).attemptsLeft, 3);
  await scene.get('pass');
});

test('an error keeps no image and uses no attempt; three in a row call an admin, and twenty end the day', async () => {
  const scene = await awaitingId();
  const [{ fileId }] = await scene.get(
    'error',
    'error',
    'suspect',
    'error',
    'error',
  );
  assert.deepEqual(await storedCopies(fileId), []);
  assert.equal((await scene.progress()).attemptsLeft, 2);
  assert.equal((await scene.now()).reviewCause, null);
  await scene.get('error');
  assert.equal((await scene.now()).reviewCause, 'unreadable');
  await scene.get(...Array(14).fill('error'));
  await refused(scene.attempt(), 429, 'id_attempts_used');
  assert.deepEqual(await newsOf(scene.staff), [
    ['id_review_needed', scene.contract.id],
  ]);
});

test('parallel attempts, on two projects at once, never exceed three', async () => {
  const one = await awaitingId();
  const { customer } = one;
  const other = await awaitingId({
    ...(await server.site({ customerIds: [customer.id] })),
    customer,
  });
  const steps = await Promise.all(
    [one, other, one, other, one, other, one, other].map(({ contract }) =>
      showingId(customer, contract),
    ),
  );
  idVerifier.script('suspect', 'suspect', 'suspect');
  const replies = await Promise.all(
    steps.map(step => customer.request(...step)),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 200, 200, 429, 429, 429, 429, 429],
  );
});

test('a photo is submitted once, and only by its uploader', async () => {
  const scene = await awaitingId(await withSpouse(server));
  const { customer, spouse, contract } = scene;
  const [{ fileId }] = await scene.get('suspect');
  const [route, spouses] = await showingId(spouse, contract);
  for (const args of [spouses, { ...spouses, body: { fileId } }]) {
    await refused(customer.request(route, args), 422, 'validation');
  }
  assert.equal((await scene.progress()).attemptsLeft, 2);
});

test('a check in person needs no photo, takes no resident number, and is named as such in the evidence', async () => {
  const scene = await awaitingId();
  const { contract } = scene;
  await refused(
    admin.request(...reviewing(contract, 'reject')),
    409,
    'wrong_state',
  );
  await refused(
    admin.request(...reviewing(contract, 'pass', { inPerson: false })),
    409,
    'wrong_state',
  );
  await refused(
    admin.request(...reviewing(contract, 'pass', { note: '900101-1234567' })),
    422,
    { note: 'resident_number' },
  );
  assert.equal(
    (await admin.call(...reviewing(contract, 'pass'))).idCardFileId,
    null,
  );
  assert.match(await evidenceAfterSigning(scene), /대면하여/);
});

test('the image used to sign is there on day 89 and gone on day 90, and its result stays', async () => {
  const scene = await awaitingId();
  const [unused, used] = await scene.get('suspect', 'pass');
  clock.advance(10 * DAY);
  const { signedAt } = await scene.customer.call(...signing(scene.contract));
  const keptOnDay = (day: number, { fileId }) => {
    clock.set(new Date(Date.parse(signedAt) + day * DAY));
    return keptAfterSweep(fileId);
  };
  assert.deepEqual(
    [await keptOnDay(19, unused), await keptOnDay(20, unused)],
    [true, false],
  );
  assert.deepEqual(
    [await keptOnDay(89, used), await keptOnDay(90, used)],
    [true, false],
  );
  await refused(fetchAs(admin, used.fileId), 404, 'not_found');
  const { status, idCheckId, idCardFileId } = await scene.now();
  assert.deepEqual(
    [status, idCheckId, idCardFileId],
    ['signed', used.id, null],
  );
  assert.deepEqual(
    (await dossierOf(scene.contract)).checks.map(({ result, image, flags }) => [
      result,
      image,
      flags,
    ]),
    [
      ['pass', null, []],
      ['suspect', null, []],
    ],
  );
});

test('a photo that is never submitted is gone within the hour', async () => {
  const { customer, contract } = await awaitingId();
  const [, { body }] = await showingId(customer, contract);
  assert.equal(await keptAfterSweep(body.fileId), true);
  clock.advance(50 * MINUTE);
  assert.equal(await keptAfterSweep(body.fileId), false);
});

test('a pass lapses after 30 days: by the job, at signing, and when a declined rewrite restores it', async () => {
  const scenes = [await awaitingId(), await awaitingId(), await awaitingId()];
  const [byJob, atSigning, afterRewrite] = scenes;
  for (const scene of scenes) {
    await scene.get('pass');
  }
  const { rewriteRequest } = await afterRewrite.customer.call(
    ...askingRewrite(afterRewrite.contract),
  );
  clock.advance(29 * DAY);
  await server.runJob('lapse-id-passes');
  assert.equal((await byJob.now()).status, 'id_verified');

  clock.advance(DAY);
  await refused(
    atSigning.customer.request(...signing(atSigning.contract)),
    409,
    'wrong_state',
  );
  assert.equal((await atSigning.now()).status, 'consented');
  await afterRewrite.staff.call(...deciding(rewriteRequest, DECLINE));
  assert.equal((await afterRewrite.now()).status, 'consented');
  await server.runJob('lapse-id-passes');
  assert.equal((await byJob.now()).status, 'consented');
});

test('a pass that arrives after a rewrite request moves nothing', async () => {
  const scene = await awaitingId();
  const { finish } = await heldCheck(scene);
  await scene.customer.call(...askingRewrite(scene.contract));
  await finish('pass');
  const { status, idCheckId } = await scene.now();
  assert.deepEqual([status, idCheckId], ['rewrite_requested', null]);
});

test('a check that never ends gives its attempt back and leaves no image, even if a verdict comes later', async () => {
  const scene = await awaitingId();
  const { check, finish } = await heldCheck(scene);
  await server.context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where task_identifier = 'abandon-id-check'`);
  await server.jobsDone();
  assert.equal((await finish('pass')).result, 'error');
  assert.deepEqual(await storedCopies(check.fileId), []);
  assert.equal((await scene.progress()).attemptsLeft, 3);
});

test('a departing signer loses every ID image and their unsigned contract, and the signed one stays', async () => {
  const signed = await awaitingId();
  const { customer } = signed;
  const unsigned = await awaitingId({
    ...(await server.site({ customerIds: [customer.id] })),
    customer,
  });
  const checks = [
    ...(await signed.get('pass')),
    ...(await unsigned.get('suspect')),
  ];
  await customer.call(...signing(signed.contract));
  await customer.call(...askingRewrite(unsigned.contract));

  await transact(server.context, tx => releaseSigner(tx, customer.id));
  for (const fileId of [
    ...checks.map(check => check.fileId),
    unsigned.contract.documentFileId,
  ]) {
    assert.deepEqual(await storedCopies(fileId), []);
  }
  const [kept, ended] = [await signed.now(), await unsigned.now()];
  assert.deepEqual([kept.status, kept.signerName], ['signed', '홍길동']);
  assert.deepEqual(
    [ended.status, ended.signerName, ended.rewriteRequest],
    ['superseded', DELETED_USER, null],
  );
  assert.deepEqual((await newsOf(unsigned.staff))[0], [
    'contract_signer_left',
    ended.id,
  ]);
});
