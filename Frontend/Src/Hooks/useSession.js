import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { queryKeys } from '../Services/queryKeys';
import { refreshUser, session } from '../Services/session';
import { useStore } from './useStore';

export {
  changePassword,
  deleteAccount,
  join,
  signIn,
  signOut,
  switchRole,
  updateMe,
} from '../Services/session';

const SessionContext = createContext(null);

/** One subscription for the whole tree, so no signed-in screen ever renders without its user. */
export function SessionProvider({ children }) {
  return <SessionContext value={useStore(session)}>{children}</SessionContext>;
}

/** `{ status, user, role, account }`. */
export const useSession = () => useContext(SessionContext);

export const useMe = () => useSession().user;

/** Refreshes the user record at launch, on return and whenever `queryKeys.me()` is invalidated. */
export function useFreshUser() {
  useQuery({ queryKey: queryKeys.me(), queryFn: refreshUser, notifyOnChangeProps: [] });
}
