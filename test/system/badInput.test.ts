import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { errorStatus } from '@meokjul/domain/errors';
import { mediaRoutes, uploadFields } from '@meokjul/domain/media';
import { projectRoutes } from '@meokjul/domain/projects';
import { pathOf } from '@meokjul/domain/route';
import { clientFrame } from '@meokjul/domain/socket';
import { diceOf } from '../../dev/id-cards/dice';
import { uploadForm } from '../../dev/server/client';
import { codes } from '../../server/src/features/accounts/tables';
import { openSocket, photo, refused, serverForFile } from '../support';
import { OK, type AccessRow } from '../support/access';
import { nameOf, table } from '../support/accessTable';
import { generateBadInputs } from '../support/badInput';
import { SEED } from '../support/faults';
import { spawnServer } from '../support/processes';
import { startTestServer } from '../support/server';

/** The share of each kind of input that one run sends. EVERY_INPUT=1 sends them all, which takes many minutes. */
const SHARES = { wrong: 0.15, edge: 0.15, flood: 0.05 };
/** Only a request that hangs takes this long. */
const REQUEST_TIMEOUT_MS = 60_000;
const BYTES = { body: 1_000_000, address: 4000, frame: 60_000 };
const USED_UP = [401, 404, 409, 429];
const BAD_SEGMENTS = [
  '%00',
  '%ED%A0%80',
  '%',
  '__proto__',
  '0',
  'a'.repeat(999),
];

// This one only sets the scenes. The bad input goes to a process that dies if its heap grows far.
const server = await serverForFile();
const target = await spawnServer({
  ...server.environment,
  NODE_OPTIONS: '--max-old-space-size=200',
});
after(() => target.stop('SIGKILL'));
const admin = await server.person('admin');
const dice = diceOf(SEED);

/** For a query or a form, where everything is text and a list is a repeated name. */
const pairsOf = (json: string) =>
  Object.entries(JSON.parse(json || '{}') ?? {}).flatMap(([name, value]) =>
    typeof value === 'object'
      ? [
          [name, '1'],
          [name, '2'],
        ]
      : [[name, String(value)]],
  );

/** Each invalid variant of a valid request, as the parts of the request that it replaces. */
function attemptsOn(route, args) {
  const labelOf = ({ path, json }) => `${path} in ${json.slice(0, 400)}`;
  const of = (schema, good, bytes, make) =>
    Array.from(schema ? generateBadInputs(schema, good, bytes) : [], input => ({
      kind: input.kind,
      make: () => ({ label: labelOf(input), ...make(input) }),
    }));
  const isUpload = route === mediaRoutes.upload;
  return [
    ...(route.path.match(/:\w+/g) ?? []).flatMap(name =>
      BAD_SEGMENTS.map(segment => ({
        kind: 'wrong',
        make: () => ({
          label: `${name} as ${segment}`,
          path: route.path.replace(name, segment),
        }),
      })),
    ),
    ...of(route.query, args.query, BYTES.address, ({ json }) => ({
      query: pairsOf(json),
    })),
    ...of(route.body, args.body, BYTES.body, ({ json, kind }) => ({
      body: json,
      mustFail: kind === 'wrong' && json !== 'null',
    })),
    ...of(
      isUpload && uploadFields,
      isUpload && { ...Object.fromEntries(args.body), file: undefined },
      BYTES.address,
      ({ json }) => ({
        body: uploadForm(photo, Object.fromEntries(pairsOf(json))),
      }),
    ),
  ];
}

