import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { firmRoutes } from '@meokjul/domain/firm';
import {
  canSignInWithout,
  myAccountRoutes as routes,
} from '@meokjul/domain/myAccount';
import { sampleFirm } from '../../../../../dev/sample/cast';
import {
  newEmail,
  newPhone,
  PASSWORD,
  refused,
  serverForFile,
} from '../../../../../test/support';

const server = await serverForFile();
const wrongCode = { code: 'code_wrong' };
const byPhoneOnly = () =>
  server.person('customer', { email: undefined, phone: newPhone() });
const logIn = (email: string, password = PASSWORD) =>
  server.nobody.request(accountRoutes.logIn, { body: { email, password } });

async function proved(person, address: string) {
  await person.call(routes.requestAddress, { body: { address } });
  return { address, code: await server.codeSentTo(address) };
}

async function codeFor(person, action: string, address: string) {
  await person.call(routes.requestCode, { body: { action } });
  return server.codeSentTo(address);
}

test('a new e-mail replaces the old one, which is told', async () => {
  const person = await server.person();
  const body = await proved(person, newEmail());
  await person.call(routes.setAddress, {
    body: { ...body, address: ` ${body.address.toUpperCase()}` },
  });
  assert.match(
    (await server.takeMessageTo(person.email)).text,
    /이메일이 바뀌었/,
  );
  assert.equal((await logIn(body.address)).body.user.id, person.id);
  await refused(logIn(person.email), 401, 'wrong_password');
  await refused(person.request(routes.setAddress, { body }), 422, wrongCode);
});

test('a code serves one account and one purpose', async () => {
  const [person, other] = await Promise.all([server.person(), server.person()]);
  const body = await proved(person, newPhone());
  await refused(other.request(routes.setAddress, { body }), 422, wrongCode);
  await refused(
    server.nobody.request(accountRoutes.verifyPhoneCode, {
      body: { phone: body.address, code: body.code },
    }),
    401,
    'wrong_code',
  );
  assert.equal(
    (await person.call(routes.setAddress, { body })).phone,
    body.address,
  );

  const code = await codeFor(other, 'delete-account', other.email);
  await refused(
    other.request(routes.changePassword, {
      body: { code, newPassword: 'taken over' },
    }),
    422,
    wrongCode,
  );
});

test("another account's address is refused only once its code is proved, also in a race", async () => {
  const people = await Promise.all([server.person(), server.person()]);
  const address = newPhone();
  const bodies = [
    await proved(people[0], address),
    await proved(people[1], address),
  ];
  const replies = await Promise.all(
    people.map((person, place) =>
      person.request(routes.setAddress, { body: bodies[place] }),
    ),
  );
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.phone).sort(), [
    address,
    'address_taken',
  ]);
  await refused(
    people[0].request(routes.setAddress, {
      body: { address: people[1].email, code: '123456' },
    }),
    422,
    wrongCode,
  );
});

test('a first e-mail brings a password, but an address never replaces one', async () => {
  const person = await byPhoneOnly();
  const first = await proved(person, newEmail());
  await person.call(routes.setAddress, {
    body: { ...first, password: 'my own words' },
  });
  await refused(
    person.request(routes.setAddress, {
      body: { ...(await proved(person, newEmail())), password: 'other words' },
    }),
    422,
    { password: 'invalid' },
  );
  assert.equal((await logIn(first.address, 'my own words')).status, 200);
});

test('one way to sign in stays: a phone that can be texted, or an e-mail with a password', async () => {
  const person = await byPhoneOnly();
  await refused(
    person.request(routes.requestCode, { body: { action: 'remove-phone' } }),
    409,
    'last_sign_in_method',
  );
  const user = await person.call(routes.setAddress, {
    body: await proved(person, newEmail()),
  });
  const code = await codeFor(person, 'remove-phone', user.email);
  await refused(
    person.request(routes.removeAddress, { body: { kind: 'phone', code } }),
    409,
    'last_sign_in_method',
  );
  assert.deepEqual(
    [true, false].map(hasSms => canSignInWithout(user, 'email', hasSms)),
    [true, false],
  );
});

test('of two removals at once, one is refused', async () => {
  const person = await server.person('customer', { phone: newPhone() });
  const bodies = [
    {
      kind: 'email',
      code: await codeFor(person, 'remove-email', person.phone),
    },
    {
      kind: 'phone',
      code: await codeFor(person, 'remove-phone', person.email),
    },
  ];
  const replies = await Promise.all(
    bodies.map(body => person.request(routes.removeAddress, { body })),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  const { email, phone, hasPassword } = await person.call(accountRoutes.me);
  assert.equal([email, phone].filter(Boolean).length, 1);
  assert.equal(hasPassword, email !== null);
});

test('a new password needs the old one, and ends every sign-in but this one', async () => {
  const person = await server.person();
  const elsewhere = server.holding((await person.signIn()).accessToken);
  const change = (proof: object) =>
    person.request(routes.changePassword, {
      body: { ...proof, newPassword: '새로 정한 비밀번호' },
    });
  await refused(change({}), 422, { password: 'required' });
  await refused(change({ password: 'a guess' }), 422, {
    password: 'password_wrong',
  });
  assert.equal((await change({ password: PASSWORD })).status, 200);

  await refused(elsewhere.request(accountRoutes.me), 401, 'signed_out');
  assert.equal((await person.call(accountRoutes.me)).id, person.id);
  await refused(logIn(person.email), 401, 'wrong_password');
  assert.equal((await logIn(person.email, '새로 정한 비밀번호')).status, 200);
});

test('wrong passwords here count towards the pause, and a code ends it', async () => {
  const person = await server.person();
  const newPassword = 'remembered now';
  await Promise.all(
    Array.from({ length: 10 }, () =>
      person.request(routes.changePassword, {
        body: { password: 'a guess', newPassword },
      }),
    ),
  );
  await refused(logIn(person.email), 429, 'password_paused');
  const code = await codeFor(person, 'change-password', person.email);
  await person.call(routes.changePassword, { body: { code, newPassword } });
  assert.equal((await logIn(person.email, newPassword)).status, 200);
});

test("the public pages carry the firm's profile, as text", async () => {
  const admin = await server.person('admin');
  const body = {
    ...sampleFirm,
    name: '<b>온결</b>',
    businessNumber: '123 45 67891',
  };
  await admin.call(firmRoutes.save, { body });
  await refused(
    admin.request(firmRoutes.save, {
      body: { ...body, businessNumber: '123' },
    }),
    422,
    {
      businessNumber: 'business_number_invalid',
    },
  );
  for (const page of ['terms', 'privacy', 'account-deletion']) {
    for (const language of ['ko', 'en']) {
      const html = await server.nobody.call(firmRoutes.legalPage, {
        params: { page },
        query: { language },
      });
      assert.match(html, /&lt;b&gt;온결.*123-45-67891/s);
      assert.doesNotMatch(html, /<b>/);
    }
  }
  await refused(
    server.nobody.request(firmRoutes.legalPage, {
      params: { page: 'constructor' },
    }),
    404,
    'not_found',
  );
});
