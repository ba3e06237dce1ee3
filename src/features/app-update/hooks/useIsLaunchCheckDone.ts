import { useStore } from 'zustand';
import { useService } from '../../../infrastructure';
import { policyWatch } from '../policyWatch';

/** False while the app runs on its saved version policy and still waits for the server's. */
export const useIsLaunchCheckDone = () =>
  useStore(useService(policyWatch).store, state => state.isLaunchCheckDone);
