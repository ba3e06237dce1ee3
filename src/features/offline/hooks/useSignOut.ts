import { useService, useUser } from '../../../infrastructure';
import { dataKeeper } from '../../../infrastructure/user-data/keeper';

/** Signs out with no question and drops the user's unsent work, even if the server has ended the sign-in first. */
export function useSignOut() {
  const { id } = useUser();
  const session = useService('session');
  const keeper = useService(dataKeeper);
  return () => {
    if (session.store.getState().signIn?.user.id === id) {
      return session.signOut();
    }
    session.store.setState({ expired: false });
    return keeper.dropUnsent(id);
  };
}
