import type { Screens } from '../../routes';
import { FirmFormScreen } from './screens/FirmFormScreen';
import { FirmScreen } from './screens/FirmScreen';

export { FirmUnfilled } from './components/FirmUnfilled';
export { useFirm } from './hooks/useFirm';
export { useHasSms } from './hooks/useHasSms';

export const firmScreens: Screens = {
  Firm: () => FirmScreen,
  FirmForm: () => FirmFormScreen,
};
