import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { createClient, getBody } from '../../support/clients.js';

const RETRY_INTERVAL_MS = 250;
const SENDERS_PER_SERVER = 4;

/** Repeats a request after a network error or a 503. Any other failure, such as a 401 or a 500, throws. */
export async function retryUntilAccepted(sendRequest) {
  for (;;) {
    const response = await sendRequest().catch(() => null);
    if (response && response.status !== 503) return getBody(response);
    await sleep(RETRY_INTERVAL_MS);
  }
}

/** Posts bot messages to every server without pause. A sender retries on the next server with the same `clientId`. */
export function startMessageLoad(servers, bot) {
  const clients = servers.map((server) => createClient(server.url, bot.secret));
  const acceptedBodies: string[] = [];
  let isRunning = true;

  async function sendMessages(firstServerIndex: number) {
    while (isRunning) {
      // Plain text is stored by one statement, and text that may hold a mention by a transaction.
      const body = firstServerIndex % 4 < 2 ? randomUUID() : `${randomUUID()} @`;
      const message = { body, clientId: randomUUID() };
      let serverIndex = firstServerIndex;
      await retryUntilAccepted(() => clients[serverIndex++ % clients.length].post('/bot/messages', message));
      acceptedBodies.push(message.body);
    }
  }

  const senderCount = SENDERS_PER_SERVER * servers.length;
  const senders = Promise.all(Array.from({ length: senderCount }, (_, index) => sendMessages(index)));
  onTestFinished(() => void (isRunning = false));

  return {
    async waitForMoreMessages(messageCount: number) {
      const expectedCount = acceptedBodies.length + messageCount;
      await expect.poll(() => acceptedBodies.length).toBeGreaterThanOrEqual(expectedCount);
    },
    /** Returns the sorted bodies of the messages that got a 2xx. */
    async stop() {
      isRunning = false;
      await senders;
      return acceptedBodies.sort();
    },
  };
}

export async function listStoredBodies(postgres): Promise<string[]> {
  return (await postgres.queryRows('select body from messages')).map((row) => row.body).sort();
}

export function sendCommand(user, bot) {
  const message = { conversationId: bot.conversationId, clientId: randomUUID(), body: '/status' };
  return getBody(user.post('/messages', message));
}

/** Moves open alarms five minutes into the past and makes their timers due. */
export function makeRemindersDue(postgres) {
  return postgres.queryRows(
    `update alarms set acknowledgement_requested_at = acknowledgement_requested_at - interval '5 minutes';
     select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`,
  );
}

export function registerPhone(user, pushToken: string) {
  return getBody(user.put('/me/device', { pushToken, platform: 'android' }));
}
