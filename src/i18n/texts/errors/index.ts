import type { ErrorCode, FieldCode } from '@meokjul/domain/errors';
import type { Pair } from '../../pairs';
import * as accounts from './accounts';
import * as contracts from './contracts';
import * as core from './core';
import * as drawings from './drawings';
import * as quotes from './quotes';
import * as requests from './requests';

export const errors = {
  ...accounts.errors,
  ...contracts.errors,
  ...core.errors,
  ...drawings.errors,
  ...quotes.errors,
  ...requests.errors,
} satisfies Record<ErrorCode, Pair>;

export const fields = {
  ...accounts.fields,
  ...contracts.fields,
  ...core.fields,
  ...quotes.fields,
  ...requests.fields,
} satisfies Record<FieldCode, Pair>;
