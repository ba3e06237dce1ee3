import type { Feature } from '../../infrastructure/feature';
import { boughtCertificate } from './certificate';

export { witnessOf, type TrailEntry, type Witness } from './evidence';
export { freezeDocument, refuseUnprintable } from './freeze';
export {
  firmParty,
  requireFirm,
  type Block,
  type Fact,
  type Paper,
  type Party,
} from './paper';
export { printDay, printMoment, printWon } from './print';
export { defineSeal, storedBytes, type SealOrder } from './seal';
export { withSignatureFile } from './signatureFile';

export const documents: Feature = { checkSettings: boughtCertificate };
