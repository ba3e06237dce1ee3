export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

/** value × times ÷ over, exactly, rounded to a whole number with halves away from zero. */
function scaled(value: number, times: number, over: number) {
  const doubled = BigInt(Math.abs(value)) * BigInt(2 * times);
  const size = Number((doubled + BigInt(over)) / BigInt(2 * over));
  return value < 0 && size > 0 ? -size : size;
}

/** A quantity has at most two decimals, and a price may be negative. */
export const lineAmount = (qty: number, unitPrice: number) =>
  scaled(unitPrice, Math.round(qty * 100), 100);

export const sumOfAmounts = (rows: { amount: number }[]) =>
  rows.reduce((sum, { amount }) => sum + amount, 0);

/** VAT of 10%, rounded once, on the subtotal. */
export function withTaxAdded(subtotal: number): Totals {
  const tax = scaled(subtotal, 1, 10);
  return { subtotal, tax, total: subtotal + tax };
}

/** Splits a total that already holds its VAT. The tax is what is left, so the two always add up. */
export function withTaxIncluded(total: number): Totals {
  const subtotal = scaled(total, 10, 11);
  return { subtotal, tax: total - subtotal, total };
}
