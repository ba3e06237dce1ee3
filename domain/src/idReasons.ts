import { z } from 'zod';

/** Why an identity card did not pass, each with the result that it leads to. */
export const resultOfReason = {
  no_card: 'error',
  unsupported_document: 'error',
  too_small: 'error',
  cut_off: 'error',
  edges_unclear: 'error',
  too_dark: 'error',
  blurred: 'error',
  glare: 'error',
  number_unreadable: 'error',
  name_unreadable: 'error',
  issue_date_unreadable: 'error',
  checker_busy: 'error',
  checker_failed: 'error',

  impossible_birth_date: 'fail',
  impossible_age: 'fail',
  impossible_issue_date: 'fail',
  issued_too_young: 'fail',

  name_mismatch: 'suspect',
  portrait_missing: 'suspect',
  specimen_mark: 'suspect',
  grey_copy: 'suspect',
  digit_patched: 'suspect',
  digit_off_line: 'suspect',
  picture_reused: 'suspect',
} as const;

export type IdReason = keyof typeof resultOfReason;

export const idReason = z.enum(Object.keys(resultOfReason) as IdReason[]);

/** A place on the kept image that a reason is about, in fractions of its width and height. */
export const idFlag = z.object({
  reason: idReason,
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type IdFlag = z.infer<typeof idFlag>;
