import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { Socket } from 'node:net';
import type { Logger } from 'pino';

const CHECK_INTERVAL_MS = 5_000;

/**
 * Destroys a WebSocket whose write stays pending from one check to the next, because its client has stopped
 * reading. Its events would otherwise accumulate in memory. The client catches up after it reconnects.
 */
export function destroyStalledSockets(httpServer: HttpServer, logger: Logger): void {
  /** Each socket's `bytesWritten` at the previous check, or null if no write was pending. */
  const pendingOffsets = new Map<Socket, number | null>();

  httpServer.on('upgrade', ({ socket }: IncomingMessage) => {
    pendingOffsets.set(socket, null);
    socket.once('close', () => pendingOffsets.delete(socket));
  });

  const timer = setInterval(() => {
    for (const [socket, previousOffset] of pendingOffsets) {
      // Engine.IO starts a write only after the previous one has completed.
      const offset = socket.writableLength > 0 ? socket.bytesWritten : null;
      pendingOffsets.set(socket, offset);
      if (offset === null || offset !== previousOffset) continue;
      logger.info({ address: socket.remoteAddress }, 'Closing a socket whose client has stopped reading');
      socket.destroy();
    }
  }, CHECK_INTERVAL_MS);
  httpServer.once('close', () => clearInterval(timer));
}
