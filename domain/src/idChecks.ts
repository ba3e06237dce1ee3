import { z } from 'zod';
import { contractRoutes, type Contract } from './contracts';
import { allows, idMethods, idResults } from './contractStatus';
import { fieldIssue, id, instant, optionalText } from './fields';
import { idFlag, idReason } from './idReasons';
import { route } from './route';

export const ID_ATTEMPTS_A_DAY = 3;

/** How long an image is kept after signing. */
export const ID_KEPT_DAYS = 90;

/** How long a pass stays good, and how long an image not used to sign is kept. */
export const ID_UNUSED_DAYS = 30;

/** A review is set aside, not ended, while a consent is missing or a rewrite is open. */
export const awaitsReview = ({ status, reviewCause }: Contract) =>
  reviewCause !== null && allows(status, 'pass_id');

const idCheck = z.object({
  id,
  contractId: id,
  /** Still set after the image is deleted. Null where no image was involved. */
  fileId: id.nullable(),
  method: z.enum(idMethods),
  result: z.enum(idResults),
  score: z.number(),
  reasons: z.array(idReason),
  /** An admin's words. The signer sees them only on a rejection. */
  note: z.string().nullable(),
  checkedAt: instant.nullable(),
  createdAt: instant,
});
export type IdCheck = z.output<typeof idCheck>;

const reviewedCheck = idCheck.extend({
  flags: z.array(idFlag),
  /** Null once it is deleted. */
  image: z.object({ id, width: z.int(), height: z.int() }).nullable(),
  reviewerName: z.string().nullable(),
});
export type ReviewedCheck = z.output<typeof reviewedCheck>;

const RESIDENT_NUMBER = /\d{6}\s*[-–—]?\s*\d{7}/;

export const reviewNote = optionalText(500).refine(
  note => !RESIDENT_NUMBER.test(note?.normalize('NFKC') ?? ''),
  fieldIssue('resident_number'),
);

export const idCheckRoutes = {
  submit: route({
    method: 'POST',
    path: '/contracts/:id/id-check',
    access: 'user',
    summary: "Check the signer's identity card, and wait for the verdict",
    body: z.object({ fileId: id }),
    reply: idCheck,
  }),
  progress: route({
    method: 'GET',
    path: '/contracts/:id/id-check',
    access: 'user',
    summary: "The signer's latest check, and the attempts left today",
    reply: z.object({ latest: idCheck.nullable(), attemptsLeft: z.int() }),
  }),
  dossier: route({
    method: 'GET',
    path: '/contracts/:id/id-review',
    access: 'admin',
    summary: "A contract's recent checks, and who has viewed their images",
    reply: z.object({
      checks: z.array(reviewedCheck),
      views: z.array(z.object({ id, adminName: z.string(), at: instant })),
    }),
  }),
  review: route({
    method: 'POST',
    path: '/contracts/:id/id-review',
    access: 'admin',
    summary: 'Pass or reject a waiting check, or record one made in person',
    body: z
      .object({
        decision: z.enum(['pass', 'reject']),
        note: reviewNote,
        /** Unless set, a pass is in person exactly when no image waits for review. */
        inPerson: z.boolean().optional(),
      })
      .refine(({ decision, note }) => decision === 'pass' || note, {
        path: ['note'],
        error: fieldIssue('required'),
      }),
    reply: contractRoutes.read.reply,
  }),
};
