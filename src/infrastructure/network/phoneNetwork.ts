import { healthRoute } from '@meokjul/domain/health';
import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network';

export function createPhoneNetwork(serverUrl: string): Network {
  // Left alone, the library would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl + healthRoute.path,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return {
    // Both flags are null until known, which is not the same as offline.
    watch: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
