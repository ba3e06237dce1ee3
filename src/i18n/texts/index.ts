import type { ErrorCode, FieldCode } from '@meokjul/domain/errors';
import type { Pair } from '../pairs';
import { account } from './account';
import { common, format, limits, tabs } from './common';
import * as core from './coreErrors';
import { logs } from './logs';
import { media } from './media';
import { notifications } from './notifications';
import { projects } from './projects';

export const texts = {
  account,
  common,
  format,
  limits,
  logs,
  media,
  notifications,
  projects,
  tabs,
  errors: { ...core.errors } satisfies Record<ErrorCode, Pair>,
  fields: { ...core.fields } satisfies Record<FieldCode, Pair>,
};
