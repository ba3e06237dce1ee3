import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@meokjul/domain/seoul';
import { refused, serverForFile } from '../../../../../test/support';
import { downloadFile } from '../../../../../test/support/media';
import { pagesOf } from '../../../../../test/support/seals';
import {
  askingRewrite,
  consenting,
  deciding,
  DECLINE,
  newsOf,
  reviewing,
  showingId,
  signing,
  withSpouse,
} from '../../contracts/test/fixtures';
import { listStoredCopies, prepareIdCheck, readDossier } from './fixtures';

const server = await serverForFile();
const { clock, idVerifier } = server;
const admin = await server.person('admin');

/** Signs the contract, and returns the text of its sealed PDF. */
async function signAndReadEvidence({ customer, contract, readContract }) {
  await customer.call(...signing(contract));
  await server.jobsDone();
  const { signedFileId } = await readContract();
  return (await pagesOf(await downloadFile(customer, signedFileId))).join(' ');
}

test("the verifier gets the legal name, Seoul's day and only other signers' fingerprints", async () => {
  await (await prepareIdCheck(server)).runChecks('pass');
  const theirs = `face${idVerifier.submissions.length}`;
  const fixture = await prepareIdCheck(server);
  await fixture.runChecks('suspect');
  const own = `face${idVerifier.submissions.length}`;
  clock.set('2026-03-03T00:10+09:00');
  await fixture.runChecks('pass');
  const { signerName, today, othersFingerprints } =
    idVerifier.submissions.at(-1);
  assert.deepEqual([signerName, today], ['홍길동', '2026-03-03']);
  assert.deepEqual(
    [theirs, own].map(print => othersFingerprints.includes(print)),
    [true, false],
  );
});

test("the day's third failure waits for review, whatever the signer does, until an admin passes the image", async () => {
  const fixture = await prepareIdCheck(server);
  const { customer, staff, contract } = fixture;
  const [, , third] = await fixture.runChecks('suspect', 'fail', 'suspect');
  await refused(fixture.submitPhoto(), 429, 'id_awaiting_review');
  await refused(customer.request(...signing(contract)), 409, 'wrong_state');
  clock.advance(DAY);
  await customer.call(...consenting(contract, 0));
  await customer.call(...consenting(contract));
  await refused(fixture.submitPhoto(), 429, 'id_awaiting_review');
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
    (await readDossier(admin, contract)).checks.map(
      ({ method, result }) => `${method} ${result}`,
    ),
    ['review pass', 'automatic suspect', 'automatic fail', 'automatic suspect'],
  );
  assert.deepEqual((await newsOf(customer))[0], [
    'id_review_passed',
    contract.id,
  ]);
  assert.equal((await fixture.readProgress()).latest.note, null);
  assert.match(await signAndReadEvidence(fixture), /사진을 검토하여 확인/);
});

test('a rejection reopens capture, and attempts count across versions from midnight in Seoul', async () => {
  const first = await prepareIdCheck(server);
  await first.runChecks('suspect', 'suspect');
  const fixture = await prepareIdCheck(server, first);
  await fixture.runChecks('suspect');
  await refused(
    admin.request(...reviewing(fixture.contract, 'reject', { note: '' })),
    422,
    { note: 'required' },
  );
  await admin.call(
    ...reviewing(fixture.contract, 'reject', {
      note: '밝은 곳에서 찍어 주세요',
    }),
  );
  assert.equal(
    (await fixture.readProgress()).latest.note,
    '밝은 곳에서 찍어 주세요',
  );
  clock.set('2026-03-02T23:59+09:00');
  await refused(fixture.submitPhoto(), 429, 'id_attempts_used');
  clock.set('2026-03-03T00:00+09:00');
  assert.equal((await fixture.readProgress()).attemptsLeft, 3);
  await fixture.runChecks('pass');
});

test('an error keeps no image and uses no attempt; three in a row call an admin, and twenty end the day', async () => {
  const fixture = await prepareIdCheck(server);
  const [{ fileId }] = await fixture.runChecks(
    'error',
    'error',
    'suspect',
    'error',
    'error',
  );
  assert.deepEqual(await listStoredCopies(server, fileId), []);
  assert.equal((await fixture.readProgress()).attemptsLeft, 2);
  assert.equal((await fixture.readContract()).reviewCause, null);
  await fixture.runChecks('error');
  assert.equal((await fixture.readContract()).reviewCause, 'unreadable');
  await fixture.runChecks(...Array(14).fill('error'));
  await refused(fixture.submitPhoto(), 429, 'id_attempts_used');
  assert.deepEqual(await newsOf(fixture.staff), [
    ['id_review_needed', fixture.contract.id],
  ]);
});

test('parallel attempts, on two projects at once, never exceed three', async () => {
  const one = await prepareIdCheck(server);
  const { customer } = one;
  const other = await prepareIdCheck(server, {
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
  const fixture = await prepareIdCheck(server, await withSpouse(server));
  const { customer, spouse, contract } = fixture;
  const [{ fileId }] = await fixture.runChecks('suspect');
  const [route, spouses] = await showingId(spouse, contract);
  for (const args of [spouses, { ...spouses, body: { fileId } }]) {
    await refused(customer.request(route, args), 422, 'validation');
  }
  assert.equal((await fixture.readProgress()).attemptsLeft, 2);
});

test('a check in person needs no photo, takes no resident number, and is named as such in the evidence', async () => {
  const fixture = await prepareIdCheck(server);
  const { contract } = fixture;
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
  assert.match(await signAndReadEvidence(fixture), /대면하여/);
});

test('a pass lapses after 30 days: by the job, at signing, and when a declined rewrite restores it', async () => {
  const fixtures = [
    await prepareIdCheck(server),
    await prepareIdCheck(server),
    await prepareIdCheck(server),
  ];
  const [byJob, atSigning, afterRewrite] = fixtures;
  for (const fixture of fixtures) {
    await fixture.runChecks('pass');
  }
  const { rewriteRequest } = await afterRewrite.customer.call(
    ...askingRewrite(afterRewrite.contract),
  );
  clock.advance(29 * DAY);
  await server.runJob('lapse-id-passes');
  assert.equal((await byJob.readContract()).status, 'id_verified');

  clock.advance(DAY);
  await refused(
    atSigning.customer.request(...signing(atSigning.contract)),
    409,
    'wrong_state',
  );
  assert.equal((await atSigning.readContract()).status, 'consented');
  await afterRewrite.staff.call(...deciding(rewriteRequest, DECLINE));
  assert.equal((await afterRewrite.readContract()).status, 'consented');
  await server.runJob('lapse-id-passes');
  assert.equal((await byJob.readContract()).status, 'consented');
});

test('a pass that arrives after a rewrite request moves nothing', async () => {
  const fixture = await prepareIdCheck(server);
  const { finish } = await fixture.startPendingCheck();
  await fixture.customer.call(...askingRewrite(fixture.contract));
  await finish('pass');
  const { status, idCheckId } = await fixture.readContract();
  assert.deepEqual([status, idCheckId], ['rewrite_requested', null]);
});
