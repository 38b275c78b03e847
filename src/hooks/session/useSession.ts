import { createContext, useContext } from 'react';

import type { User } from '../../api/accounts';
import type { Session } from '../../stores/sessionStore';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession() was called outside the signed-in screens');
  return session;
}

export function useCurrentUser(): User {
  return useSession().user;
}
