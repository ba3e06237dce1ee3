import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRoutes as routes } from '@meokjul/domain/accounts';
import { DAY, MINUTE } from '@meokjul/domain/seoul';
import {
  openSocket,
  PASSWORD,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { runAdmin } from '../../../../../test/support/processes';
import { accountCommands } from '../commands';

const server = await serverForFile();
const signIn = async () => (await server.person()).signIn();
const refresh = body => server.nobody.request(routes.refresh, { body });
const renewed = async body => (await refresh(body)).body;
const me = ({ accessToken }) => server.holding(accessToken).request(routes.me);
const findCommand = (name: string) =>
  accountCommands.find(command => command.name === name);

test('an access token lasts 15 minutes and its family 90 days', async () => {
  const first = await signIn();
  server.clock.advance(15 * MINUTE);
  await refused(me(first), 401, 'signed_out');
  server.clock.advance(89 * DAY);
  const second = await renewed(first);
  assert.equal((await me(second)).status, 200);
  server.clock.advance(DAY);
  await refused(refresh(second), 401, 'signed_out');
});

test('a refresh whose reply was lost can be repeated, which voids the lost token', async () => {
  const first = await signIn();
  const lost = await renewed(first);
  const repeat = await renewed(first);
  assert.equal((await me(repeat)).status, 200);
  await refused(refresh(lost), 401, 'signed_out');
  await refused(me(repeat), 401, 'signed_out');
});

test('a refresh within the same second still gives another access token', async () => {
  const person = await server.person();
  const moment = new Date().toISOString().replace(/\.\d+/, '');
  server.clock.set(moment);
  const first = await person.signIn();
  server.clock.set(moment);
  assert.notEqual((await renewed(first)).accessToken, first.accessToken);
});

test('a spent token ends its family', async () => {
  const first = await signIn();
  const third = await renewed(await renewed(first));
  await refused(refresh(first), 401, 'signed_out');
  await refused(refresh(third), 401, 'signed_out');
});

test("signing out closes that sign-in's socket and no other", async () => {
  const person = await server.person();
  const [one, other] = [await person.signIn(), await person.signIn()];
  const [closing, staying] = await Promise.all(
    [one, other].map(({ accessToken }) => openSocket(server.url, accessToken)),
  );
  await server.nobody.call(routes.logOut, { body: one });
  assert.equal(await closing.closed, 4401);
  await refused(me(one), 401, 'signed_out');
  staying.send({ type: 'ping' });
  await staying.next('pong');
});

test('a socket lives on with a renewed token, and is closed without one', async () => {
  const first = await signIn();
  const [renewing, lapsing, anonymous] = await Promise.all(
    [first.accessToken, first.accessToken, undefined].map(token =>
      openSocket(server.url, token),
    ),
  );
  server.clock.advance(16 * MINUTE);
  renewing.send({ type: 'auth', token: (await renewed(first)).accessToken });
  [renewing, lapsing, anonymous].forEach(socket =>
    socket.send({ type: 'ping' }),
  );
  await renewing.next('pong');
  assert.deepEqual(
    await Promise.all([lapsing.closed, anonymous.closed]),
    [4401, 4401],
  );
});

test('the admin command sets roles at once, and keeps the last admin', async () => {
  const person = await server.person('customer', { phone: '+821055507777' });
  const socket = await openSocket(server.url, await person.token());
  const { code } = await runAdmin(
    server.environment,
    'set-role',
    '010-5550-7777',
    'admin',
  );
  assert.equal(code, 0);
  assert.equal((await person.call(routes.me)).role, 'admin');
  assert.equal(await socket.closed, 4401);
  await assert.rejects(
    server.runCommand(findCommand('set-role'), person.email, 'staff'),
    /last admin/,
  );
  await assert.rejects(
    server.runCommand(findCommand('disable'), person.email),
    /last admin/,
  );
});

test('a disabled account is signed out and stays out until enabled', async () => {
  const session = await signIn();
  const logIn = () =>
    server.nobody.request(routes.logIn, {
      body: { email: session.user.email, password: PASSWORD },
    });
  await server.runCommand(findCommand('disable'), session.user.email);
  await refused(me(session), 401, 'signed_out');
  await refused(logIn(), 401, 'account_disabled');
  await server.runCommand(findCommand('enable'), session.user.email);
  assert.equal((await logIn()).status, 200);
});
