import type { IdReason } from '@meokjul/domain/idReasons';
import sharp from 'sharp';
import {
  unjudged,
  type IdSubmission,
  type IdVerdict,
} from '../../server/src/infrastructure/id-verifier/idVerifier';

type Result = IdVerdict['result'];

const size = { width: 856, height: 540 };

/** What every judged photo comes back as, so that a test can tell the kept copy from the upload. */
export const maskedCard = await sharp({
  create: { ...size, channels: 3, background: 'silver' },
})
  .jpeg()
  .toBuffer();

const reasonsFor: Record<Result, IdReason[]> = {
  pass: [],
  suspect: ['digit_patched'],
  fail: ['impossible_birth_date'],
  error: ['blurred'],
};

/** Gives the results that a test lists, in turn, and then passes. A promise holds its check open. */
export function scriptedVerifier() {
  let results: (Result | Promise<Result>)[] = [];
  const submissions: IdSubmission[] = [];
  return {
    submissions,
    script(...next: typeof results) {
      results = next;
    },
    async check(submission: IdSubmission): Promise<IdVerdict> {
      // In hexadecimal, since the real verifier may later compare a photo with it.
      const fingerprint = `face${submissions.push(submission)}`;
      const result = await (results.shift() ?? 'pass');
      const reasons = reasonsFor[result];
      const box = { left: 0.1, top: 0.4, width: 0.2, height: 0.1 };
      return result === 'error'
        ? unjudged(...reasons)
        : {
            result,
            score: result === 'pass' ? 0.9 : 0.2,
            reasons,
            masked: { jpeg: maskedCard, ...size },
            flags: reasons.map(reason => ({ reason, ...box })),
            fingerprint,
          };
    },
    async stop() {},
  };
}
