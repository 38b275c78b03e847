import type { Server, Socket } from 'socket.io';

type Connection = Socket['conn'];

/** Sends the events that have queued up for a client in one system call instead of one call each. */
export function batchSocketWrites(engine: Server['engine']): void {
  engine.on('flush', (connection: Connection) => connection.request.socket.cork());
  engine.on('drain', (connection: Connection) => connection.request.socket.uncork());
}