async function send(
  route,
  caller,
  { path = route.path, params, query, body, type = 'application/json' },
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const address = pathOf({ ...route, path }, params);
  const response = await fetch(
    `${target.url}${address}?${new URLSearchParams(query)}`,
    {
      method: route.method,
      headers: {
        authorization: `Bearer ${await caller.token()}`,
        ...(isJson && { 'content-type': type }),
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  );
  const text = await response.text();
  return {
    status: response.status,
    code: response.ok ? undefined : JSON.parse(text).code,
  };
}

/** Sets the scene for a good request, and gives a way to send it with some parts replaced. */
async function stage([route, statuses, prepare]: AccessRow) {
  // One address may ask for only so many codes an hour.
  await server.context.db.delete(codes);
  const [site, stranger] = await Promise.all([server.site(), server.person()]);
  const callers = [stranger, stranger, site.customer, site.staff, admin];
  const caller = callers[statuses.indexOf(OK)] ?? site.customer;
  const args =
    (await prepare?.({ ...site, server, admin, stranger, caller })) ?? {};
  return { args, send: parts => send(route, caller, { ...args, ...parts }) };
}

for (const row of table) {
  const [route] = row;
  test(`${nameOf(route)} turns bad input down (SEED=${SEED})`, async () => {
    let scene = await stage(row);
    let attempts = attemptsOn(route, scene.args);
    let used = false;
    const faults = [];
    for (const index of attempts.keys()) {
      if (
        !process.env.EVERY_INPUT &&
        !dice.chance(SHARES[attempts[index].kind])
      ) {
        continue;
      }
      const { label, mustFail, ...parts } = attempts[index].make();
      let { status, code } = await scene.send(parts);
      // An edge that was taken may have used the scene up, and would hide the rest behind that refusal.
      if (used && USED_UP.includes(status)) {
        scene = await stage(row);
        attempts = attemptsOn(route, scene.args);
        used = false;
        ({ status, code } = await scene.send(attempts[index].make()));
      }
      used ||= status < 300 && route.method !== 'GET';
      const isRefusal = status < 500 && errorStatus[code] === status;
      if (!isRefusal && (mustFail || status >= 300)) {
        faults.push(`${status} ${code} for ${label}`);
      }
    }
    assert.deepEqual(faults, []);
  });
}

test('every route with a JSON body refuses one that is unreadable or past the limit', async () => {
  const json = 'application/json';
  const bodies = [
    [json, '{"text":', 'bad_request'],
    ['application/xml', '<text/>', 'bad_request'],
    [json, `"${'a'.repeat(2 ** 20)}"`, 'body_too_large'],
  ];
  for (const [route] of table.filter(([{ body }]) => body)) {
    for (const [type, body, code] of bodies) {
      const path = route.path.replace(/:\w+/g, admin.id);
      assert.deepEqual(
        await send(route, admin, { path, body, type }),
        { status: errorStatus[code], code },
        `${nameOf(route)} should answer ${code}`,
      );
    }
  }
});

test('requests past the rate limit are refused, for that user alone', async t => {
  const strict = await startTestServer({
    environment: { RATE_LIMIT_PER_MINUTE: '3' },
  });
  t.after(strict.stop);
  const [hasty, calm] = await Promise.all([strict.person(), strict.person()]);
  await Promise.all([1, 2, 3].map(() => hasty.call(projectRoutes.list)));
  await refused(hasty.request(projectRoutes.list), 429, 'rate_limited');
  await calm.call(projectRoutes.list);
});

test(`every frame turns bad input down, and the socket stays usable (SEED=${SEED})`, async () => {
  const { customer, project } = await server.site();
  const token = await customer.token();
  const good = { token, roomId: project.roomId, text: '안녕하세요' };
  const faults = [];
  const inputs = generateBadInputs(
    clientFrame,
    { ...good, clientId: 'ID' },
    BYTES.frame,
  );
  let sent = 0;
  let client;
  for (const { json, kind } of inputs) {
    client ??= await openSocket(target.url, token);
    const answered = new Promise(resolve =>
      client.socket.on('message', function listen(data) {
        if (JSON.parse(data).type === 'pong') {
          client.socket.off('message', listen);
          resolve('open');
        }
      }),
    );
    client.socket.send(json.replace('"ID"', `"${sent++}"`));
    client.send({ type: 'ping' });
    const state = await Promise.race([answered, client.closed]);
    const { code } =
      client.frames.splice(0).find(({ type }) => type === 'error') ?? {};
    if (
      (code ? errorStatus[code] >= 500 : kind === 'wrong') ||
      (state !== 'open' && code !== 'signed_out')
    ) {
      faults.push(`${code}, ${state} for ${json.slice(0, 400)}`);
    }
    client = state === 'open' ? client : undefined;
  }
  assert(sent > 400);
  assert.deepEqual(faults, []);
});

test('none of it was logged as a fault of the server', async () => {
  const { output } = await target.stop();
  assert.deepEqual(
    output.split('\n').filter(line => line && !line.startsWith('{"level":30')),
    [],
  );
});
