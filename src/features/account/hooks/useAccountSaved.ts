import type { User } from '@meokjul/domain/accounts';
import { showToast } from '../../../components';
import { useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';

/** Takes in the changed account, says so, and returns to My page. */
export function useAccountSaved(message: string) {
  const session = useService('session');
  const screens = useScreens();
  return (user: User) => {
    showToast(message);
    if (screens.isFocused()) {
      screens.goBack();
    }
    return session.setUser(user);
  };
}
