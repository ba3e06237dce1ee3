export const contractStatuses = [
  'draft',
  'sent',
  'consented',
  'id_verified',
  'signed',
  'rewrite_requested',
  'superseded',
] as const;
export type ContractStatus = (typeof contractStatuses)[number];

type Arrows = Partial<Record<ContractStatus, ContractStatus>>;

/** The statuses in which the next step is the signer's. */
const fromEachStep = (to: ContractStatus): Arrows => ({
  sent: to,
  consented: to,
  id_verified: to,
});

/**
 * Each move, from the statuses that allow it to the status that it leads to.
 * Declining a rewrite is not here: it restores the status that the request stored.
 */
const moves = {
  consent_to_all: { ...fromEachStep('consented'), id_verified: 'id_verified' },
  consent_to_some: fromEachStep('sent'),
  pass_id: { consented: 'id_verified' },
  lapse_id: { id_verified: 'consented' },
  sign: { id_verified: 'signed' },
  request_rewrite: fromEachStep('rewrite_requested'),
  supersede: { ...fromEachStep('superseded'), rewrite_requested: 'superseded' },
} satisfies Record<string, Arrows>;
export type ContractMove = keyof typeof moves;

/** Undefined where the status does not allow the move. */
export const statusAfter = (move: ContractMove, status: ContractStatus) =>
  (moves[move] as Arrows)[status];

export const allows = (status: ContractStatus, move: ContractMove) =>
  statusAfter(move, status) !== undefined;

export const vatModes = ['included', 'added'] as const;

export const rewriteStatuses = ['open', 'accepted', 'declined'] as const;

/** Why a contract is in the admins' review inbox. Only `attempts_used` stops further photos. */
export const reviewCauses = ['attempts_used', 'unreadable'] as const;

export const idResults = [
  'pending',
  'pass',
  'suspect',
  'fail',
  'error',
] as const;

/** Who judged: the verifier, an admin from the kept image, or an admin from the card itself. */
export const idMethods = ['automatic', 'review', 'in_person'] as const;

/** The steps that a contract's trail records. */
export const trailActions = [
  'issued',
  'consent_changed',
  'consented',
  'consent_withdrawn',
  'id_not_confirmed',
  'id_passed',
  'id_passed_on_review',
  'id_passed_in_person',
  'id_retake_asked',
  'id_lapsed',
  'rewrite_requested',
  'rewrite_declined',
  'superseded',
  'signed',
] as const;
export type TrailAction = (typeof trailActions)[number];

/** Ticking 200 items one by one is 200 steps. To a reader, only the last of such a run matters. */
export const withoutPartialConsents = <Step extends { action: TrailAction }>(
  trail: Step[],
) =>
  trail.filter(({ action }, place) => {
    const next = trail[place + 1]?.action;
    return (
      action !== 'consent_changed' || (next !== action && next !== 'consented')
    );
  });
