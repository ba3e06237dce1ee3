import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThreads } from '../../server/src/infrastructure/threads/threads';

const task = (source: string) =>
  new URL(`data:text/javascript,export default ${source}`);

test('a task that waits behind one whose thread dies still runs', async t => {
  const threads = createThreads({ count: 1, timeLimitMs: 30_000 });
  t.after(threads.stop);
  const [crash, next] = await Promise.allSettled([
    threads.run(task('() => process.exit(1)'), null),
    threads.run(task('n => n * 2'), 21),
  ]);
  assert.deepEqual([crash.status, next.value], ['rejected', 42]);
});
