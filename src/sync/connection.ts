import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { z } from 'zod';

import { getServerNow } from '../api/serverClock';
import { createSocket, MAX_RECONNECTION_DELAY_MS } from '../api/socket';
import { useConnectionStore, type ConnectionStatus } from '../stores/connectionStore';
import { endSession, type Session } from '../stores/sessionStore';
import { catchUp } from './catchUp';
import { dispatchEvent } from './dispatchEvent';

const PING_TIMEOUT_MS = 2_500;
const SERVER_DISCONNECT_DELAY_MS = 500;

const unauthorizedRejectionSchema = z.object({ data: z.object({ code: z.literal('unauthorized') }) });

/** Keeps a socket open for the session and the connection store up to date. Returns the stop function. */
export function startConnection(session: Session): () => void {
  const socket = createSocket(session);
  let lastContactAtMs = useConnectionStore.getState().lastUpdatedAtMs;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let latestCatchUpId = 0;
  let isStopped = false;

  function recordContact() {
    lastContactAtMs = getServerNow();
  }

  function setStatus(status: ConnectionStatus) {
    useConnectionStore.setState({ status, isLive: false, lastUpdatedAtMs: lastContactAtMs });
  }

  function reconnect() {
    clearTimeout(reconnectTimer);
    if (!isStopped) socket.disconnect().connect();
  }

  // socket.io-client retries by itself, except after a rejected handshake or a disconnect by the server.
  function scheduleReconnect(delayMs: number) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnect, delayMs * (0.5 + Math.random()));
  }

  // A connection lost during sleep or a network change reports `connected` until the heartbeat times out.
  async function verifyConnection() {
    if (!socket.connected) return;
    const verifiedSocketId = socket.id;
    const pingError = await new Promise((resolve) => socket.timeout(PING_TIMEOUT_MS).emit('ping', resolve));
    if (pingError && socket.connected && socket.id === verifiedSocketId) reconnect();
  }

  async function setLiveAfter(work: Promise<unknown>) {
    const catchUpId = ++latestCatchUpId;
    useConnectionStore.setState({ isLive: false });
    await work;
    if (catchUpId === latestCatchUpId && socket.connected) useConnectionStore.setState({ isLive: true });
  }

  socket.io.on('ping', recordContact);
  socket.onAny(recordContact);
  socket.onAny(dispatchEvent);

  socket.on('connect', () => {
    recordContact();
    setStatus('connected');
    void setLiveAfter(catchUp());
  });

  socket.on('disconnect', (reason) => {
    setStatus('reconnecting');
    if (reason === 'io server disconnect') scheduleReconnect(SERVER_DISCONNECT_DELAY_MS);
  });

  socket.on('connect_error', (error) => {
    if (unauthorizedRejectionSchema.safeParse(error).success) return endSession({ hasExpired: true });
    setStatus('offline');
    if (!socket.active) scheduleReconnect(MAX_RECONNECTION_DELAY_MS);
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    if (!socket.connected) return reconnect();
    void setLiveAfter(Promise.all([verifyConnection(), catchUp()]));
  });

  let previousNetworkType: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ type }) => {
    if (previousNetworkType !== undefined && type !== previousNetworkType) reconnect();
    previousNetworkType = type;
  });

  const unsubscribeFromFailures = useConnectionStore.subscribe((state, previousState) => {
    if (state.failedRequestCount > previousState.failedRequestCount) void verifyConnection();
  });

  socket.connect();

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromFailures();
    socket.offAny().off().disconnect();
  };
}
