import { expect, test } from 'vitest';
import { createEcosystemFixture } from '../support/fixtures.js';

const { bot, admin } = await createEcosystemFixture();

test('a secret that a person pastes into a message is not stored', async () => {
  const message = {
    conversationId: bot.conversationId,
    clientId: 'pasted',
    body: `Use ${bot.secret} please`,
  };

  expect((await admin.post('/messages', message)).body.body).toBe('Use [secret] please');
});

test('a secret in an alarm title is not stored', async () => {
  const response = await bot.post('/bot/alarms', { severity: 'info', title: `Retrying with ${bot.secret}` });

  expect(response.body.title).toBe('Retrying with [secret]');
});

test('a name that only starts like a secret stays as it is', async () => {
  expect((await bot.post('/bot/messages', { body: 'swb_temperature is 92' })).body.body).toBe(
    'swb_temperature is 92',
  );
});
