import type { SocketEventHandlers } from '../api/socket';
import type { Session } from '../stores/sessionStore';

/** How one area of the app synchronizes its data with the server and the session. */
export interface AreaSync {
  /** Several areas may handle the same event. Events arrive for all of the user's ecosystems. */
  events?: Partial<SocketEventHandlers>;
  /**
   * Runs after every connection and return to the foreground. Queries are refetched at that point anyway;
   * this is for cursors and queues.
   */
  catchUp?: () => Promise<unknown>;
  /** Loads the user's stored data. Awaited before `getSession()` returns the session and screens show. */
  onSessionStart?: (session: Session) => Promise<unknown> | void;
  /**
   * Runs after a sign-out or a 401. Clears the user's data from memory, and from storage unless it is unsent.
   */
  onSessionEnd?: (session: Session) => Promise<unknown> | void;
}
