import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRoutes, DELETED_USER } from '@meokjul/domain/accounts';
import { chatRoutes } from '@meokjul/domain/chat';
import { invitationRoutes } from '@meokjul/domain/invitations';
import { myAccountRoutes as routes } from '@meokjul/domain/myAccount';
import { projectRoutes } from '@meokjul/domain/projects';
import { CLOSE_SIGNED_OUT } from '@meokjul/domain/socket';
import { sql } from 'drizzle-orm';
import {
  newPhone,
  PASSWORD,
  photo,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { downloadFile } from '../../../../../test/support/media';
import { runAdmin } from '../../../../../test/support/processes';
import { enter } from '../../chat/test/fixtures';
import { contractAt, newsOf, reread } from '../../contracts/test/fixtures';
import { decide, issueQuote } from '../../extra-quotes/test/fixtures';
import { sendRequest } from '../../quote-requests/test/fixtures';
import { deleteAccountCommand } from '../command';

const server = await serverForFile();
const withPassword = { body: { password: PASSWORD } };

/** The tables in which any row holds one of these texts. */
async function tablesHolding(...texts: string[]) {
  const { db } = server.context;
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const content = await db.execute(sql`table ${sql.identifier(tablename)}`);
    if (texts.some(text => JSON.stringify(content.rows).includes(text))) {
      holding.push(tablename);
    }
  }
  return holding;
}

test('of the last two admins leaving at once, one stays', async () => {
  const admins = [await server.person('admin'), await server.person('admin')];
  const replies = await Promise.all(
    admins.map(admin => admin.request(routes.deleteMe, withPassword)),
  );
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.code]).sort(),
    [
      [200, undefined],
      [409, 'last_admin'],
    ],
  );
});

test('no table keeps a name or an address of a customer who signed nothing', async () => {
  const site = await server.site();
  const { staff, project, params } = site;
  const customer = await server.person('customer', {
    displayName: '옛이름',
    phone: newPhone(),
  });
  const inviting = {
    params,
    body: { address: customer.phone, clientId: 'once' },
  };
  const invitation = await staff.call(invitationRoutes.invite, inviting);
  await staff.call(projectRoutes.edit, {
    params,
    body: { customerIds: [site.customer.id, customer.id] },
  });
  const reference = await customer.upload(photo, { kind: 'reference' });
  const unsent = await customer.upload(photo, {
    kind: 'chat_image',
    projectId: project.id,
  });
  await sendRequest(customer, {
    notes: '아이 방이 필요해요',
    referenceFileIds: [reference.id],
    clientId: 'once',
  });
  const contract = await contractAt(
    server,
    { ...site, customer },
    'id_verified',
    { signerName: '남궁실명', clientId: 'once' },
  );
  const room = await enter(server.url, customer, project.roomId);
  await room.say('타일은 흰색으로 할게요');
  await customer.call(accountRoutes.editMe, {
    body: { displayName: '새이름' },
  });
  const halfAdded = newPhone();
  await customer.call(routes.requestAddress, { body: { address: halfAdded } });
  await customer.call(routes.requestCode, {
    body: { action: 'change-password' },
  });
  await server.jobsDone();

  const { idCardFileId, documentFileId } = await reread(customer, contract);
  const fileIds = [reference.id, unsent.id, idCardFileId, documentFileId];
  async function filesLeft() {
    const paths = (await server.storedFiles()).join();
    return fileIds.filter(id => paths.includes(id));
  }
  assert.deepEqual(await filesLeft(), fileIds);
  assert.deepEqual(await tablesHolding('옛이름'), [
    'event_batches',
    'first_replies',
    'notifications',
  ]);

  await customer.call(routes.deleteMe, withPassword);
  assert.deepEqual(
    await tablesHolding(
      '옛이름',
      '새이름',
      '남궁실명',
      '아이 방',
      customer.email,
      customer.phone,
      halfAdded,
    ),
    [],
  );
  await server.jobsDone();
  assert.deepEqual(await filesLeft(), []);
  assert.equal(await room.closed, CLOSE_SIGNED_OUT);
  await refused(customer.request(accountRoutes.me), 401, 'signed_out');

  assert.equal((await reread(staff, contract)).status, 'superseded');
  assert.deepEqual((await newsOf(staff))[0], [
    'contract_signer_left',
    contract.id,
  ]);
  assert.deepEqual(
    (await staff.call(projectRoutes.read, { params })).customerIds,
    [site.customer.id],
  );
  const { items } = await staff.call(chatRoutes.history, {
    params: { id: project.roomId },
  });
  assert.deepEqual(
    items.map(line => [line.senderName, line.text]),
    [[DELETED_USER, '타일은 흰색으로 할게요']],
  );
  assert.equal(
    (await staff.call(invitationRoutes.invite, inviting)).id,
    invitation.id,
  );
});

