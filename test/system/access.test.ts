import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support';
import { OK } from '../support/access';
import { nameOf, table } from '../support/accessTable';

const server = await serverForFile();
const admin = await server.person('admin');

test('the table holds every route that the server serves', () => {
  assert.deepEqual(
    table.map(([route]) => nameOf(route)).sort(),
    server.routes.map(nameOf).sort(),
  );
});

for (const [route, expected, prepare] of table) {
  test(`${nameOf(route)} as nobody, a stranger, the customer, staff and an admin`, async () => {
    const statuses = [];
    for (const place of expected.keys()) {
      const [site, stranger] = await Promise.all([
        server.site(),
        server.person(),
      ]);
      const caller =
        [stranger, stranger, site.customer, site.staff][place] ??
        (await server.person('admin'));
      const args = await prepare?.({
        ...site,
        server,
        admin,
        stranger,
        caller,
      });
      statuses.push(
        (await (place === 0 ? server.nobody : caller).request(route, args))
          .status,
      );
    }
    assert.deepEqual(
      statuses,
      expected.map(status => (status === OK ? (route.status ?? 200) : status)),
    );
  });
}
