import { io, type Socket } from 'socket.io-client';

import type { Session } from '../stores/sessionStore';
import type { Schemas } from './client';
import { resolveServerAddress } from './serverAddress';

export const MAX_RECONNECTION_DELAY_MS = 5_000;
const CONNECT_TIMEOUT_MS = 8_000;

export type SocketEvents = Schemas['SocketEvents'];

export type SocketEventHandlers = { [Name in keyof SocketEvents]: (payload: SocketEvents[Name]) => void };

export type ServerSocket = Socket<SocketEventHandlers, { ping: (acknowledge: () => void) => void }>;

export function createSocket({ serverAddress, token }: Session): ServerSocket {
  const { origin, basePath } = resolveServerAddress(serverAddress);
  return io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
