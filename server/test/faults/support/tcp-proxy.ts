import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { findFreePort } from './processes.js';

/** Forwards a loopback port to `targetPort`, and fails in the ways that a network does. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'drop' | 'reset' = 'forward';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'reset') client.resetAndDestroy();
    if (mode === 'forward') client.pipe(trackSocket(connect(targetPort, '127.0.0.1'))).pipe(client);
  });
  const port = await findFreePort();
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function resetConnections() {
    mode = 'reset';
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    resetConnections();
    server.close();
  });

  return {
    port,
    resetConnections,
    /** Keeps connections open, but forwards nothing on them ever again. */
    dropPackets() {
      mode = 'drop';
      for (const socket of sockets) socket.unpipe().pause();
    },
    /** Forwards new connections. */
    recover: () => void (mode = 'forward'),
  };
}
