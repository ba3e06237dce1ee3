import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inboxRoutes as routes } from '@meokjul/domain/inbox';
import { invitationRoutes } from '@meokjul/domain/invitations';
import { requestRoutes } from '@meokjul/domain/quoteRequests';
import { DAY } from '@meokjul/domain/seoul';
import { newEmail, refused, serverForFile } from '../../../../../test/support';
import {
  contractAt,
  deciding,
  DECLINE,
  REASON,
  reviewing,
} from '../../contracts/test/fixtures';
import { quoteRequests } from '../../quote-requests/tables';
import { sendRequest } from '../../quote-requests/test/fixtures';
import { contractInReview } from './fixtures';

const server = await serverForFile();
const admin = await server.person('admin');

const NONE = { request: 0, invitation: 0, rewrite: 0, id_review: 0 };
const counts = () => admin.call(routes.counts);
const list = (query = {}) => admin.call(routes.list, { query });

test('each kind of matter is listed and counted until it is settled', async () => {
  const [site, other, invitee] = await Promise.all([
    server.site(),
    server.site(),
    server.person(),
  ]);
  const request = await sendRequest(site.customer);
  const invitation = await admin.call(invitationRoutes.invite, {
    params: site.params,
    body: { address: invitee.email },
  });
  const disputed = await contractAt(server, site, 'rewrite_requested');
  const unverified = await contractInReview(server, other);

  assert.deepEqual(await counts(), {
    request: 1,
    invitation: 1,
    rewrite: 1,
    id_review: 1,
  });
  const { items } = await list();
  assert.deepEqual(
    items.map(
      item =>
        item.request ?? [item.kind, item.projectId, item.targetId, item.detail],
    ),
    [
      ['id_review', other.project.id, unverified.id, null],
      ['rewrite', site.project.id, disputed.id, REASON],
      ['invitation', site.project.id, invitation.id, invitee.email],
      request,
    ],
  );
  assert.deepEqual((await list({ kind: 'rewrite' })).items, [items[1]]);

  const answer = status =>
    admin.call(requestRoutes.answer, { params: request, body: { status } });
  await admin.call(...reviewing(unverified, 'pass'));
  await admin.call(...deciding(items[1], DECLINE));
  await admin.call(invitationRoutes.confirm, {
    params: invitation,
    body: { userId: invitee.id },
  });
  await answer('reviewing');
  assert.deepEqual(await counts(), { ...NONE, request: 1 });
  await answer('quoted');
  assert.deepEqual(await list(), { items: [], nextCursor: null });
});

test('an invitation waits on the firm from sign-up until it lapses', async () => {
  const { params } = await server.site();
  const email = newEmail();
  await admin.call(invitationRoutes.invite, {
    params,
    body: { address: email },
  });
  assert.equal((await counts()).invitation, 0);
  await server.person('customer', { email });
  assert.equal((await counts()).invitation, 1);
  server.clock.advance(31 * DAY);
  assert.equal((await counts()).invitation, 0);
});

test('matters of one instant each appear once across pages', async () => {
  const prospect = await server.person();
  const sent = await Promise.all(
    Array.from({ length: 7 }, () => sendRequest(prospect)),
  );
  await server.context.db
    .update(quoteRequests)
    .set({ createdAt: sent[0].createdAt });
  const seen = [];
  let before;
  do {
    const page = await list({ kind: 'request', limit: 3, before });
    seen.push(...page.items);
    before = page.nextCursor;
  } while (before);

  const idsOf = rows => rows.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(seen), idsOf(sent));
  await refused(admin.request(routes.list, { query: { before: '12' } }), 422, {
    before: 'invalid',
  });
});
