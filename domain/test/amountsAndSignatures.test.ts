import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { handwriting } from '../../dev/server/handwriting';
import { lineAmount, withTaxAdded, withTaxIncluded } from '../src/amounts';
import { MAX_WON } from '../src/money';
import { MAX_SIGNATURE_POINTS, signature } from '../src/signature';

test('a line is the nearest won to the exact product, a half going away from zero, and a reversal cancels it', () => {
  assert.equal(lineAmount(1.15, 12_350), 14_203);
  assert.equal(lineAmount(0.01, -1), 0);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.integer({ min: 0, max: MAX_WON }),
      (hundredths, price) => {
        const amount = lineAmount(hundredths / 100, price);
        const over = BigInt(amount) * 100n - BigInt(hundredths) * BigInt(price);
        assert.ok(over > -50n && over <= 50n);
        assert.equal(
          withTaxAdded(amount).total +
            withTaxAdded(lineAmount(hundredths / 100, -price)).total,
          0,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('included tax is found by subtraction, and undoes added tax', () => {
  assert.deepEqual(withTaxIncluded(60_000_000), {
    subtotal: 54_545_455,
    tax: 5_454_545,
    total: 60_000_000,
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_WON }), subtotal => {
      const added = withTaxAdded(subtotal);
      assert.deepEqual(withTaxIncluded(added.total), added);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a dot or a single short line is no signature, on a pad of any size', () => {
  const read = (strokes: string) =>
    strokes
      .split('|')
      .map(stroke =>
        stroke.split(' ').map(point => point.split(',').map(Number)),
      );
  const scribble = Array(40).fill('50,50 55,54').join(' ');
  const verdicts = [
    [read('50,50'), false],
    [read('20,20|150,100|300,200'), false],
    [read('50,50 60,52'), false],
    [read('50,50 120,62 200,70'), false],
    [read(scribble), false],
    [read('40,120 70,40 100,120 130,50'), true],
    [read('40,60 120,60|80,30 80,130'), true],
    [handwriting.strokes, true],
  ] as const;
  for (const scale of [0.1, 1, 8]) {
    for (const [strokes, isGood] of verdicts) {
      const drawn = {
        width: handwriting.width * scale,
        height: handwriting.height * scale,
        strokes: strokes.map(stroke =>
          stroke.map(([x, y]) => [x * scale, y * scale]),
        ),
      };
      assert.equal(signature.safeParse(drawn).success, isGood, String(strokes));
    }
  }
});

test('a signature holds only numbers, and only so many', () => {
  const endless = Array.from({ length: 10 * MAX_SIGNATURE_POINTS }, (_, at) => [
    at % 300,
    at % 7,
  ]);
  for (const strokes of [
    [endless],
    [[]],
    [[['1"/>', 2]]],
    [
      [
        [1e9, 0],
        [0, 1e9],
      ],
    ],
  ]) {
    assert.equal(
      signature.safeParse({ ...handwriting, strokes }).success,
      false,
    );
  }
});
