import { useEffect } from 'react';
import { useService } from '../di/container';
import { watchReturns } from '../foreground';

/** Checks the socket on return to the foreground and on every change of network. */
export function useReconnection() {
  const connection = useService('connection');
  const network = useService('network');
  useEffect(() => {
    const stopWatching = network.watch(connection.wake);
    const ignoreReturns = watchReturns(connection.wake);
    return () => {
      stopWatching();
      ignoreReturns();
    };
  }, [connection, network]);
}
