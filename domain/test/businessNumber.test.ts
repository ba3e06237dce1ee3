import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDigitFits, readBusinessNumber } from '../src/businessNumber';

test('a business number is read however it is spaced', () => {
  for (const typed of [
    '1234567891',
    ' 123 45 67891 ',
    '123.45.67891',
    '123–45–67891',
    '１２３－４５－６７８９１',
  ]) {
    assert.equal(readBusinessNumber(typed), '123-45-67891');
  }
  for (const typed of ['', '123-45-6789', '110111-1234567', '123-45-6789l']) {
    assert.equal(readBusinessNumber(typed), null);
  }
});

test('the check digit accepts published numbers and notices a slip', () => {
  // Samsung Electronics, Naver and Kakao.
  for (const number of ['124-81-00998', '220-81-62517', '120-81-47521']) {
    assert.ok(checkDigitFits(number), number);
  }
  for (const number of ['124-81-00997', '220-81-65217', '120-31-47521']) {
    assert.ok(!checkDigitFits(number), number);
  }
});
