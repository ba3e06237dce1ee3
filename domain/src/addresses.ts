import { z } from 'zod';
import type { FieldCode } from './errors';
import { fieldIssue } from './fields';

/** A typed number less its spaces and dashes, and the direction marks that a contact card wraps it in. */
export const withoutSeparators = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s.()\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e]/g, '');

/** A Korean mobile number in E.164, from any usual spelling; null for anything else. */
export function readPhone(typed: string): string | null {
  const digits = withoutSeparators(typed);
  const match = /^(?:(?:\+|00)?820?|0)(10\d{8}|1[16-9]\d{7,8})$/.exec(digits);
  return match ? `+82${match[1]}` : null;
}

function readEmail(typed: string): string | null {
  const plain = typed.normalize('NFKC').trim().toLowerCase();
  return plain.length <= 254 && z.regexes.email.test(plain) ? plain : null;
}

export const readAddress = (typed: string) =>
  readEmail(typed) ?? readPhone(typed);

/** Tells the two kinds of stored address apart. */
export const isEmail = (stored: string) => stored.includes('@');

/** A stored address as Koreans write it: 010-5550-1234. */
export const showAddress = (stored: string) =>
  stored.replace(/^\+82(\d{2})(\d{3,4})(\d{4})$/, '0$1-$2-$3');

/** A field that is stored in the one spelling that `read` gives. */
export const spelledField = (
  read: (typed: string) => string | null,
  fault: FieldCode,
) =>
  z
    .string()
    .trim()
    .min(1)
    .overwrite(typed => read(typed) ?? typed)
    .refine(value => read(value) !== null, fieldIssue(fault));

export const email = spelledField(readEmail, 'email_invalid');
export const phone = spelledField(readPhone, 'phone_invalid');
export const address = spelledField(readAddress, 'address_invalid');
