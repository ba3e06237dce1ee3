import type { Logger } from 'pino';
import {
  createIdVerifier,
  everySignal,
} from '../../server/src/infrastructure/id-verifier';

/** The release's verifier, less the one signal that refuses every test card by its 견본 mark. */
export const verifierOfTestCards = (log: Logger) =>
  createIdVerifier(
    log,
    everySignal.filter(name => name !== 'specimenMark'),
  );
