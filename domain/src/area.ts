import { z } from 'zod';
import { readDecimal, typedNumber } from './fields';

const M2_PER_PYEONG = 400 / 121;

const toHundredths = (value: number) => Math.round(value * 100) / 100;

export const areaM2 = z.number().min(1).max(10_000).overwrite(toHundredths);

/** Square metres from `84`, `84㎡`, `84.97 m2` or `25.4평`. */
export function readArea(typed: string): number | null {
  const plain = typed.normalize('NFKC').trim().toLowerCase();
  const pyeong = /(평형?|py|pyeong)$/.exec(plain);
  const unit = pyeong ?? /(m\^?2|sqm|제곱미터|평방미터|헤베)$/.exec(plain);
  const value = readDecimal(plain.slice(0, unit?.index));
  return value === null
    ? null
    : toHundredths(pyeong ? value * M2_PER_PYEONG : value);
}

export const typedArea = typedNumber(readArea, 'area_invalid').pipe(areaM2);

export const toPyeong = (m2: number) =>
  Math.round((m2 / M2_PER_PYEONG) * 10) / 10;