test('an invitation goes too if the customer has since replaced its address', async () => {
  const { staff, params } = await server.site();
  const customer = await server.person('customer', { phone: newPhone() });
  await staff.call(invitationRoutes.invite, {
    params,
    body: { address: customer.phone, clientId: 'once' },
  });
  const address = newPhone();
  await customer.call(routes.requestAddress, { body: { address } });
  await customer.call(routes.setAddress, {
    body: { address, code: await server.codeSentTo(address) },
  });
  await customer.call(routes.deleteMe, withPassword);
  assert.deepEqual(await tablesHolding(customer.phone, address), []);
});

test('signed documents are offered to their own customers first, and then kept', async () => {
  const site = await server.site();
  const { customer, staff } = site;
  const contract = await contractAt(server, site, 'signed');
  await issueQuote(site);
  await decide(customer, await issueQuote(site));
  await server.jobsDone();
  const { items } = await customer.call(routes.keptDocuments);
  assert.deepEqual(
    items.map(({ kind, number }) => [kind, number]),
    [
      ['contract', 1],
      ['quote', 2],
    ],
  );
  for (const other of [staff, (await server.site()).customer]) {
    assert.deepEqual((await other.call(routes.keptDocuments)).items, []);
  }

  const fetchAll = person =>
    Promise.all(items.map(({ fileId }) => downloadFile(person, fileId)));
  const downloaded = await fetchAll(customer);
  await customer.call(routes.deleteMe, withPassword);
  assert.deepEqual(await fetchAll(staff), downloaded);
  const { status, signerName, idCardFileId } = await reread(staff, contract);
  assert.deepEqual(
    [status, signerName, idCardFileId],
    ['signed', '홍길동', null],
  );
});

test('deletion needs proof, and frees the number for a new account', async () => {
  const phone = newPhone();
  const person = await server.person('customer', { email: undefined, phone });
  for (const [body, fields] of [
    [undefined, { code: 'required' }],
    [{ password: PASSWORD }, { password: 'password_wrong' }],
    [{ code: '123456' }, { code: 'code_wrong' }],
  ]) {
    await refused(person.request(routes.deleteMe, { body }), 422, fields);
  }
  await person.call(routes.requestCode, { body: { action: 'delete-account' } });
  await person.call(routes.deleteMe, {
    body: { code: await server.codeSentTo(phone) },
  });
  const again = await server.person('customer', { phone });
  assert.notEqual(again.id, person.id);
});

test("the admin command deletes a project's manager, once it is confirmed", async () => {
  const { customer, staff, params } = await server.site();
  await assert.rejects(
    server.runCommand(deleteAccountCommand, customer.email),
    /--yes/,
  );
  const { code } = await runAdmin(
    server.environment,
    'delete-account',
    staff.email,
    '--yes',
  );
  assert.equal(code, 0);
  await server.jobsDone();
  assert.deepEqual(await tablesHolding(staff.email), []);
  const { manager, staffIds } = await customer.call(projectRoutes.read, {
    params,
  });
  assert.deepEqual([manager, staffIds], [null, []]);
});
