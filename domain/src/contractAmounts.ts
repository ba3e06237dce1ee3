import { sumOfAmounts, withTaxAdded, withTaxIncluded } from './amounts';
import {
  hundredthsOf,
  type Contract,
  type InstalmentFields,
} from './contracts';

export const totalsOf = (items: { amount: number }[], vat: Contract['vat']) =>
  (vat === 'added' ? withTaxAdded : withTaxIncluded)(sumOfAmounts(items));

/** Each share is rounded down to the won, and the last takes what is left. */
export function instalmentsOf(total: number, shares: InstalmentFields[]) {
  let left = total;
  return shares.map(({ label, percent }, place) => {
    const amount =
      place === shares.length - 1
        ? left
        : Number(
            (BigInt(total) * BigInt(hundredthsOf(percent))) / BigInt(10_000),
          );
    left -= amount;
    return { label, percent, amount };
  });
}
