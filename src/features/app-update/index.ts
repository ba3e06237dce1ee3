import type { Screens } from '../../routes';
import { VersionPolicyFormScreen } from './screens/VersionPolicyFormScreen';

export { VersionGate } from './components/VersionGate';
export { useIsLaunchCheckDone } from './hooks/useIsLaunchCheckDone';
export { useIsUnderNotice } from './hooks/useIsUnderNotice';

export const appUpdateScreens: Screens = {
  VersionPolicyForm: () => VersionPolicyFormScreen,
};
