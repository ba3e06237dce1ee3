import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typedArea } from '@meokjul/domain/area';
import { readPastedItems } from '@meokjul/domain/pastedItems';
import fc from 'fast-check';
import {
  PRINTED_DATE,
  RESIDENT_NUMBER,
} from '../../server/src/infrastructure/id-verifier/card/patterns';
import { impossibleDates } from '../../server/src/infrastructure/id-verifier/signals/dates';

const seeded = { seed: 20270107, numRuns: 2000 };
const createStringArbitrary = (tokens: string, maxLength: number) =>
  fc.string({
    unit: fc.constantFrom(...tokens.split('|')),
    maxLength,
    size: 'max',
  });

test('a random string gives no area, or the one number that it holds', () => {
  const tokens = '0|1|84|５|,000|.|,| |-|e|평|㎡|py|x|\0|\ud800';
  fc.assert(
    fc.property(createStringArbitrary(tokens, 5), typed => {
      const { data: area } = typedArea.safeParse(typed);
      if (area !== undefined) {
        const figure = Number(
          typed.replace(/,|평|㎡|py/g, '').normalize('NFKC'),
        );
        const m2 = /평|py/.test(typed) ? figure * 3.305785 : figure;
        assert(Math.abs(area - m2) < 0.01);
      }
    }),
    seeded,
  );
});

test('random cells give items with a label and whole won, and no row twice', () => {
  const tokens =
    '\t|\t|\t|\n|\n|\r|"| |철거|품명|수량|단가|금액|합계|할인|(단위: 만원)|서비스|원|만|0|2|1,500,000|.5|-|1e99|99999999999|\0|\ud800';
  fc.assert(
    fc.property(createStringArbitrary(tokens, 40), pasted => {
      const { items, leftOut } = readPastedItems(pasted);
      for (const { label, amount } of items) {
        assert(label.trim() && Number.isSafeInteger(amount) && amount >= 0);
      }
      assert(items.length + leftOut.length <= pasted.split(/\r|\n/).length);
    }),
    seeded,
  );
});

test("however a card's number and date are misread, only days that can be true pass", () => {
  const slip = fc.tuple(
    fc.nat(13),
    fc.nat(1),
    createStringArbitrary('0|1|2|3|9|-|.|O', 2),
  );
  const misread = (printed: string) =>
    fc
      .array(slip, { maxLength: 3 })
      .map(slips =>
        slips.reduce(
          (text, [at, lost, seen]) =>
            text.slice(0, at) + seen + text.slice(at + lost),
          printed,
        ),
      );
  const exists = (day: string) => new Date(day).toJSON()?.startsWith(day);
  const today = '2026-03-02';

  fc.assert(
    fc.property(
      misread('880229-1000000'),
      misread('2019.10.31.'),
      (numberLine, dateLine) => {
        const [, digits, rear] = RESIDENT_NUMBER.exec(numberLine) ?? [];
        const [, ...parts] = PRINTED_DATE.exec(dateLine) ?? [];
        fc.pre(Boolean(digits) && parts.length > 0);
        const day = parts.map(part => part.padStart(2, '0')).join('-');
        const findings = impossibleDates({
          kind: 'resident',
          birth: { digits, centuryDigit: rear ? Number(rear[0]) : undefined },
          issue: { day },
          today,
        });
        if (findings.length === 0) {
          assert(exists(day) && day <= today);
          assert(exists(digits.replace(/(..)(..)(..)/, '20$1-$2-$3')));
        }
      },
    ),
    { ...seeded, numRuns: 1000 },
  );
});
