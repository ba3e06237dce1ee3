import { numberToHangul } from 'es-hangul';
import { z } from 'zod';
import { fieldIssue, typedNumber } from './fields';
import { parseMoney } from './moneyText';
import { withCommas } from './numbers';

/** 1,000억: far above any interior job, and thousands of them still add up exactly. */
export const MAX_WON = 100_000_000_000;

export const won = z.int().min(0).max(MAX_WON);
export const signedWon = z.int().min(-MAX_WON).max(MAX_WON);

/** 48,000,000 as 사천팔백만, and 120,000,000 as 일억 이천만. */
export const amountInWords = (amount: number) =>
  numberToHangul(amount, { spacing: true });

/** As on a contract, where no digit can be slipped in: 1,650,000 is 일백육십오만, not 백육십오만. */
export const amountInFormalWords = (amount: number) =>
  amountInWords(amount).replace(
    /([일이삼사오육칠팔구]?)([천백십])/g,
    (_, digit, place) => `${digit || '일'}${place}`,
  );

const SCALES = [
  '',
  ' thousand',
  ' million',
  ' billion',
  ' trillion',
  ' quadrillion',
];

/** 1,650,000 as "1 million 650 thousand". */
export function amountInEnglish(amount: number) {
  const groups = withCommas(Math.abs(amount)).split(',').map(Number);
  const words = groups.flatMap((group, place) =>
    group ? `${group}${SCALES[groups.length - 1 - place]}` : [],
  );
  return `${amount < 0 ? 'minus ' : ''}${words.join(' ') || 'zero'}`;
}

/** Whole won from `30,000,000`, `₩30000000`, `3천만 원`, `1.2억` or `-5만`, read to the letter. */
export const readMoney = (typed: string) => parseMoney(typed)?.amount ?? null;

const MAN = 10_000;
const SMALLEST_LUMP_SUM = 100_000;

/**
 * What was meant if 만 was left unsaid, as it is in speech, or null where there is no doubt.
 * `1억 2천` is always in doubt. `3000` is only as the price of a whole job.
 */
export function amountIfManMeant(typed: string, lumpSum = false) {
  const money = parseMoney(typed);
  if (!money?.openEnd) {
    return null;
  }
  const { amount, openEnd } = money;
  const inDoubt =
    amount === openEnd
      ? lumpSum && Math.abs(openEnd) < SMALLEST_LUMP_SUM
      : Math.abs(openEnd) < MAN;
  return inDoubt ? amount + openEnd * (MAN - 1) : null;
}

const typedAmount = (lumpSum: boolean) =>
  z
    .string()
    .refine(
      typed => amountIfManMeant(typed, lumpSum) === null,
      fieldIssue('money_unit_unclear'),
    )
    .pipe(typedNumber(readMoney, 'money_invalid'));

export const typedMoney = typedAmount(false).pipe(won);
export const typedSignedMoney = typedAmount(false).pipe(signedWon);

/** The price of a whole job, such as a budget. */
export const typedLumpSum = typedAmount(true).pipe(won);
