import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support';
import { OK } from '../support/access';
import { nameOf, table } from '../support/accessTable';

const server = await serverForFile();
const admin = await server.person('admin');

/** The columns of the access table. */
const ROLES = ['nobody', 'stranger', 'customer', 'staff', 'admin'];

/** Prepares a valid request of `intendedRole` on a new project. Returns a function that sends it as any role, and returns the status. */
async function prepareRequest(route, prepare, intendedRole = 'customer') {
  const [site, stranger, callingAdmin] = await Promise.all([
    server.site(),
    server.person(),
    server.person('admin'),
  ]);
  const clients = {
    nobody: server.nobody,
    stranger,
    customer: site.customer,
    staff: site.staff,
    admin: callingAdmin,
  };
  const caller = intendedRole === 'nobody' ? stranger : clients[intendedRole];
  const args = await prepare?.({ ...site, server, admin, stranger, caller });
  return async (role: string) =>
    (await clients[role].request(route, args)).status;
}

test('the table holds every route that the server serves', () => {
  assert.deepEqual(
    table.map(([route]) => nameOf(route)).sort(),
    server.routes.map(nameOf).sort(),
  );
});

for (const [route, statuses, prepare] of table) {
  test(`${nameOf(route)} as nobody, a stranger, the customer, staff and an admin`, async () => {
    const expected = Object.fromEntries(
      ROLES.map((role, index) => [role, statuses[index]]),
    );
    const allowedRoles = ROLES.filter(role => expected[role] === OK);
    const refusedRoles = ROLES.filter(role => expected[role] !== OK);

    let sendAs = await prepareRequest(route, prepare, allowedRoles[0]);
    for (const role of refusedRoles) {
      assert.deepEqual([role, await sendAs(role)], [role, expected[role]]);
    }
    for (const [index, role] of allowedRoles.entries()) {
      // A write that succeeded may not be repeatable on the same project.
      if (index > 0 && route.method !== 'GET') {
        sendAs = await prepareRequest(route, prepare, role);
      }
      assert.deepEqual([role, await sendAs(role)], [role, route.status ?? 200]);
    }
  });
}
