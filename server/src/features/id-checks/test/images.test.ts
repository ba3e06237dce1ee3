import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DELETED_USER } from '@meokjul/domain/accounts';
import { DAY, MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { refused, serverForFile } from '../../../../../test/support';
import { requestFile } from '../../../../../test/support/media';
import { maskedCard } from '../../../../../test/support/scriptedVerifier';
import { transact } from '../../../infrastructure/database/transact';
import {
  askingRewrite,
  newsOf,
  showingId,
  signing,
  withSpouse,
} from '../../contracts/test/fixtures';
import { releaseSigner } from '../erase';
import { listStoredCopies, prepareIdCheck, readDossier } from './fixtures';

const server = await serverForFile();
const { clock } = server;
const admin = await server.person('admin');

async function isKeptAfterSweep(fileId: string) {
  await server.runJob('erase-id-images');
  return (await listStoredCopies(server, fileId)).length > 0;
}

test('only the masked copy is kept, encrypted and apart, for its owner and for admins, whose views are recorded', async () => {
  const fixture = await prepareIdCheck(server, await withSpouse(server));
  const { customer, spouse, staff, contract } = fixture;
  const {
    check: { fileId },
    finish,
  } = await fixture.startPendingCheck();
  for (const person of [customer, admin]) {
    await refused(requestFile(person, fileId), 404, 'not_found');
  }
  const check = await finish('pass');
  const { status, idCheckId, idCardFileId } = await fixture.readContract();
  assert.deepEqual(
    [status, idCheckId, idCardFileId],
    ['id_verified', check.id, fileId],
  );

  for (const person of [spouse, staff]) {
    await refused(requestFile(person, fileId), 404, 'not_found');
  }
  for (const person of [customer, admin]) {
    const { body, headers } = await requestFile(person, fileId, 'thumb');
    assert.deepEqual(
      [body, headers.get('cache-control')],
      [maskedCard, 'no-store'],
    );
  }
  assert.deepEqual(
    (await readDossier(admin, contract)).views.map(view => view.adminName),
    [admin.displayName],
  );
  const [path, ...others] = await listStoredCopies(server, fileId);
  assert.deepEqual(others, []);
  assert.match(path, /\/id-cards\//);
  await assert.rejects(sharp(await readFile(path)).metadata());
});

test('the image used to sign is there on day 89 and gone on day 90, and its result stays', async () => {
  const fixture = await prepareIdCheck(server);
  const [unused, used] = await fixture.runChecks('suspect', 'pass');
  clock.advance(10 * DAY);
  const { signedAt } = await fixture.customer.call(
    ...signing(fixture.contract),
  );
  const keptOnDay = (day: number, { fileId }) => {
    clock.set(new Date(Date.parse(signedAt) + day * DAY));
    return isKeptAfterSweep(fileId);
  };
  assert.deepEqual(
    [await keptOnDay(19, unused), await keptOnDay(20, unused)],
    [true, false],
  );
  assert.deepEqual(
    [await keptOnDay(89, used), await keptOnDay(90, used)],
    [true, false],
  );
  await refused(requestFile(admin, used.fileId), 404, 'not_found');
  const { status, idCheckId, idCardFileId } = await fixture.readContract();
  assert.deepEqual(
    [status, idCheckId, idCardFileId],
    ['signed', used.id, null],
  );
  assert.deepEqual(
    (await readDossier(admin, fixture.contract)).checks.map(
      ({ result, image, flags }) => [result, image, flags],
    ),
    [
      ['pass', null, []],
      ['suspect', null, []],
    ],
  );
});

test('a photo that is never submitted is gone within the hour', async () => {
  const { customer, contract } = await prepareIdCheck(server);
  const [, { body }] = await showingId(customer, contract);
  assert.equal(await isKeptAfterSweep(body.fileId), true);
  clock.advance(50 * MINUTE);
  assert.equal(await isKeptAfterSweep(body.fileId), false);
});

test('a check that never ends gives its attempt back and leaves no image, even if a verdict comes later', async () => {
  const fixture = await prepareIdCheck(server);
  const { check, finish } = await fixture.startPendingCheck();
  await server.context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where task_identifier = 'abandon-id-check'`);
  await server.jobsDone();
  assert.equal((await finish('pass')).result, 'error');
  assert.deepEqual(await listStoredCopies(server, check.fileId), []);
  assert.equal((await fixture.readProgress()).attemptsLeft, 3);
});

test('a departing signer loses every ID image and their unsigned contract, and the signed one stays', async () => {
  const signed = await prepareIdCheck(server);
  const { customer } = signed;
  const unsigned = await prepareIdCheck(server, {
    ...(await server.site({ customerIds: [customer.id] })),
    customer,
  });
  const checks = [
    ...(await signed.runChecks('pass')),
    ...(await unsigned.runChecks('suspect')),
  ];
  await customer.call(...signing(signed.contract));
  await customer.call(...askingRewrite(unsigned.contract));

  await transact(server.context, tx => releaseSigner(tx, customer.id));
  for (const fileId of [
    ...checks.map(check => check.fileId),
    unsigned.contract.documentFileId,
  ]) {
    assert.deepEqual(await listStoredCopies(server, fileId), []);
  }
  const [kept, ended] = [
    await signed.readContract(),
    await unsigned.readContract(),
  ];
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
