import { expect, test } from 'vitest';
import { createPollRegistry } from '../../src/features/commands/poll-registry.js';

test('a command wakes only the newest poll', async () => {
  const registry = createPollRegistry();
  const polls = [registry.openPoll('bot-1'), registry.openPoll('bot-1')];

  registry.wakeNewestPoll('bot-1');

  const results = await Promise.all(polls.map((poll) => poll.waitForWake(AbortSignal.timeout(10))));
  expect(results).toEqual([false, true]);
});

test('a poll that closes without handling its wake passes it on', async () => {
  const registry = createPollRegistry();
  const olderPoll = registry.openPoll('bot-1');
  const newerPoll = registry.openPoll('bot-1');
  registry.wakeNewestPoll('bot-1');

  newerPoll.close();

  expect(await olderPoll.waitForWake(AbortSignal.timeout(10))).toBe(true);
});
