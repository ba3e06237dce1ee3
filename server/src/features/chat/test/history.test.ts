import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chatRoutes } from '@meokjul/domain/chat';
import { sql } from 'drizzle-orm';
import { refused, serverForFile } from '../../../../../test/support';
import { readProject } from '../../projects/cards';
import { readHistory } from '../history';
import { countUnread } from '../unread';
import { fillRoom, openRoom, seqsOf, upTo } from './fixtures';

const server = await serverForFile();
const { db } = server.context;

test('50 messages with one timestamp each appear once, paged either way', async () => {
  const { staff, roomId, getHistory } = await openRoom(server);
  await fillRoom(server, roomId, staff.id, 50);
  async function pagesFrom(side: string, cursor?: string) {
    const { items, nextCursor } = await getHistory({ [side]: cursor });
    return [
      ...seqsOf(items),
      ...(nextCursor ? await pagesFrom(side, nextCursor) : []),
    ];
  }
  assert.deepEqual(await pagesFrom('before'), upTo(50).reverse());
  assert.deepEqual(await pagesFrom('after', '0'), upTo(50));
  assert.deepEqual(await pagesFrom('before', '0'), []);
  assert.deepEqual(await pagesFrom('after', '9'.repeat(15)), []);
  await refused(
    staff.request(chatRoutes.history, {
      params: { id: roomId },
      query: { before: '9', after: '1' },
    }),
    422,
    { after: 'invalid' },
  );
});

test('opening a room of 100,000 messages reads no more rows than one of 100', async () => {
  const sites = await Promise.all([server.site(), server.site()]);
  await fillRoom(server, sites[0].project.roomId, sites[0].staff.id, 100);
  await fillRoom(server, sites[1].project.roomId, sites[1].staff.id, 100_000);
  await db.execute(sql`analyze chat_messages`);

  const rowsToOpen = ({ customer, project }) =>
    db.transaction(async tx => {
      const rowsRead = async () =>
        (
          await tx.execute(sql`
            select (seq_tup_read + idx_tup_fetch)::int as count
            from pg_stat_xact_user_tables where relname = 'chat_messages'`)
        ).rows[0].count;
      const [context, before] = [
        { ...server.context, db: tx },
        await rowsRead(),
      ];
      assert.equal(
        (await readProject(context, customer, project.id)).unreadCount,
        100,
      );
      await countUnread(context, customer);
      await readHistory(context, customer, project.roomId, { limit: 50 });
      await readHistory(context, customer, project.roomId, {
        limit: 50,
        after: '10',
      });
      return (await rowsRead()) - before;
    });
  const [small, large] = [
    await rowsToOpen(sites[0]),
    await rowsToOpen(sites[1]),
  ];
  assert(small > 0 && large <= small, `${large} rows against ${small}`);
});
