import * as accounts from './codes/accounts';
import * as contracts from './codes/contracts';
import * as core from './codes/core';
import * as drawings from './codes/drawings';
import * as quotes from './codes/quotes';
import * as requests from './codes/requests';

/** Every error code, with the HTTP status that carries it. */
export const errorStatus = {
  ...accounts.errors,
  ...contracts.errors,
  ...core.errors,
  ...drawings.errors,
  ...quotes.errors,
  ...requests.errors,
} as const;
export type ErrorCode = keyof typeof errorStatus;

/** What can be wrong with one field of a request. */
export type FieldCode =
  | accounts.FieldCodes
  | contracts.FieldCodes
  | core.FieldCodes
  | quotes.FieldCodes
  | requests.FieldCodes;

export type FieldErrors = Record<string, FieldCode>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  /** By field path, the very characters at fault. */
  details?: Record<string, string>;
}

/** A request that the product turns down. Clients word it by its code. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fields?: FieldErrors;
  readonly details: ErrorBody['details'];

  constructor(
    code: ErrorCode,
    fields?: FieldErrors,
    details?: ErrorBody['details'],
  ) {
    const words =
      code === 'validation'
        ? 'some fields need correcting'
        : code.replace(/_/g, ' ');
    const named = details ? `: ${Object.values(details).join(' ')}` : '';
    super(`${words.charAt(0).toUpperCase()}${words.slice(1)}${named}.`);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  get body(): ErrorBody {
    const { code, message, fields, details } = this;
    return { code, message, fields, details };
  }

  /** Each faulty field's path, with a message that `readFieldIssue` reads. */
  get issues() {
    return Object.entries(this.fields ?? {}).map(([path, code]) => {
      const detail = this.details?.[path];
      return [path, detail ? `${code}::${detail}` : code] as const;
    });
  }
}

export const invalidField = (path: string, code: FieldCode) =>
  new Refusal('validation', { [path]: code });

/** The record, or the 404 that hides whether it exists. */
export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) {
    throw new Refusal('not_found');
  }
  return record;
}
