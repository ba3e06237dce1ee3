import type { Feature } from '../../infrastructure/feature';
import { lapseIdPasses } from './lapse';
import { routes } from './routes';
import { contractSeal } from './seal';

export { contractRow, readContract } from './readContracts';
export { endUnsignedContracts, supersedeIfSignerRemoved } from './signerLeft';
export {
  announceChange,
  asSigner,
  callerOf,
  lockAsSigner,
  lockContract,
  NO_REVIEW,
  requireMove,
  takeStep,
  tellOfContract,
  tellSigner,
  type Caller,
} from './steps';

export const contracts: Feature = {
  routes,
  jobs: [lapseIdPasses, ...contractSeal.jobs],
};
