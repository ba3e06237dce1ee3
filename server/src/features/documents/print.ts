import { amountInFormalWords } from '@meokjul/domain/money';
import { withCommas } from '@meokjul/domain/numbers';
import { dayParts, seoulDay, seoulTime } from '@meokjul/domain/seoul';

export const printWon = (won: number) => `${withCommas(won)}원`;

/** As on a cheque: with no gap where a word could be added. */
const printWonInWords = (won: number) =>
  `${won < 0 ? '감액 ' : ''}일금 ${amountInFormalWords(Math.abs(won)).replace(/ /g, '')}원정`;

/** In words, then in digits. */
export const printWonInFull = (won: number) =>
  `${printWonInWords(won)} (${printWon(won)})`;

export function printDay(day: string) {
  const { year, month, date } = dayParts(day);
  return `${year}년 ${month}월 ${date}일`;
}

/** Seoul's time, to the second. */
export const printMoment = (instant: string) =>
  `${seoulDay(instant)} ${seoulTime(instant)}${new Date(instant).toISOString().slice(16, 19)} KST`;
