import type { Session } from './sessionStore';

/** Returns an AsyncStorage key that belongs to one user on one server. Phones are shared between shifts. */
export function getUserStorageKey({ serverAddress, user }: Session, name: string): string {
  return `${name}/${encodeURIComponent(serverAddress)}/${encodeURIComponent(user.id)}`;
}
