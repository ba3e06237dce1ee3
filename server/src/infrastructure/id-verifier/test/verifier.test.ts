import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { planTestCard } from '../../../../../dev/id-cards';
import { exposureOf } from '../../../../../dev/id-cards/exposure';
import { diceOf } from '../../../../../dev/id-cards/dice';
import { drawFace } from '../../../../../dev/id-cards/face';
import { paint, rect, setLetters } from '../../../../../dev/id-cards/svg';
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

/** A card on a sheet of its own proportions, just under a line with somebody's resident number. */
function cardOnForm() {
  const { face, signerName } = planTestCard({
    seed: 10,
    face: { kind: 'resident' },
  });
  const desk = { x: 0, y: 0, width: 128, height: 96 };
  const line = setLetters('계약자 홍길동 주민등록번호 700101-1234567', 20, 23, {
    font: face.font,
    size: 4.4,
    fill: 'black',
  });
  const shapes = [
    rect(desk, '#332a22'),
    rect({ x: 12, y: 15, width: 104, height: 66 }, '#eeeadf'),
    ...line.map(letter => letter.svg),
    `<g transform="translate(20 25.5)">${drawFace(face, diceOf(1)).svg}</g>`,
  ];
  return {
    signerName,
    secrets: line.slice(-7),
    onCard: (x: number, y: number) => ({
      x: x * desk.width,
      y: y * desk.height,
    }),
    async draw() {
      const { data, ...size } = await paint(shapes.join(''), desk, 12);
      return sharp(data, { raw: { ...size, channels: 4 } })
        .jpeg()
        .toBuffer();
    },
  };
}

// The second half mostly waits for a time limit, so the two run side by side.
describe('the verifier', { concurrency: true }, () => {
  describe('with the release’s signals', { concurrency: 1 }, () => {
    const verifier = createIdVerifier(
      log,
      everySignal,
      createThreads({ count: 1 }),
    );
    after(verifier.stop);

    const check = order => checkPhotoOf(planTestCard(order));
    async function checkPhotoOf(card) {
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

    test('hides the number on a form whose outline is taken for the card’s', async () => {
      const { result } = await checkPhotoOf(cardOnForm());
      assert.notEqual(result, 'error');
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
