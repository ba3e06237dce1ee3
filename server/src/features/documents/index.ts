import type { Feature } from '../../infrastructure/feature';
import { loadConfiguredCertificate, prepareCertificate } from './certificate';

export { prepareCertificate };
export { witnessOf, type TrailEntry } from './evidence';
export { freezeDocument, refuseUnprintable } from './freeze';
export {
  firmParty,
  requireFirm,
  type Block,
  type Fact,
  type Paper,
} from './paper';
export { printDay, printWon, printWonInFull } from './print';
export { defineSeal, storedBytes } from './seal';
export { withSignatureFile } from './signatureFile';

export const documents: Feature = {
  checkSettings: loadConfiguredCertificate,
  jobs: [prepareCertificate],
};
