import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOlder, updateNeed } from '../src/appVersion';

test('versions compare as numbers, and an unreadable one is let in', () => {
  for (const [installed, minVersion, recommendedVersion, need] of [
    ['1.10.0', '1.9.1', '1.9.1', 'none'],
    ['1.0', '1.0.0', '1.0.0', 'none'],
    ['1.9.1', '1.10.0', '1.10.0', 'required'],
    ['1', '1.0.1', '2', 'required'],
    ['1.2.0', '1.2', '1.2.1', 'recommended'],
    ['1.2.0-beta.3', '1.2.0', '1.2.0', 'none'],
    ['1.02 (57)', '1.3', '1.3', 'required'],
    ['unknown', '9', '9', 'none'],
    ['', '9', '9', 'none'],
  ]) {
    assert.equal(
      updateNeed(installed, { minVersion, recommendedVersion }),
      need,
      installed,
    );
  }
});

test('the order of versions is that of their parts, with missing ones as 0', () => {
  const parts = fc.array(fc.nat(12), { minLength: 1, maxLength: 4 });
  const rank = (numbers: number[]) =>
    numbers.reduce((sum, part, place) => sum + part * 100 ** (3 - place), 0);
  fc.assert(
    fc.property(parts, parts, (one, other) => {
      assert.equal(
        isOlder(one.join('.'), other.join('.')),
        rank(one) < rank(other),
      );
    }),
    { seed: 11, numRuns: 1000 },
  );
});
