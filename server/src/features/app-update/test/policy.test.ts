import assert from 'node:assert/strict';
import { test } from 'node:test';
import { versionRoutes as routes } from '@meokjul/domain/appVersion';
import { refused, serverForFile } from '../../../../../test/support';
import { runAdmin } from '../../../../../test/support/processes';
import { versionPolicyCommand } from '../command';

const server = await serverForFile();
const admin = await server.person('admin');
const read = () => server.nobody.call(routes.read);

const policy = {
  minVersion: '1.9.1',
  recommendedVersion: '1.10',
  storeUrlKey: 'public',
  storeUrls: {
    ios: 'https://apps.example/id1',
    android: 'market://details?id=kr.meokjul.app',
  },
};

test('a new server lets every version in, and a save keeps the stores that it leaves out', async () => {
  assert.equal((await read()).recommendedVersion, '0.0.0');
  assert.deepEqual(await admin.call(routes.save, { body: policy }), policy);
  await admin.call(routes.save, {
    body: { minVersion: ' v２.0 ', recommendedVersion: '2' },
  });
  assert.deepEqual(await read(), {
    ...policy,
    minVersion: '2.0',
    recommendedVersion: '2',
  });
});

test('a policy that could not work is refused by its field', async () => {
  await admin.call(routes.save, { body: policy });
  for (const [change, fields] of [
    [{ minVersion: '1.10.1' }, { minVersion: 'above_recommended' }],
    [{ minVersion: '1.x' }, { minVersion: 'version_invalid' }],
    [{ recommendedVersion: '' }, { recommendedVersion: 'required' }],
    [
      { storeUrls: { ...policy.storeUrls, ios: 'apps.example/id1' } },
      { 'storeUrls.ios': 'store_url_invalid' },
    ],
  ]) {
    await refused(
      admin.request(routes.save, { body: { ...policy, ...change } }),
      422,
      fields,
    );
  }
  assert.deepEqual(await read(), policy);
});

test('the admin command shows the policy', async () => {
  await admin.call(routes.save, { body: policy });
  assert.match(
    await server.runCommand(versionPolicyCommand),
    /^Minimum +1\.9\.1\nRecommended +1\.10\n/,
  );
});

test('the admin command explains a refusal, and exits with 1', async () => {
  await admin.call(routes.save, { body: policy });
  assert.deepEqual(await runAdmin(server.environment, 'version-policy', '3'), {
    code: 1,
    output: 'MINIMUM (3) cannot be above RECOMMENDED (1.10).\n',
  });
});

test('the admin command undoes a lock-out', async () => {
  await admin.call(routes.save, { body: policy });
  const ios = 'https://apps.example/id2';
  await server.runCommand(versionPolicyCommand, '0', '0', '--ios', ios);
  assert.deepEqual(await read(), {
    ...policy,
    minVersion: '0',
    recommendedVersion: '0',
    storeUrls: { ...policy.storeUrls, ios },
  });
});
