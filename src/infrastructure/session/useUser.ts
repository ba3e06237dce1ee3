import { isStaff, type User } from '@meokjul/domain/accounts';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for every screen behind sign-in. */
export function useUser() {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('This screen needs a signed-in user');
  }
  return user;
}

export const useIsStaff = () => isStaff(useUser());
