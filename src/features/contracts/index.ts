import type { Screens } from '../../routes';
import { ContractFormScreen } from './screens/ContractFormScreen';
import { ContractScreen } from './screens/ContractScreen';
import { IdReviewScreen } from './screens/IdReviewScreen';
import { SigningScreen } from './screens/SigningScreen';

export { ProjectContracts } from './components/ProjectContracts';

export const contractScreens: Screens = {
  Contract: () => ContractScreen,
  ContractForm: () => ContractFormScreen,
  Signing: () => SigningScreen,
  IdReview: () => IdReviewScreen,
};
