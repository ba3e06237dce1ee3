import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberToHangulMixed } from 'es-hangul';
import fc from 'fast-check';
import {
  amountIfManMeant,
  amountInFormalWords,
  amountInWords,
  MAX_WON,
  readMoney,
  typedLumpSum,
  typedMoney,
  typedSignedMoney,
} from '../src/money';

const seeded = { seed: 1, numRuns: 500 };
const outcome = (schema, typed) => {
  const { data, error } = schema.safeParse(typed);
  return error?.issues[0].message ?? data;
};

test('money is read as Koreans type it', () => {
  const spellings = [
    [30_000_000, '30,000,000', '₩30000000', '3,000만원', '3000만', '3천만 원'],
    [
      30_000_000,
      '삼천만',
      '일금 삼천만 원정',
      '￦３０，０００，０００',
      '\\30,000,000',
    ],
    [30_000_000, 'KRW 30,000,000.00', '3천만'.normalize('NFD')],
    [48_000_000, '4천8백만', '4천800만', '4.8천만'],
    [120_000_000, '1.2억', '1억 2천만', '1억 2,000만 원', '1억 20,000,000'],
    [15_000, '만오천', '1.5만', '1만 5천'],
    [
      -50_000,
      '-5만',
      '−₩50,000',
      '₩-50,000',
      '△50,000',
      '(50,000)',
      '마이너스 5만 원',
    ],
    [0, '0', '-0', '영 원'],
  ];
  for (const [amount, ...ways] of spellings) {
    for (const typed of ways) {
      assert.equal(readMoney(typed), amount, typed);
    }
  }
});

test('what could be misread is not read at all', () => {
  for (const typed of [
    ...['', '원', '-', '--5', '-₩-5', '1e6', '0x10', '협의', '3천만 정도'],
    ...['3,00', '0,500', '30.000', '30.000.000', '3 000', '12.5', '1.23456만'],
    ...['3~4천만', '3-4천만', '3,4천만', '이삼천만', '2천5', '1억5'],
    ...['1만 2억', '1억 2억', '1억 20000만', '1.2억 3천만', '9'.repeat(17)],
  ]) {
    assert.equal(readMoney(typed), null, typed);
  }
});

test('a form asks whether 만 was left unsaid', () => {
  assert.deepEqual(
    ['3000', '3천', '15,000', '1억 2천', '-1억 500'].map(typed =>
      amountIfManMeant(typed, true),
    ),
    [30_000_000, 30_000_000, 150_000_000, 120_000_000, -105_000_000],
  );
  assert.equal(outcome(typedLumpSum, '3000'), 'money_unit_unclear');
  assert.equal(outcome(typedLumpSum, '1억 2천'), 'money_unit_unclear');
  assert.equal(outcome(typedLumpSum, '3,000원'), 3000);
  assert.equal(outcome(typedLumpSum, '500000'), 500_000);
  assert.equal(outcome(typedLumpSum, '0'), 0);
  assert.equal(outcome(typedMoney, '3000'), 3000);
  assert.equal(outcome(typedMoney, '1억 2천'), 'money_unit_unclear');
});

test('a form keeps amounts within bounds', () => {
  assert.equal(outcome(typedMoney, ' '), 'required');
  assert.equal(outcome(typedMoney, '많이'), 'money_invalid');
  assert.equal(outcome(typedMoney, '-5만'), 'too_small:0');
  assert.equal(outcome(typedSignedMoney, '-5만'), -50_000);
  assert.equal(outcome(typedMoney, '1조'), `too_big:${MAX_WON}`);
});

test('amounts are put in words', () => {
  assert.equal(amountInWords(100_000_000), '일억');
  assert.equal(amountInWords(48_000_000), '사천팔백만');
  assert.equal(amountInFormalWords(48_000_000), '사천팔백만');
  assert.equal(amountInFormalWords(111_101_000), '일억 일천일백일십만 일천');
});

test('any amount reads back from each way of writing it', () => {
  const amounts = fc
    .tuple(fc.integer({ min: -MAX_WON, max: MAX_WON }), fc.nat(9))
    .map(([amount, zeros]) => amount - (amount % 10 ** zeros));
  fc.assert(
    fc.property(amounts, amount => {
      for (const typed of [
        `${amount.toLocaleString('ko-KR')}원`,
        amount.toLocaleString('ko-KR', { style: 'currency', currency: 'KRW' }),
        `${amountInWords(amount)} 원`,
        `${amountInFormalWords(amount)} 원정`,
        `${numberToHangulMixed(amount, { spacing: true })}원`,
        `${(amount / 1e4).toFixed(4)}만`,
        `${(amount / 1e8).toFixed(8)}억`,
      ]) {
        assert.equal(outcome(typedSignedMoney, typed), amount, typed);
      }
    }),
    seeded,
  );
});

test('a random string of money signs gives whole won or nothing', () => {
  const unit = fc.constantFrom(...'01259,. -()₩원조억만천백십일오');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), typed => {
      const amount = readMoney(typed);
      return amount === null || Number.isSafeInteger(amount);
    }),
    { ...seeded, numRuns: 5000 },
  );
});
