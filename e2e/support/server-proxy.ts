import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { getServerUrl } from './environment';

/**
 * A TCP proxy between one device and the server. Chromium's offline mode cannot replace it: that leaves
 * WebSockets open, and blocks the app's own files, which a phone has with it.
 */
export async function startServerProxy() {
  const serverUrl = new URL(getServerUrl());
  const deviceSockets = new Set<Socket>();
  let isOffline = false;

  const proxy = createServer({ noDelay: true }, (deviceSocket) => {
    if (isOffline) return void deviceSocket.destroy();
    const serverSocket = connect({ host: serverUrl.hostname, port: Number(serverUrl.port), noDelay: true });
    deviceSockets.add(deviceSocket);
    pipeline(deviceSocket, serverSocket, deviceSocket, () => deviceSockets.delete(deviceSocket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (proxy.address() as AddressInfo).port,
    async goOffline() {
      isOffline = true;
      await Promise.all([...deviceSockets].map((socket) => socket.closed || once(socket.destroy(), 'close')));
    },
    async goOnline() {
      isOffline = false;
    },
    stop: () => proxy.close(),
  };
}
