import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { email, readPhone, showAddress } from '../src/addresses';
import { readArea } from '../src/area';
import { text } from '../src/fields';
import { withCommas } from '../src/numbers';
import { seoulDay } from '../src/seoul';

const seeded = { seed: 1, numRuns: 300 };
const faultOf = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

test('every usual spelling of a mobile number is one number', () => {
  for (const typed of [
    '010-5550-1234',
    '010.5550.1234',
    '+82 10 5550 1234',
    '+82 010-5550-1234',
    '+82 (0)10 5550 1234',
    '０１０－５５５０－１２３４',
    '\u202d010‑5550‑1234\u202c',
  ]) {
    assert.equal(readPhone(typed), '+821055501234', typed);
  }
  for (const typed of [
    '02-555-0100',
    '010-555-1234',
    '+1 202 555 0100',
    '010-5550-1234x',
    '',
  ]) {
    assert.equal(readPhone(typed), null, typed);
  }
});

test('a number reads back from the way that it is shown', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+8210\d{8}$/),
      stored => readPhone(showAddress(stored)) === stored,
    ),
    seeded,
  );
});

test('e-mail ignores case and outer spaces, and is one address only', () => {
  assert.equal(email.parse('  Kim@Example.COM '), 'kim@example.com');
  assert.equal(
    faultOf(email, 'a@example.com\nBcc: b@example.com'),
    'email_invalid',
  );
});

test('area is read in square metres or pyeong', () => {
  assert.deepEqual(
    ['84', '84㎡', '84.97 m2', '25.4평', '1,200 m²', '84,97', '평', '8 4'].map(
      readArea,
    ),
    [84, 84, 84.97, 83.97, 1200, null, null, null],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 1_000_000 }),
      hundredths =>
        readArea(`${withCommas(hundredths / 100)}㎡`) === hundredths / 100,
    ),
    seeded,
  );
});

test('text is trimmed and composed before its characters are counted', () => {
  assert.equal(
    faultOf(text(100, 10), '금액이 달라요'.normalize('NFD')),
    'too_short:10',
  );
  assert.equal(faultOf(text(100, 10), ' '.repeat(10)), 'required');
  assert.equal(faultOf(text(100), '\u3164\u200b'), 'required');
  assert.equal(faultOf(text(100), 'a\0'), 'bad_characters');
  assert.equal(faultOf(text(100), 'a\ud800'), 'bad_characters');
  assert.equal(text(2).parse(' 🏠🔨 '), '🏠🔨');
});

test("the day is Seoul's, as the time zone database has it", () => {
  const reference = new Intl.DateTimeFormat('en-CA', {
    timeZone: 'Asia/Seoul',
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1e12, max: 4e12 }),
      moment => seoulDay(moment) === reference.format(moment),
    ),
    seeded,
  );
});
