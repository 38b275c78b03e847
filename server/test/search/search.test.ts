import { beforeAll, describe, expect, test } from 'vitest';
import {
  createChat,
  createDirectChat,
  createTopic,
  sendMessage,
} from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';

function requestSearch(user, ecosystemId: string, q: string, before?: string) {
  return getBody(user.get(`/ecosystems/${ecosystemId}/search`).query({ q, before }));
}

describe('matching', () => {
  const bodies = [
    'Ölstand an Press-07 prüfen',
    'Press-03 stopped at 07:00',
    'Revisión de la válvula',
    'Straße gesperrt',
    'Насос остановлен',
    'x'.repeat(4000),
  ];
  let fixture: Awaited<ReturnType<typeof createEcosystemFixture>>;

  beforeAll(async () => {
    fixture = await createEcosystemFixture();
    for (const body of bodies) await sendMessage(fixture.operator, fixture.bot.conversationId, body);
  });

  test.each([
    ['olstand', ['Ölstand an Press-07 prüfen']],
    ['ÖLST', ['Ölstand an Press-07 prüfen']],
    ['stand', []],
    ['press-07', ['Ölstand an Press-07 prüfen']],
    ['press', ['Press-03 stopped at 07:00', 'Ölstand an Press-07 prüfen']],
    ['  valvula   revision ', ['Revisión de la válvula']],
    ['va\u0301lvula', ['Revisión de la válvula']],
    ['valvula press', []],
    ['strasse', ['Straße gesperrt']],
    ['насос', ['Насос остановлен']],
    ["'stopped' & (at):*", ['Press-03 stopped at 07:00']],
    ['%', []],
    ['', []],
  ])('%j finds %j', async (q, expectedBodies) => {
    const { messages } = await requestSearch(fixture.operator, fixture.ecosystemId, q);

    expect(messages.map(({ body }) => body)).toEqual(expectedBodies);
  });
});

test("conversations are found by title, and direct chats by the other person's name", async () => {
  const { ecosystemId, supervisor, operator } = await createEcosystemFixture();
  await createTopic(supervisor, ecosystemId, { title: 'Brandschutz' });
  await createDirectChat(supervisor, ecosystemId, operator);

  const { conversations } = await requestSearch(operator, ecosystemId, 'brand');

  expect(conversations).toMatchObject([{ title: 'Lena Brandt' }, { title: 'Brandschutz' }]);
});

test('a reply in a thread is found with its post', async () => {
  const { ecosystemId, supervisor } = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId);
  const post = await sendMessage(supervisor, topic.id, 'Near miss');
  await sendMessage(supervisor, topic.id, 'Mirror ordered', { parentId: post.id });

  const { messages } = await requestSearch(supervisor, ecosystemId, 'mirror');

  expect(messages).toMatchObject([{ conversationId: topic.id, parentId: post.id }]);
});

test('a chat that the user does not belong to is not searched, even for an admin', async () => {
  const { ecosystemId, admin, operator } = await createEcosystemFixture();
  const chat = await createChat(operator, ecosystemId, { title: 'Birthday' });
  await sendMessage(operator, chat.id, 'Birthday cake');

  expect(await requestSearch(admin, ecosystemId, 'birthday')).toMatchObject({
    conversations: [],
    messages: [],
  });
});

test.each(['own', 'foreign'])('a search in the %s ecosystem finds nothing of a foreign one', async (name) => {
  const fixtures = { own: await createEcosystemFixture(), foreign: await createEcosystemFixture() };
  const topic = await createTopic(fixtures.foreign.admin, fixtures.foreign.ecosystemId, { title: 'Primer' });
  await sendMessage(fixtures.foreign.admin, topic.id, 'Primer recipe');

  const results = await requestSearch(fixtures.own.admin, fixtures[name].ecosystemId, 'primer');

  expect(results).toMatchObject({ conversations: [], messages: [] });
});

test('pages continue without a gap or a repeat', async () => {
  const { ecosystemId, operator, bot } = await createEcosystemFixture();
  for (let index = 1; index <= 22; index++) await sendMessage(operator, bot.conversationId, `Batch ${index}`);

  const firstPage = await requestSearch(operator, ecosystemId, 'batch');
  const secondPage = await requestSearch(operator, ecosystemId, 'batch', firstPage.nextCursor);

  expect(firstPage.messages.at(-1).body).toBe('Batch 3');
  expect(secondPage).toMatchObject({
    messages: [{ body: 'Batch 2' }, { body: 'Batch 1' }],
    nextCursor: null,
  });
});
