import * as accounts from './codes/accounts';
import * as chat from './codes/chat';
import * as contracts from './codes/contracts';
import * as core from './codes/core';
import * as drawings from './codes/drawings';
import * as quotes from './codes/quotes';
import * as requests from './codes/requests';

/** Every error code, with the HTTP status that carries it. */
export const errorStatus = {
  ...accounts.errors,
  ...chat.errors,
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
  | chat.FieldCodes
  | contracts.FieldCodes
  | core.FieldCodes
  | drawings.FieldCodes
  | quotes.FieldCodes
  | requests.FieldCodes;

export type FieldErrors = Record<string, FieldCode>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

/** A request that the product turns down. Clients word it by its code. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fields?: FieldErrors;

  constructor(code: ErrorCode, fields?: FieldErrors) {
    const words =
      code === 'validation'
        ? 'some fields need correcting'
        : code.replace(/_/g, ' ');
    super(`${words.charAt(0).toUpperCase()}${words.slice(1)}.`);
    this.code = code;
    this.fields = fields;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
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
