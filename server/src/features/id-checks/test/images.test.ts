import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DELETED_USER } from '@meokjul/domain/accounts';
import { DAY, MINUTE } from '@meokjul/domain/seoul';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { refused } from '../../../../../test/support';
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
import {
  admin,
  awaitingId,
  clock,
  dossierOf,
  fetchAs,
  heldCheck,
  keptAfterSweep,
  server,
  storedCopies,
} from './scenes';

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
