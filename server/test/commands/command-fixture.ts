import { expect, vi } from 'vitest';
import { getBody } from '../support/clients.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, SECOND_MS, waitForDueJobs } from '../support/time.js';

export async function pollCommands(bot, timeoutSeconds = 0) {
  return (await getBody(bot.post('/bot/commands/poll', { timeoutSeconds }))).items;
}

/** Starts a long poll and resolves once `server` has registered it. */
export async function openPoll(bot, server = testServer) {
  const spy = vi.spyOn(server.context.pollRegistry, 'openPoll');
  const request = bot.post('/bot/commands/poll', { timeoutSeconds: 25 });
  const response = request.then((result) => result);
  await expect.poll(() => spy.mock.calls.length).toBe(1);
  spy.mockRestore();
  return { request, response };
}

export async function getCommandStates(user, message) {
  return (await getBody(user.get(`/messages/${message.id}`))).commands;
}

export async function listBotMessages(user, conversationId: string) {
  const { items } = await getBody(user.get(`/conversations/${conversationId}/messages`));
  return items.filter((message) => message.senderType === 'bot');
}

export async function advanceSeconds(seconds: number) {
  advanceTime(seconds * SECOND_MS);
  await waitForDueJobs();
}
