import type { Feature } from '../../infrastructure/feature';
import { boughtCertificate } from './certificate';

export { witnessOf, type TrailEntry } from './evidence';
export { freezeDocument, refuseUnprintable } from './freeze';
export {
  firmParty,
  requireFirm,
  type Block,
  type Fact,
  type Paper,
} from './paper';
export { printDay, printWon } from './print';
export { defineSeal, storedBytes } from './seal';
export { withSignatureFile } from './signatureFile';

export const documents: Feature = { checkSettings: boughtCertificate };
