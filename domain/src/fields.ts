import { z } from 'zod';
import type { FieldCode, FieldErrors } from './errors';

/** A schema's message is a field code, then the limit that was passed: `too_long:80`. */
export const fieldIssue = (code: FieldCode, limit?: number | bigint) =>
  limit === undefined ? code : `${code}:${limit}`;

export function readFieldIssue(message: string) {
  const [code, limit, detail] = message.split(':');
  return {
    code: code as FieldCode,
    limit: limit ? Number(limit) : undefined,
    detail,
  };
}

z.config({
  customError: issue => {
    if (
      issue.input === undefined ||
      issue.input === null ||
      issue.input === ''
    ) {
      return fieldIssue('required');
    }
    switch (issue.code) {
      case 'too_big':
        return fieldIssue(
          issue.origin === 'string'
            ? 'too_long'
            : issue.origin === 'array'
              ? 'too_many'
              : 'too_big',
          issue.maximum,
        );
      case 'too_small':
        return issue.origin === 'array'
          ? fieldIssue('required')
          : fieldIssue(
              issue.origin === 'string' ? 'too_short' : 'too_small',
              issue.minimum,
            );
      case 'invalid_type':
        return fieldIssue(issue.expected === 'int' ? 'not_whole' : 'invalid');
      default:
        return fieldIssue('invalid');
    }
  },
});

const MAX_REPORTED_ISSUES = 100;

/** The first fault of each field, by its dotted path. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.')] ??= readFieldIssue(issue.message).code;
  }
  return fields;
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A string taken exactly as it came. */
export const plainText = z
  .string()
  .refine(value => !UNSTORABLE.test(value), fieldIssue('bad_characters'));

export const tidy = (value: string) =>
  value.normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const characterCount = (value: string) => Array.from(value).length;

// Zero-width marks and the Hangul filler draw nothing, yet survive trim().
const VISIBLE = /[^\s\u200b-\u200f\u2060\u3164]/;

/** What a person wrote: trimmed, in NFC, and measured in characters. */
export const text = (max: number, min = 1) =>
  plainText
    .overwrite(tidy)
    .superRefine((value, context) => {
      const length = characterCount(value);
      if (min > 0 && !VISIBLE.test(value)) {
        context.addIssue(fieldIssue('required'));
      } else if (length < min) {
        context.addIssue(fieldIssue('too_short', min));
      } else if (length > max) {
        context.addIssue(fieldIssue('too_long', max));
      }
    })
    .meta({ minLength: min, maxLength: max });

/** Text that may be left out. Blank becomes null. */
export const optionalText = (max: number) =>
  text(max, 0)
    .transform(value => value || null)
    .nullish();

export const id = z.guid().toLowerCase();

/** Ids in the order given, each once. */
export const ids = (max: number) =>
  z
    .array(id)
    .max(max)
    .overwrite(list => [...new Set(list)]);

/** A calendar day, YYYY-MM-DD. */
export const day = z.iso
  .date({
    error: issue => (issue.input ? fieldIssue('date_invalid') : undefined),
  })
  .refine(
    value => value >= '1990' && value < '2200',
    fieldIssue('date_invalid'),
  );

export const instant = z.iso.datetime();

/** A form's text box that holds a number. `read` gives null for what it cannot read. */
export const typedNumber = (
  read: (typed: string) => number | null,
  fault: FieldCode,
) =>
  z.string().transform((typed, context) => {
    const value = typed.trim() ? read(typed) : null;
    if (value === null) {
      context.addIssue(fieldIssue(typed.trim() ? fault : 'required'));
      return z.NEVER;
    }
    return value;
  });

/** Digits with optional thousands commas and decimals, full-width ones too. */
export function readDecimal(typed: string): number | null {
  const plain = typed.normalize('NFKC').trim();
  return /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(plain)
    ? Number(plain.replace(/,/g, ''))
    : null;
}
