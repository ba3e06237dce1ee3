import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invitationRoutes as routes } from '@meokjul/domain/invitations';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { projectRoutes } from '@meokjul/domain/projects';
import { DAY } from '@meokjul/domain/seoul';
import { refused, serverForFile } from '../../../../../test/support';
import { postLog } from '../../work-logs/test/fixtures';

const server = await serverForFile();

test('an invitee gets a message, and sees the project only once staff confirm their name', async () => {
  const { staff, customer, params, project } = await server.site();
  const invitation = await staff.call(routes.invite, {
    params,
    body: { address: '010 5550 4321' },
  });
  assert(
    !(await server.takeMessageTo('+821055504321')).text.includes(project.name),
  );

  const invitee = await server.person('customer', {
    phone: '+821055504321',
    displayName: '이도윤',
  });
  await refused(
    invitee.request(projectRoutes.read, { params }),
    404,
    'not_found',
  );
  assert.equal(
    (await staff.call(routes.customers, { params })).invitations[0].holder
      .displayName,
    '이도윤',
  );
  await refused(
    staff.request(routes.confirm, {
      params: invitation,
      body: { userId: customer.id },
    }),
    409,
    'wrong_state',
  );
  await staff.call(routes.confirm, {
    params: invitation,
    body: { userId: invitee.id },
  });
  assert.deepEqual(
    (await invitee.call(projectRoutes.read, { params })).customerIds,
    [customer.id, invitee.id],
  );
});

test('a cancelled or lapsed invitation lets nobody in', async () => {
  const [{ staff, params }, invitee] = await Promise.all([
    server.site(),
    server.person(),
  ]);
  const invite = () =>
    staff.request(routes.invite, { params, body: { address: invitee.email } });
  const confirm = ({ body }) =>
    staff.request(routes.confirm, {
      params: body,
      body: { userId: invitee.id },
    });
  const cancelled = await invite();
  await refused(invite(), 422, { address: 'already_invited' });
  await staff.call(routes.cancel, { params: cancelled.body });
  await refused(confirm(cancelled), 409, 'wrong_state');
  const lapsed = await invite();
  server.clock.advance(30 * DAY);
  await refused(confirm(lapsed), 409, 'wrong_state');
});

test('a removed customer loses the project and its notifications at once', async () => {
  const site = await server.site();
  const { staff, customer, params } = site;
  await postLog(site);
  await staff.call(routes.removeCustomer, {
    params: { ...params, userId: customer.id },
  });
  await refused(
    customer.request(projectRoutes.read, { params }),
    404,
    'not_found',
  );
  assert.deepEqual((await customer.call(notificationRoutes.list)).items, []);
});
