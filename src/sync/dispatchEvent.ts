import type { SocketEvents } from '../api/socket';
import { reportError } from '../services/reportError';
import { areaSyncs } from './areaSyncs';

/** Dispatches a socket event to every area that handles it. One failing handler does not stop the others. */
export function dispatchEvent<Name extends keyof SocketEvents>(
  name: Name,
  payload: SocketEvents[Name],
): void {
  for (const area of areaSyncs) {
    try {
      const handlers: { [Key in keyof SocketEvents]?: (payload: SocketEvents[Key]) => void } =
        area.events ?? {};
      handlers[name]?.(payload);
    } catch (error) {
      reportError(error, `Handling the event ${name}`);
    }
  }
}
