import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { runQuery } from '../../../dev/scripts/database.js';
import { databaseUrl, serverUrl, startServer, stopServer } from './server-process.js';

/** Creates an ecosystem on the real server, with one admin and the bot Press-07. */
export async function startPlant() {
  const userId = `maya.${randomBytes(3).toString('hex')}`;
  let token = '';

  async function sendRequest(method, route, body) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(serverUrl + route, { method, headers, body: JSON.stringify(body) });
    if (!response.ok)
      throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }
  const get = (route) => sendRequest('GET', route);
  const post = (route, body) => sendRequest('POST', route, body);

  await startServer();
  const { inviteCode } = await post('/dev/server-admins', { userId, displayName: 'Maya' });
  ({ token } = await post('/auth/accept-invite', {
    userId,
    inviteCode,
    password: 'correct horse battery',
  }));
  const ecosystem = await post('/ecosystems', { name: 'Line 3' });
  const { bot, secret } = await post(`/ecosystems/${ecosystem.id}/bots`, { name: 'Press-07' });

  const listMessages = async () => (await get(`/conversations/${bot.conversationId}/messages`)).items;
  async function getCard() {
    const message = (await listMessages()).find((candidate) => candidate.cardId);
    return get(`/cards/${message.cardId}`);
  }

  return {
    url: serverUrl,
    secret,
    ecosystem,
    bot,
    post,
    sendRequest,
    startServer,
    stopServer,
    listMessages,
    getCard,
    getField: async (key) => (await getCard()).fields.find((field) => field.key === key),
    listAlarms: async () => (await get(`/ecosystems/${ecosystem.id}/alarms`)).items,
    sendMessage: (body) =>
      post('/messages', { conversationId: bot.conversationId, clientId: randomUUID(), body }),

    /** Returns the card action once the bot has answered it or it has timed out. */
    async runAction(actionId, input = undefined) {
      const route = `/cards/${(await getCard()).id}/actions`;
      const { id } = await post(route, { actionId, input, clientId: randomUUID() });
      const getAction = async () => (await get(route)).items.find((action) => action.id === id);
      await expect.poll(async () => (await getAction()).status).not.toBe('sent');
      return getAction();
    },

    /** Returns the stored numeric readings, oldest first. The history route only has their summaries. */
    listStoredReadings: async () =>
      runQuery(
        databaseUrl,
        `select value, recorded_at as "recordedAt"
         from reading_batches, unnest(recorded_times, reading_values) as reading (recorded_at, value)
         where card_id = $1
         order by recorded_at`,
        [(await getCard()).id],
      ),
  };
}
