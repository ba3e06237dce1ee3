import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useService } from '../di/container';

/** Checks the socket on return to the foreground and on every change of network. */
export function useReconnection() {
  const connection = useService('connection');
  const network = useService('network');
  useEffect(() => {
    const stopWatching = network.watch(connection.wake);
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && connection.wake(),
    );
    return () => {
      stopWatching();
      foreground.remove();
    };
  }, [connection, network]);
}
