import type { IdFlag, IdReason } from '@meokjul/domain/idReasons';

export interface IdSubmission {
  /** A JPEG, PNG or WebP, as uploaded. */
  image: Uint8Array;
  signerName: string;
  /** The day in Seoul, as YYYY-MM-DD. */
  today: string;
  /** The fingerprints of the pictures that other accounts have submitted. */
  othersFingerprints: string[];
}

/** The photo could not be judged. Nothing of it may be kept. */
export interface Unjudged {
  result: 'error';
  score: 0;
  reasons: IdReason[];
}

export interface Judged {
  result: 'pass' | 'suspect' | 'fail';
  /** Ranks from 0, the worst, to 1. It is not a probability. */
  score: number;
  reasons: IdReason[];
  /** The only copy that may be kept: the card, upright, with its numbers blacked out. */
  masked: { jpeg: Uint8Array; width: number; height: number };
  flags: IdFlag[];
  /** Recognises this picture when it comes again. Nothing can be read from it. */
  fingerprint: string;
}

export type IdVerdict = Unjudged | Judged;

/** Screens a photo of an identity card. */
export interface IdVerifier {
  /** Never rejects: a crash, a time-out and a full queue are each an `error`. */
  check(submission: IdSubmission): Promise<IdVerdict>;
  stop(): Promise<void>;
}

export const unjudged = (...reasons: IdReason[]): Unjudged => ({
  result: 'error',
  score: 0,
  reasons,
});
