import { useEffect } from 'react';
import { useService } from '../di/container';
import { watchReturns } from '../foreground';
import { useReconnection } from '../socket/useReconnection';
import { applyChange } from './staleness';

/** Keeps the signed-in user's cache in step with the server, and wipes it when they leave. */
export function useLiveCache() {
  const connection = useService('connection');
  const queryClient = useService('queryClient');
  useReconnection();
  useEffect(() => {
    const catchUp = () => queryClient.invalidateQueries();
    const stopListening = connection.listen(frame =>
      applyChange(queryClient, frame),
    );
    const disconnect = connection.run(catchUp);
    const ignoreReturns = watchReturns(catchUp);
    return () => {
      ignoreReturns();
      disconnect();
      stopListening();
      queryClient.clear();
    };
  }, [connection, queryClient]);
}
