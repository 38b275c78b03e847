import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchAllMessages, type SearchRequest } from '../../src/features/search/queries.js';
import {
  createChat,
  createDirectChat,
  createTopic,
  sendMessage,
} from '../conversations/conversation-steps.js';
import { getBody } from '../support/clients.js';
import { createEcosystemFixture } from '../support/fixtures.js';
import { testServer } from '../support/test-server.js';
import { DAY_MS } from '../support/time.js';

const { database } = testServer.context;

/** The periods of 1, 7 and 91 days all start at this time. */
const PERIOD_START_MS = 225 * 91 * DAY_MS;
/** Longer than a key of the index. */
const LONG_PREFIX = 'x'.repeat(40);
const WORDS = ['press', 'pressure', 'pump', 'oil', '07', '070', `${LONG_PREFIX}a`, `${LONG_PREFIX}b`];

interface StoredMessage {
  id: string;
  conversationId: string;
  body: string;
  createdAt: string;
}

async function replaceMessages(messages: StoredMessage[]) {
  await database.execute('delete from messages');
  await database.execute(
    `insert into messages (id, conversation_id, sender_type, sender_id, sender_name, client_id, body, created_at)
     select id, "conversationId", 'user', 'author', 'Author', id, body, "createdAt"
     from json_to_recordset($1) as message (id uuid, "conversationId" uuid, body text, "createdAt" timestamptz)`,
    [JSON.stringify(messages)],
  );
  await database.execute(
    `update conversations c
     set last_message_at = (select max(created_at) from messages where conversation_id = c.id)`,
  );
}

async function createConversations() {
  const { ecosystemId, admin, supervisor, operator, bot } = await createEcosystemFixture();
  const foreign = await createEcosystemFixture();
  const topic = await createTopic(supervisor, ecosystemId);
  const ownChat = await createChat(operator, ecosystemId);
  const directChat = await createDirectChat(operator, ecosystemId, admin);
  const otherChat = await createChat(admin, ecosystemId);
  const readableIds = [bot.conversationId, topic.id, ownChat.id, directChat.id];
  return {
    ecosystemId,
    operator,
    readableIds,
    allIds: [...readableIds, otherChat.id, foreign.bot.conversationId],
  };
}

/** Several times lie on each side of a period's start, and conversations share them. */
const createdAtArbitrary = fc
  .tuple(fc.integer({ min: -2, max: 2 }), fc.constantFrom(-1, 0, 1, 3 * DAY_MS, 3 * DAY_MS + 1))
  .map(([week, offsetMs]) => new Date(PERIOD_START_MS + week * 7 * DAY_MS + offsetMs).toISOString());

function createMessagesArbitrary(conversationIds: string[]) {
  const message = fc.record({
    conversationId: fc.constantFrom(...conversationIds),
    body: fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 5 }).map((words) => words.join(' ')),
    createdAt: createdAtArbitrary,
  });
  const selector = ({ conversationId, createdAt }) => conversationId + createdAt;
  return fc.uniqueArray(message, { selector, maxLength: 60, size: 'max' });
}

const prefixArbitrary = fc
  .tuple(fc.constantFrom(...WORDS), fc.constantFrom(1, 2, 5, Infinity))
  .map(([word, length]) => word.slice(0, length));
const termArbitrary = fc.oneof(
  { arbitrary: prefixArbitrary, weight: 3 },
  fc.tuple(prefixArbitrary, prefixArbitrary).map((parts) => parts.join('-')),
);

function matchesTerm(body: string, term: string): boolean {
  const words = body.split(' ');
  return words.some((_, start) =>
    term.split('-').every((part, index) => words[start + index]?.startsWith(part)),
  );
}

function searchNaively(messages: StoredMessage[], readableIds: string[], terms: string[]): string[] {
  return messages
    .filter(({ conversationId }) => readableIds.includes(conversationId))
    .filter(({ body }) => terms.every((term) => matchesTerm(body, term)))
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1))
    .map(({ id }) => id);
}

async function searchEveryPage(request: SearchRequest): Promise<string[]> {
  const page = await searchAllMessages(database, request);
  const ids = page.map(({ id }) => id);
  if (page.length < request.limit) return ids;
  return [...ids, ...(await searchEveryPage({ ...request, before: page[request.limit - 1] ?? null }))];
}

test('the pages from the word index equal a naive search', async () => {
  const { ecosystemId, operator, readableIds, allIds } = await createConversations();
  const property = fc.asyncProperty(
    createMessagesArbitrary(allIds),
    fc.array(termArbitrary, { minLength: 1, maxLength: 2 }),
    fc.integer({ min: 1, max: 8 }),
    async (contents, terms, limit) => {
      const messages = contents.map((content) => ({ id: randomUUID(), ...content }));
      await replaceMessages(messages);

      const text = terms.join(' ');
      const ids = await searchEveryPage({ userId: operator.id, ecosystemId, text, before: null, limit });

      expect(ids).toEqual(searchNaively(messages, readableIds, terms));
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 50 });
});

test('a message with a word near the length limit of a key is stored and found', async () => {
  const { ecosystemId, operator, bot } = await createEcosystemFixture();
  const message = await sendMessage(operator, bot.conversationId, 'y'.repeat(2040));

  const { messages } = await getBody(operator.get(`/ecosystems/${ecosystemId}/search?q=${'y'.repeat(100)}`));

  expect(messages).toMatchObject([{ id: message.id }]);
});
