import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { accountRoutes } from '@meokjul/domain/accounts';
import { createClient } from '../../dev/server/client';
import { onPostgres } from '../../dev/server/databases';
import { postLog } from '../../server/src/features/work-logs/test/fixtures';
import { createSmsSender } from '../../server/src/infrastructure/messages/sms';
import {
  newEmail,
  openSocket,
  PASSWORD,
  photo,
  refused,
  serverForFile,
} from '../support';
import { runEntry, spawnServer } from '../support/processes';

const server = await serverForFile();
const second = await spawnServer({
  ...server.environment,
  SMS_DRIVER: '',
  SMS_URL: '',
});
after(() => second.stop('SIGKILL'));
const visitor = createClient(() => second.url);

test('a missing or wrong setting stops the server with a line that names it', async () => {
  const result = await runEntry('server/src/main.ts', {
    ...server.environment,
    APP_SECRET: 'short',
    SMTP_URL: '',
  }).ended;
  assert.deepEqual(result, {
    code: 1,
    output:
      'APP_SECRET must have at least 32 characters.\nSMTP_URL is not set.\n',
  });
});

test('events cross between processes, also those committed while a listener was cut off', async () => {
  const site = await server.site();
  const socket = await openSocket(second.url, await site.customer.token());
  const before = await postLog(site);
  assert.equal(
    (await socket.next('notification.new')).notification.targetId,
    before.id,
  );
  const cut = await onPostgres(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and query ~ '^(listen meokjul|select id, events)'`,
    [server.database],
  );
  assert.equal(cut.rowCount, 2);
  const during = await postLog(site);
  assert.equal(
    (await socket.next('notification.new')).notification.targetId,
    during.id,
  );
});

test('blank query values and form fields are left out, and so is an empty JSON body', async () => {
  const customer = await server.person();
  const authorization = `Bearer ${await customer.token()}`;
  const statusOf = async (method: string, path: string, body?: string) => {
    const response = await fetch(second.url + path, {
      method,
      body,
      headers: { authorization, 'content-type': 'application/json' },
    });
    await response.json();
    return response.status;
  };
  assert.deepEqual(
    [
      await statusOf('GET', '/projects?before=&limit='),
      await statusOf('POST', '/notifications/read'),
      await statusOf('POST', '/notifications/read', '{'),
    ],
    [200, 200, 400],
  );
  const file = await customer.upload(photo, {
    kind: 'reference',
    projectId: '',
    clientId: '',
  });
  assert.equal(file.projectId, null);
});

test('without an SMS driver, phone sign-in is off', async () => {
  assert.deepEqual(await visitor.call(accountRoutes.methods), { phone: false });
  await refused(
    visitor.request(accountRoutes.requestPhoneCode, {
      body: { phone: '01055501234' },
    }),
    422,
    'sms_unavailable',
  );
});

test('each SMS driver speaks its own protocol', async () => {
  const requests = [];
  const gateway = createServer((request, response) => {
    requests.push(request);
    response
      .writeHead(request.url === '/down' ? 503 : 202, { connection: 'close' })
      .end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${gateway.address().port}`;
  const send = settings =>
    createSmsSender(settings).send('+821055501234', '인증 & 번호');
  await send({
    SMS_DRIVER: 'kannel',
    SMS_URL: `${url}/cgi-bin/sendsms?username=firm`,
  });
  await send({ SMS_DRIVER: 'webhook', SMS_URL: url, SMS_TOKEN: 'key' });
  await assert.rejects(
    send({ SMS_DRIVER: 'webhook', SMS_URL: `${url}/down` }),
    /503/,
  );
  gateway.close();
  assert.deepEqual(
    Object.fromEntries(new URL(requests[0].url, url).searchParams),
    {
      username: 'firm',
      to: '+821055501234',
      text: '인증 & 번호',
      coding: '2',
      charset: 'UTF-8',
    },
  );
  assert.equal(requests[1].headers.authorization, 'Bearer key');
});

test('it stops cleanly on SIGTERM, having logged JSON with no secret in it', async () => {
  const email = newEmail();
  await visitor.call(accountRoutes.requestSignUp, { body: { email } });
  const code = await server.codeSentTo(email);
  const signIn = await visitor.call(accountRoutes.signUp, {
    body: {
      email,
      code,
      password: PASSWORD,
      displayName: '김서연',
      acceptTerms: true,
    },
  });
  await openSocket(second.url, signIn.accessToken);
  const ended = await second.stop();
  assert.equal(ended.code, 0);
  const lines = ended.output
    .trim()
    .split('\n')
    .map(line => ({ ...JSON.parse(line), time: 0, pid: 0 }));
  assert(lines.some(line => line.route === '/auth/signup/verify'));
  for (const secret of [
    email,
    code,
    PASSWORD,
    signIn.accessToken,
    signIn.refreshToken,
  ]) {
    assert(!JSON.stringify(lines).includes(secret));
  }
});
