import { useEffect, useState, type ReactNode } from 'react';
import { useService } from '../di/container';
import { watchReturns } from '../foreground';
import type { Outbox } from '../outbox/outbox';
import { OutboxContext } from '../outbox/useOutbox';
import { useUser } from '../session/useUser';
import { dataKeeper } from './keeper';

/** Has the outbox try again at every sign that the server may be back. */
function useWaking(outbox?: Outbox) {
  const connection = useService('connection');
  const network = useService('network');
  useEffect(() => {
    const wakeIf = (due: boolean) => due && outbox?.wake();
    const ignoreReturns = watchReturns(() => outbox?.wake());
    const stopWatching = network.watch(wakeIf);
    const stopListening = connection.listen(frame =>
      wakeIf(frame.type === 'ready'),
    );
    return () => {
      ignoreReturns();
      stopWatching();
      stopListening();
    };
  }, [connection, network, outbox]);
}

interface Props {
  children: ReactNode;
  /** Shown if the phone's storage cannot be read. */
  failed(retry: () => void): ReactNode;
}

/** Opens what the signed-in user has on this phone, and then shows its children. */
export function UserData({ children, failed }: Props) {
  const { id, role } = useUser();
  const keeper = useService(dataKeeper);
  const [outbox, setOutbox] = useState<Outbox>();
  const [broken, setBroken] = useState(false);
  useEffect(() => {
    if (broken) {
      return;
    }
    const data = keeper.open({ id, role });
    data.outbox.then(setOutbox, () => setBroken(true));
    return () => {
      data.close();
    };
  }, [keeper, id, role, broken]);
  useWaking(outbox);
  if (broken) {
    return failed(() => setBroken(false));
  }
  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
