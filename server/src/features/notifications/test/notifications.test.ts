import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { notificationRoutes } from '@meokjul/domain/notifications';
import { MINUTE } from '@meokjul/domain/seoul';
import { eq } from 'drizzle-orm';
import { newPhone, serverForFile } from '../../../../../test/support';
import { transact } from '../../../infrastructure/database/transact';
import { users } from '../../accounts/tables';
import { contractAt } from '../../contracts/test/fixtures';
import {
  decide,
  issueQuote,
  rejection,
} from '../../extra-quotes/test/fixtures';
import { postLog } from '../../work-logs/test/fixtures';
import { notify, readNotificationsOf } from '../notify';

const server = await serverForFile();

const setSeoulTime = (time: string, day = '2030-03-04') =>
  server.clock.set(`${day}T${time}+09:00`);
beforeEach(() => setSeoulTime('10:00'));

/** A site whose customer takes reminders, as everybody does until they turn them off. */
async function remindedSite(facts = {}) {
  const customer = await server.person('customer', facts);
  return { ...(await server.site({ customerIds: [customer.id] })), customer };
}

const tell = (person, news) =>
  transact(server.context, tx => notify(tx, [person.id], news));

const write = (
  { customer, project },
  excerpt = '박소장: 현관 비밀번호는 1234',
) =>
  tell(customer, {
    event: 'chat_message',
    targetId: project.roomId,
    projectId: project.id,
    excerpt,
  });

const answerRequest = person =>
  tell(person, { event: 'request_answered', targetId: randomUUID() });

/** Every letter that a person has had, once three servers have run the job at the same moment. */
async function lettersTo({ email, phone }) {
  await Promise.all([1, 2, 3].map(() => server.runJob('send-reminders')));
  await server.jobsDone();
  return server.sentMessages.filter(({ to }) => [email, phone].includes(to));
}

const listOf = person => person.call(notificationRoutes.list);

test('one or all notifications are marked as read, for their own user alone', async () => {
  const [site, other] = await Promise.all([server.site(), server.site()]);
  await Promise.all([site, site, site, other].map(each => postLog(each)));
  const { items } = await listOf(site.customer);
  await site.customer.call(notificationRoutes.markRead, { params: items[1] });
  assert.deepEqual(
    (await listOf(site.customer)).items.map(({ read }) => read),
    [false, true, false],
  );
  await site.customer.call(notificationRoutes.markAllRead);
  assert.equal((await listOf(site.customer)).unreadCount, 0);
  assert.equal((await listOf(other.customer)).unreadCount, 1);
});

test('a room keeps one line in the list, at the place of its latest message', async () => {
  const site = await server.site();
  const lines = async () =>
    (await listOf(site.customer)).items.map(({ excerpt, read }) => [
      excerpt,
      read,
    ]);
  await write(site, '첫째');
  await postLog(site, { summary: '일지' });
  await write(site, '둘째');
  assert.deepEqual(await lines(), [
    ['둘째', false],
    ['일지', false],
  ]);
  await site.customer.call(notificationRoutes.markAllRead);
  await write(site, '셋째');
  assert.deepEqual(await lines(), [
    ['셋째', false],
    ['일지', true],
  ]);
});

test('chat is mailed once, 30 minutes after its first unread message, without its text', async () => {
  const site = await remindedSite();
  await write(site);
  server.clock.advance(28 * MINUTE);
  await write(site);
  assert.deepEqual(await lettersTo(site.customer), []);

  server.clock.advance(2 * MINUTE);
  const [letter] = await lettersTo(site.customer);
  assert.equal(
    letter.subject,
    '[먹줄] 망원동 아파트: 읽지 않은 채팅 메시지가 있습니다',
  );
  assert.doesNotMatch(letter.text, /1234/);

  await write(site);
  server.clock.advance(60 * MINUTE);
  assert.equal((await lettersTo(site.customer)).length, 1);
});

test('nothing is sent for a room that was read, for a log, or to who turned reminders off or is disabled', async () => {
  const sites = await Promise.all(
    [{}, { reminders: false }, {}].map(remindedSite),
  );
  const [reader, , disabled] = sites;
  await Promise.all([postLog(reader), ...sites.map(site => write(site))]);
  await transact(server.context, tx =>
    readNotificationsOf(tx, [reader.customer.id], reader.project.roomId),
  );
  await server.context.db
    .update(users)
    .set({ disabledAt: server.clock.now().toISOString() })
    .where(eq(users.id, disabled.customer.id));
  server.clock.advance(31 * MINUTE);
  for (const { customer } of sites) {
    assert.deepEqual(await lettersTo(customer), []);
  }
});

test('somebody with no e-mail gets an SMS at once, in their own language', async () => {
  const phone = newPhone();
  await answerRequest(
    await server.person('customer', {
      email: undefined,
      phone,
      language: 'en',
    }),
  );
  assert.equal(
    (await server.takeMessageTo(phone)).text,
    '[Meokjul] Your quote request was answered.',
  );
});

test('what falls due from 21:00 in Seoul goes out as one letter at 08:00', async () => {
  setSeoulTime('20:30');
  const site = await remindedSite();
  await write(site);
  setSeoulTime('21:00');
  await answerRequest(site.customer);
  assert.deepEqual(await lettersTo(site.customer), []);
  setSeoulTime('07:58', '2030-03-05');
  assert.deepEqual(await lettersTo(site.customer), []);

  setSeoulTime('08:00', '2030-03-05');
  const letters = await lettersTo(site.customer);
  assert.deepEqual(
    letters.map(({ subject }) => subject),
    ['[먹줄] 확인할 소식이 2건 있습니다'],
  );
  assert.match(letters[0].text, /채팅 메시지.*견적 문의.*마이페이지/s);
});

test('in the morning, only a contract that can still be signed and a quote still undecided are mailed', async () => {
  setSeoulTime('23:00');
  const [idle, quick] = await Promise.all([remindedSite(), remindedSite()]);
  await contractAt(server, idle, 'consented');
  await issueQuote(idle);
  await idle.customer.call(notificationRoutes.markAllRead);
  await contractAt(server, quick, 'rewrite_requested');
  await decide(quick.customer, await issueQuote(quick), rejection);

  setSeoulTime('08:00', '2030-03-05');
  const [letter, ...others] = await lettersTo(idle.customer);
  assert.match(letter.text, /서명할 계약서.*추가 견적/s);
  assert.deepEqual([others, await lettersTo(quick.customer)], [[], []]);
});
