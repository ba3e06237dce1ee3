import type { Screens } from '../../routes';
import { AddPhotosScreen } from './screens/AddPhotosScreen';
import { LogFormScreen } from './screens/LogFormScreen';
import { LogScreen } from './screens/LogScreen';

export { useLogDelivery } from './hooks/useLogOutbox';
export { useLogs } from './hooks/useLogs';
export { LogsTab } from './screens/LogsTab';

export const logScreens: Screens = {
  Log: () => LogScreen,
  LogForm: () => LogFormScreen,
  AddPhotos: () => AddPhotosScreen,
};
