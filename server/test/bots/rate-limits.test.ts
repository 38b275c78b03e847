import { expect, onTestFinished, test, vi } from 'vitest';
import { getBody } from '../support/clients.js';
import { addBot, createEcosystemFixture } from '../support/fixtures.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ BOT_RATE_LIMIT_PER_SECOND: '2' });

/** Uses up the bot's general limit, in a window that cannot end during the test. */
async function createLimitedBotFixture() {
  const fixture = await createEcosystemFixture(server);
  const duration = vi.spyOn(server.context.botGateway.rateLimiter, 'duration', 'get').mockReturnValue(60);
  onTestFinished(() => duration.mockRestore());
  await getBody(fixture.bot.get('/bot/me'));
  await getBody(fixture.bot.get('/bot/me'));
  return fixture;
}

test('a request past the limit gets a 429 that names the limit', async () => {
  const { bot } = await createLimitedBotFixture();

  const response = await bot.post('/bot/messages', { body: 'Hello' });

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
  expect(response.body.error.message).toBe('Rate limit exceeded: 2 general requests a second per bot');
});

test('a flood of other requests blocks neither alarms nor commands', async () => {
  const { bot } = await createLimitedBotFixture();

  const alarmResponse = await bot.post('/bot/alarms', { severity: 'critical' });
  const pollResponse = await bot.post('/bot/commands/poll', { timeoutSeconds: 0 });

  expect([alarmResponse.ok, pollResponse.ok]).toEqual([true, true]);
});

test("one bot's flood does not limit another", async () => {
  const { ecosystemId, admin } = await createLimitedBotFixture();
  const oven = await addBot(admin, ecosystemId, 'Oven');

  expect((await oven.get('/bot/me')).status).toBe(200);
});
