import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { createClient } from '../../support/clients.js';
import { retryUntilAccepted } from './requests.js';

const RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 5_000;

/**
 * Follows one conversation as the app does: it reconnects, and after each connection fetches the messages
 * after a cursor that only a fetch advances.
 */
export function startAppClient(serverUrl: string, token: string, conversationId: string) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const messagesById = new Map();
  let cursor = new Date(0).toISOString();
  let retryTimer: NodeJS.Timeout | undefined;

  const client = {
    socket,
    connectionCount: 0,
    isSignedOut: false,
    /** The bodies that arrived as events, in their order. */
    eventBodies: [] as string[],
    getSortedBodies: () => [...messagesById.values()].map((message) => message.body).sort(),
  };

  async function fetchMissedMessages() {
    let page;
    do {
      const path = `/conversations/${conversationId}/messages?limit=100&after=${cursor}`;
      page = await retryUntilAccepted(() => createClient(serverUrl, token).get(path));
      for (const message of page.items) messagesById.set(message.id, message);
      cursor = page.items.at(-1)?.createdAt ?? cursor;
    } while (page.newerCursor);
    client.connectionCount++;
  }

  socket.on('connect', fetchMissedMessages);
  socket.on('message:new', (message) => {
    messagesById.set(message.id, message);
    client.eventBodies.push(message.body);
  });
  socket.on('connect_error', (error: Error & { data?: { code: string } }) => {
    if (error.data?.code === 'unauthorized') client.isSignedOut = true;
    // socket.io-client does not retry a handshake that the server rejected.
    else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
  });
  onTestFinished(() => {
    clearTimeout(retryTimer);
    socket.close();
  });
  return client;
}
