import type { IdReason } from '@meokjul/domain/idReasons';
import type { Card } from '../card/card';
import type { IdSubmission } from '../idVerifier';
import type { Box } from '../pixels/geometry';

type Evidence = Card & Omit<IdSubmission, 'image'> & { fingerprint: string };

export interface Finding {
  reason: IdReason;
  /** Left out where it concerns the whole card. */
  box?: Box;
}

/** A pure rule over the named parts of the evidence. */
export type Signal<Part extends keyof Evidence = keyof Evidence> = (
  evidence: Pick<Evidence, Part>,
) => Finding[];
