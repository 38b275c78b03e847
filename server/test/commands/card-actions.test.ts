import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createChat } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { advanceSeconds, pollCommands } from './command-fixture.js';

const CARD = {
  key: 'press',
  title: 'Press-07',
  fields: [{ label: 'Parts', value: 120 }],
  actions: [
    { id: 'reset', label: 'Reset counter', command: 'RESET_COUNTER' },
    { id: 'stop', label: 'Stop', command: 'STOP', minRole: 'supervisor' },
    { id: 'speed', label: 'Set speed', command: 'SPEED', input: { type: 'number', min: 10, max: 60 } },
    {
      id: 'mode',
      label: 'Set mode',
      command: 'MODE',
      input: { type: 'choice', options: ['Auto', 'Manual'] },
    },
  ],
};

function postAction(user, card, actionId: string, extra = {}) {
  return user.post(`/cards/${card.id}/actions`, { actionId, clientId: randomUUID(), ...extra });
}

async function listActions(user, card) {
  return (await getBody(user.get(`/cards/${card.id}/actions`))).items;
}

async function createCardFixture() {
  const fixture = await createEcosystemFixture();
  return { ...fixture, card: await getBody(fixture.bot.post('/bot/cards', CARD)) };
}

test("the bot receives the card's command, whatever text the client adds", async () => {
  const { bot, operator, card } = await createCardFixture();

  await getBody(postAction(operator, card, 'speed', { input: 60, command: 'STOP' }));

  expect(await pollCommands(bot)).toMatchObject([
    { kind: 'action', cardKey: 'press', actionId: 'speed', command: 'SPEED', input: 60 },
  ]);
});

test("everyone who sees the card follows an action to the bot's error text", async () => {
  const { bot, operator, supervisor, card } = await createCardFixture();
  const socket = await supervisor.connect();
  await getBody(postAction(operator, card, 'reset'));
  const [command] = await pollCommands(bot);

  await getBody(bot.post(`/bot/commands/${command.id}/reply`, { status: 'failed', body: 'Guard open' }));

  await socket.waitForEvent('cardaction:status', ({ status }) => status === 'failed');
  expect(socket.getPayloads('cardaction:status')).toMatchObject([
    { status: 'sent', label: 'Reset counter', userName: 'Jonas Weber' },
    { status: 'failed', failureReason: 'bot_error', reply: { body: 'Guard open' } },
  ]);
});

test('an action above the role is refused', async () => {
  const { operator, card } = await createCardFixture();

  expect((await postAction(operator, card, 'stop')).status).toBe(403);
});

test.each([
  ['speed', 61],
  ['speed', '40'],
  ['speed', undefined],
  ['mode', 'Turbo'],
  ['reset', 1],
])('the action %s refuses the input %j', async (actionId, input) => {
  const { operator, card } = await createCardFixture();

  const response = await postAction(operator, card, actionId, { input });

  expect([response.status, response.body.error.details.issues[0].path]).toEqual([400, 'input']);
});

test('two people who tap at once run the action once', async () => {
  const { bot, operator, supervisor, card } = await createCardFixture();

  const responses = await Promise.all([operator, supervisor].map((user) => postAction(user, card, 'reset')));

  expect(responses.map(({ body }) => body.error?.code ?? body.status).sort()).toEqual([
    'action_in_progress',
    'sent',
  ]);
  expect(await pollCommands(bot)).toHaveLength(1);
});

test('concurrent requests with one clientId return the same action', async () => {
  const { operator, card } = await createCardFixture();
  const postReset = () => getBody(postAction(operator, card, 'reset', { clientId: 'tap-1' }));

  const [first, second] = await Promise.all([postReset(), postReset()]);

  expect(second.id).toBe(first.id);
});

test('a retry after the deadline reports what happened and sends nothing', async () => {
  const { bot, operator, card } = await createCardFixture();
  const request = { clientId: 'tap-1', expiresAt: new Date(Date.now() + 15_000) };
  await getBody(postAction(operator, card, 'reset', request));
  await advanceSeconds(16);

  const action = await getBody(postAction(operator, card, 'reset', request));

  expect(action).toMatchObject({ status: 'failed', wasDelivered: false });
  expect(await pollCommands(bot)).toEqual([]);
});

test('an action that first arrives after its expiresAt is refused', async () => {
  const { operator, card } = await createCardFixture();

  const response = await postAction(operator, card, 'reset', { expiresAt: new Date(Date.now() - 1) });

  expect(response.body.error.code).toBe('command_expired');
});

test('a bot that returns 16 seconds after an action receives nothing', async () => {
  const { bot, operator, card } = await createCardFixture();
  await getBody(postAction(operator, card, 'reset'));

  await advanceSeconds(16);

  expect(await pollCommands(bot)).toEqual([]);
  expect(await listActions(operator, card)).toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
});

test('an action answered after 20 seconds stays failed, and its late result is shown once', async () => {
  const { bot, operator, card } = await createCardFixture();
  await getBody(postAction(operator, card, 'reset'));
  const [command] = await pollCommands(bot);
  await advanceSeconds(20);

  await getBody(bot.post(`/bot/commands/${command.id}/reply`, { status: 'done', body: 'Counter is 0' }));
  await getBody(bot.post(`/bot/commands/${command.id}/reply`, { status: 'done', body: 'Again' }));

  expect(await pollCommands(bot)).toEqual([]);
  expect(await listActions(operator, card)).toMatchObject([
    { status: 'failed', wasDelivered: true, reply: { status: 'done', body: 'Counter is 0', isLate: true } },
  ]);
});

test('an action can run again once the previous one has ended', async () => {
  const { operator, supervisor, card } = await createCardFixture();
  await getBody(postAction(operator, card, 'reset'));
  await advanceSeconds(15);

  await getBody(postAction(supervisor, card, 'reset'));

  expect(await listActions(operator, card)).toMatchObject([
    { userName: 'Lena Brandt', status: 'sent' },
    { userName: 'Jonas Weber', status: 'failed' },
  ]);
});

test("a revoked bot's card takes no action", async () => {
  const { admin, bot, card } = await createCardFixture();
  await getBody(admin.post(`/bots/${bot.id}/revoke`));

  expect((await postAction(admin, card, 'reset')).body.error.code).toBe('card_read_only');
});

test('someone who sees a card only through an alarm cannot run its actions', async () => {
  const { ecosystemId, admin, operator, bot } = await createEcosystemFixture();
  const chat = await createChat(admin, ecosystemId, { botIds: [bot.id] });
  const card = await getBody(bot.post('/bot/cards', { ...CARD, conversationId: chat.id }));
  await getBody(bot.post('/bot/alarms', { severity: 'warning', cardKey: 'press' }));

  const response = await postAction(operator, card, 'reset');

  expect([response.status, response.body.error.code]).toEqual([403, 'action_unavailable']);
});

test('a card of another ecosystem is unknown', async () => {
  const { card } = await createCardFixture();
  const { admin: nonMember } = await createEcosystemFixture();

  expect((await postAction(nonMember, card, 'reset')).status).toBe(404);
});
