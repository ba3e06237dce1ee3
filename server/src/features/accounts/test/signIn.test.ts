import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRoutes as routes } from '@meokjul/domain/accounts';
import { DAY, HOUR, MINUTE } from '@meokjul/domain/seoul';
import { eq } from 'drizzle-orm';
import {
  newEmail,
  newPhone,
  PASSWORD,
  refused,
  serverForFile,
} from '../../../../../test/support';
import { users } from '../tables';

const server = await serverForFile();
const { nobody, clock } = server;
const newcomer = { displayName: '김서연', acceptTerms: true };

async function textedCode(phone) {
  await nobody.call(routes.requestPhoneCode, { body: { phone } });
  return server.codeSentTo(phone);
}
const verify = (phone, code, rest = newcomer) =>
  nobody.request(routes.verifyPhoneCode, { body: { phone, code, ...rest } });
const logIn = (email, password) =>
  nobody.request(routes.logIn, { body: { email, password } });
const otherThan = code => (code === '000000' ? '111111' : '000000');
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, action));

test('a mailed code makes a customer, who can then sign in however they capitalise', async () => {
  const email = newEmail();
  await nobody.call(routes.requestSignUp, { body: { email, language: 'en' } });
  const { text } = await server.takeMessageTo(email);
  const [, code] = text.match(/Code (\d{6})/);
  const { user } = await nobody.call(routes.signUp, {
    body: { email, code, password: PASSWORD, role: 'admin', ...newcomer },
  });
  assert.equal(user.role, 'customer');
  assert.equal(
    (await logIn(` ${email.toUpperCase()} `, PASSWORD)).body.user.id,
    user.id,
  );
  const [account] = await server.context.db
    .select()
    .from(users)
    .where(eq(users.id, user.id));
  assert.match(account.passwordHash, /^\$argon2id\$/);
});

test('a new number needs a name, its code stays good meanwhile, and any spelling is the same account', async () => {
  const code = await textedCode('+821055501234');
  await refused(verify('010-5550-1234', code, {}), 422, {
    displayName: 'required',
    acceptTerms: 'terms_not_accepted',
  });
  const first = await verify('010.5550.1234', code);
  await refused(verify('01055501234', code), 401, 'wrong_code');
  const second = await verify(
    '+82 010-5550-1234',
    await textedCode('+821055501234'),
    {},
  );
  assert.equal(second.body.user.id, first.body.user.id);
});

test('a code dies after five minutes, five wrong guesses, or a newer code', async () => {
  const phone = newPhone();
  const expired = await textedCode(phone);
  clock.advance(5 * MINUTE);
  await refused(verify(phone, expired), 401, 'wrong_code');
  const replaced = await textedCode(phone);
  const guessedAt = await textedCode(phone);
  await refused(verify(phone, replaced), 401, 'wrong_code');
  await times(4, () => verify(phone, otherThan(guessedAt)));
  await refused(verify(phone, guessedAt), 401, 'wrong_code');
});

test('ten wrong guesses close an address for a day', async () => {
  const phone = newPhone();
  for (let round = 0; round < 2; round++) {
    const code = await textedCode(phone);
    await times(5, () => verify(phone, otherThan(code)));
  }
  await refused(
    verify(phone, await textedCode(phone)),
    429,
    'too_many_guesses',
  );
  clock.advance(DAY);
  assert.equal((await verify(phone, await textedCode(phone))).status, 200);
});

test('a code serves only its own purpose', async () => {
  const { email } = await server.person();
  await nobody.call(routes.requestReset, { body: { email } });
  const body = {
    email,
    code: await server.codeSentTo(email),
    password: 'another password',
    ...newcomer,
  };
  await refused(nobody.request(routes.signUp, { body }), 401, 'wrong_code');
});

test('no reply tells whether an account exists', async () => {
  const { email: known } = await server.person();
  const unknown = newEmail();
  for (const route of [
    routes.requestSignUp,
    routes.requestReset,
    routes.logIn,
  ]) {
    const [one, other] = await Promise.all(
      [known, unknown].map(email =>
        nobody.request(route, { body: { email, password: 'not right' } }),
      ),
    );
    assert.deepEqual([one.status, one.body], [other.status, other.body]);
  }
  await server.jobsDone();
  assert(
    server.sentMessages.some(
      ({ to, subject }) => to === known && subject.includes('이미 가입된'),
    ),
  );
  assert.equal(
    server.sentMessages.filter(({ to }) => to === unknown).length,
    1,
  );
});

test('ten wrong passwords pause an account until 15 minutes pass or it is reset', async () => {
  const person = await server.person();
  const { email } = person;
  const tries = await times(14, () => logIn(email, 'not right'));
  assert.equal(tries.filter(({ status }) => status === 401).length, 10);
  await refused(logIn(email, PASSWORD), 429, 'password_paused');
  clock.advance(15 * MINUTE);
  const { accessToken } = (await logIn(email, PASSWORD)).body;
  assert(accessToken);

  await times(10, () => logIn(email, 'not right'));
  await nobody.call(routes.requestReset, { body: { email } });
  await nobody.call(routes.resetPassword, {
    body: {
      email,
      code: await server.codeSentTo(email),
      password: 'a new password',
    },
  });
  assert.equal((await logIn(email, 'a new password')).status, 200);
  await refused(
    server.holding(accessToken).request(routes.me),
    401,
    'signed_out',
  );
});

test('an address gets five codes an hour, and an IP address sixty', async () => {
  clock.advance(3 * DAY);
  const ask = async email =>
    (await nobody.request(routes.requestReset, { body: { email } })).status;
  const email = newEmail();
  assert.deepEqual(
    (await times(7, () => ask(email))).sort(),
    [200, 200, 200, 200, 200, 429, 429],
  );
  assert.equal(
    (await times(60, () => ask(newEmail()))).filter(status => status === 200)
      .length,
    55,
  );
  clock.advance(HOUR);
  assert.equal(await ask(email), 200);
});
