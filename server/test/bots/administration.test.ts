import { expect, test } from 'vitest';
import { createChat } from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { addBot, createEcosystemFixture } from '../support/fixtures.js';

test('a name is unique in its ecosystem, ignoring case and spaces', async () => {
  const { ecosystemId, admin } = await createEcosystemFixture();
  await addBot(admin, ecosystemId, 'Oven 2');

  const response = await admin.post(`/ecosystems/${ecosystemId}/bots`, { name: ' OVEN  2 ' });

  expect([response.status, response.body.error.code]).toEqual([409, 'bot_name_taken']);
});

test("a bot cannot be renamed to another bot's name", async () => {
  const { ecosystemId, admin } = await createEcosystemFixture();
  const oven = await addBot(admin, ecosystemId, 'Oven');

  const response = await admin.patch(`/bots/${oven.id}`, { name: 'press-07' });

  expect(response.body.error.code).toBe('bot_name_taken');
});

test('renaming a bot renames its chat', async () => {
  const { admin, bot } = await createEcosystemFixture();

  await getBody(admin.patch(`/bots/${bot.id}`, { name: 'Press-08' }));

  expect(await getBody(bot.get('/bot/me'))).toMatchObject({
    name: 'Press-08',
    conversations: [{ id: bot.conversationId, title: 'Press-08' }],
  });
});

test("a revoked bot's name can be registered again", async () => {
  const { ecosystemId, admin, bot } = await createEcosystemFixture();
  await getBody(admin.post(`/bots/${bot.id}/revoke`));

  const response = await admin.post(`/ecosystems/${ecosystemId}/bots`, { name: 'Press-07' });

  expect(response.status).toBe(201);
});

test.each([
  ['patch', ''],
  ['get', '/diagnostics'],
  ['post', '/rotate-secret'],
  ['post', '/revoke'],
])('%s /bots/:id%s is for admins of the ecosystem', async (method, suffix) => {
  const { supervisor, bot } = await createEcosystemFixture();
  const { admin: nonMember } = await createEcosystemFixture();

  const responses = await Promise.all(
    [supervisor, nonMember].map((user) => user[method](`/bots/${bot.id}${suffix}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([403, 404]);
});

test('an admin sees only the number of chats that they do not belong to', async () => {
  const { ecosystemId, admin, supervisor, bot } = await createEcosystemFixture();
  await createChat(supervisor, ecosystemId, { botIds: [bot.id] });

  const diagnostics = await getBody(admin.get(`/bots/${bot.id}/diagnostics`));

  expect(diagnostics).toMatchObject({ conversations: [{ title: 'Press-07' }], hiddenConversationCount: 1 });
});

test('declared commands reach members in normalized form', async () => {
  const { operator, bot } = await createEcosystemFixture();
  const socket = await operator.connect();

  await getBody(bot.put('/bot/commands', { commands: [{ name: '/Status', description: 'Show the state' }] }));

  const { commands } = await socket.waitForEvent('bot:status', (payload) => payload.commands.length > 0);
  expect(commands).toEqual([
    { name: 'status', description: 'Show the state', usage: null, minRole: 'operator' },
  ]);
});

test.each([[['set speed']], [['status', 'STATUS']]])('the command names %j are refused', async (names) => {
  const { bot } = await createEcosystemFixture();

  const response = await bot.put('/bot/commands', {
    commands: names.map((name) => ({ name, description: 'x' })),
  });

  expect(response.status).toBe(400);
});
