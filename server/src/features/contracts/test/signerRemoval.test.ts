import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractRoutes } from '@meokjul/domain/contracts';
import { invitationRoutes } from '@meokjul/domain/invitations';
import { projectRoutes } from '@meokjul/domain/projects';
import { refused, serverForFile } from '../../../../../test/support';
import { transact } from '../../../infrastructure/database/transact';
import { waitForBlockedStatements } from '../../chat/test/fixtures';
import { takeProjectTurn } from '../steps';
import {
  contractAt,
  issue,
  newsOf,
  reread,
  signing,
  withSpouse,
} from './fixtures';

const server = await serverForFile();

const removeCustomer = ({ staff, project }, userId: string) =>
  staff.call(invitationRoutes.removeCustomer, {
    params: { id: project.id, userId },
  });

const setCustomers = ({ staff, params }, customerIds: string[]) =>
  staff.call(projectRoutes.edit, { params, body: { customerIds } });

for (const [method, removeSigner] of Object.entries({
  'the customers route': site => removeCustomer(site, site.customer.id),
  'a project edit': site => setCustomers(site, []),
})) {
  test(`removing the signer through ${method} supersedes the contract and notifies staff`, async () => {
    const site = await server.site();
    const contract = await contractAt(server, site, 'sent');

    await removeSigner(site);

    assert.equal((await reread(site.staff, contract)).status, 'superseded');
    assert.deepEqual(await newsOf(site.staff), [
      ['contract_signer_left', contract.id],
    ]);
  });
}

test("a removed signer's open rewrite request no longer waits for staff", async () => {
  const site = await server.site();
  await contractAt(server, site, 'rewrite_requested');

  await removeCustomer(site, site.customer.id);

  const { items } = await site.staff.call(contractRoutes.rewrites);
  assert.deepEqual(
    items.filter(request => request.projectId === site.project.id),
    [],
  );
});

test('staff can issue the next version to the remaining customer', async () => {
  const site = await withSpouse(server);
  await contractAt(server, site, 'sent');
  await removeCustomer(site, site.customer.id);

  const { status, version } = await issue(site, { signerId: site.spouse.id });

  assert.deepEqual([status, version], ['sent', 2]);
});

test('removing another customer leaves the contract open', async () => {
  const site = await withSpouse(server);
  const contract = await contractAt(server, site, 'sent');

  await setCustomers(site, [site.customer.id]);

  assert.equal((await reread(site.staff, contract)).status, 'sent');
});

for (const status of ['draft', 'signed'] as const) {
  test(`removing the signer leaves a ${status} contract unchanged`, async () => {
    const site = await server.site();
    const contract = await contractAt(server, site, status);

    await removeCustomer(site, site.customer.id);

    assert.equal((await reread(site.staff, contract)).status, status);
  });
}

test('a signature that waits behind the removal is refused', async () => {
  const site = await server.site();
  const contract = await contractAt(server, site, 'id_verified');

  const [removal, signature] = await transact(server.context, async tx => {
    await takeProjectTurn(tx, site.project.id);
    const blockedRemoval = setCustomers(site, []);
    await waitForBlockedStatements(server, 1);
    const blockedSignature = site.customer.request(...signing(contract));
    await waitForBlockedStatements(server, 2);
    return [blockedRemoval, blockedSignature];
  });

  await removal;
  await refused(signature, 404, 'not_found');
  assert.equal((await reread(site.staff, contract)).status, 'superseded');
});
