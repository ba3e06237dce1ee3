import { withoutSeparators } from './addresses';

/** A business registration number as 123-45-67890, however its ten digits were spaced; null for anything else. */
export function readBusinessNumber(typed: string): string | null {
  const parts = /^(\d{3})(\d{2})(\d{5})$/.exec(withoutSeparators(typed));
  return parts && parts.slice(1).join('-');
}

const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

/** Whether the last digit fits the nine before it, as it does in every number that the tax office issues. */
export function checkDigitFits(businessNumber: string) {
  const digits = businessNumber.replace(/-/g, '');
  const sum = WEIGHTS.reduce(
    (total, weight, place) => total + weight * Number(digits[place]),
    Math.floor(Number(digits[8]) / 2),
  );
  return sum % 10 === 0;
}
