import { create } from 'zustand';

import type { User } from '../api/accounts';

export interface Session {
  /** Normalized: https, no trailing slash, possibly with a port and a sub-path. */
  serverAddress: string;
  token: string;
  user: User;
}

interface SessionState {
  session: Session | null;
  selectedEcosystemId: string | null;
  /** True when the server ended the last session, which the sign-in screen reports. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  selectedEcosystemId: null,
  hasExpired: false,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function selectEcosystem(ecosystemId: string | null): void {
  useSessionStore.setState({ selectedEcosystemId: ecosystemId });
}

/** Stores the result of `GET /me` or `PATCH /me`. */
export function setCurrentUser(user: User): void {
  const session = getSession();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

/** Returns to the sign-in screen. `src/sync/sessionLifecycle.ts` reacts by clearing the user's data. */
export function endSession({ hasExpired }: { hasExpired: boolean }): void {
  useSessionStore.setState({ session: null, selectedEcosystemId: null, hasExpired });
}
