import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { planTestCard, type CardOrder } from '../../../../../dev/id-cards';
import { exposureOf } from '../../../../../dev/id-cards/exposure';
import { photo } from '../../../../../test/support/photos';
import { createLog } from '../../log';
import { createThreads } from '../../threads/threads';
import { createIdVerifier, everySignal } from '..';
import { unjudged } from '../idVerifier';

const log = createLog('silent');
const submission = {
  image: photo,
  signerName: '홍길동',
  today: '2026-03-02',
  othersFingerprints: [],
};

// The second half mostly waits for a time limit, so the two run side by side.
describe('the verifier', { concurrency: true }, () => {
  describe('with the release’s signals', { concurrency: 1 }, () => {
    const verifier = createIdVerifier(
      log,
      everySignal,
      createThreads({ count: 1 }),
    );
    after(verifier.stop);

    async function check(order: CardOrder) {
      const card = planTestCard(order);
      const image = await card.draw();
      const verdict = await verifier.check({
        ...submission,
        image,
        signerName: card.signerName,
      });
      if (verdict.result !== 'error') {
        const { secret, showing } = await exposureOf(card, image, verdict);
        assert.ok(secret > 5000, 'the rear digits’ place is in the kept copy');
        assert.equal(showing, 0);
      }
      return verdict;
    }

    test('finds nothing wrong with a sideways card but its 견본 mark, and masks under the cover', async () => {
      const { result, reasons } = await check({
        seed: 11,
        face: { kind: 'resident', covered: 7 },
        shot: { quarterTurns: 1 },
      });
      assert.deepEqual([result, reasons], ['suspect', ['specimen_mark']]);
    });

    test('fails an upside-down licence born on 30 February, flags its patch, and masks both numbers', async () => {
      const { result, reasons, flags, score } = await check({
        seed: 5,
        fault: 'white_patch',
        holder: { born: '1988-02-30' },
        face: { kind: 'licence', covered: 0 },
        shot: { quarterTurns: 2 },
      });
      assert.deepEqual(
        [result, reasons],
        ['fail', ['impossible_birth_date', 'specimen_mark', 'digit_patched']],
      );
      assert.ok(score < 0.1);
      const [birth, patch] = [flags[0], flags.at(-1)];
      const middle = patch.left + patch.width / 2;
      assert.ok(middle > birth.left && middle < birth.left + birth.width);
    });

    test('keeps nothing of a photo where a reflection hides the number', async () => {
      assert.deepEqual(
        await check({
          seed: 10,
          face: { kind: 'resident', covered: 0 },
          shot: { glare: [14, 23] },
        }),
        unjudged('glare'),
      );
    });
  });

  test('refuses a seventh check in hand, and works again after a crash and after a time-out', async t => {
    const threads = createThreads({ count: 1, timeLimitMs: 10_000 });
    const verifier = createIdVerifier(log, [], {
      ...threads,
      run: (_, input) =>
        threads.run(new URL('./unreliableScreen.ts', import.meta.url), input),
    });
    t.after(verifier.stop);
    const check = (signerName: string) =>
      verifier.check({ ...submission, signerName });
    const [read, failed, busy] = [
      unjudged('no_card'),
      unjudged('checker_failed'),
      unjudged('checker_busy'),
    ];

    assert.deepEqual(
      await Promise.all(['crash', 'b', 'c', 'd', 'e', 'f', 'g'].map(check)),
      [failed, read, read, read, read, read, busy],
    );
    assert.deepEqual(await check('hang'), failed);
    assert.deepEqual(await check('h'), read);
  });
});
