import { randomUUID } from 'node:crypto';
import { getBody } from '../support/clients.js';
import { generateName } from './access-fixture.js';
import {
  CARD_FIELDS,
  createBot,
  createCard,
  createCardTemplate,
  createCardWithAction,
  createCardWithReading,
  createCommand,
  createMessage,
} from './entities.js';
import { ADMINS, BOTS, CHAT_MEMBERS, createListPolicy, MEMBERS, type RouteTable } from './policies.js';

export const botRoutes: RouteTable = {
  'GET /ecosystems/{id}/bots': [createListPolicy(MEMBERS), ({ ecosystemId }) => ({ id: ecosystemId })],
  'POST /ecosystems/{id}/bots': [
    ADMINS,
    ({ ecosystemId }) => ({ id: ecosystemId, body: { name: generateName() } }),
  ],
  'GET /bots/{id}': [MEMBERS, ({ bot }) => ({ id: bot.id })],
  'PATCH /bots/{id}': [ADMINS, ({ bot }) => ({ id: bot.id, body: { description: 'Bay 2' } })],
  'GET /bots/{id}/diagnostics': [ADMINS, ({ bot }) => ({ id: bot.id })],
  'POST /bots/{id}/rotate-secret': [
    ADMINS,
    async (fixture) => ({ id: (await createBot(fixture)).id, body: {} }),
  ],
  'POST /bots/{id}/revoke': [ADMINS, async (fixture) => ({ id: (await createBot(fixture)).id })],

  'GET /bot/me': [BOTS],
  'PUT /bot/commands': [BOTS, () => ({ body: { commands: [{ name: 'status', description: 'State' }] } })],
  'POST /bot/messages': [BOTS, () => ({ body: { body: 'Running' } })],
  'POST /bot/media': [BOTS, () => ({ hasFile: true })],
  'POST /bot/alarms': [BOTS, () => ({ body: { severity: 'info' } })],
  'POST /bot/cards': [BOTS, () => ({ body: { title: 'Status', fields: CARD_FIELDS } })],
  'POST /bot/readings': [
    BOTS,
    async (fixture) => ({
      body: { cardKey: (await createCard(fixture)).key, readings: [{ key: 'oil', value: 61 }] },
    }),
  ],
  'POST /bot/commands/poll': [
    BOTS,
    async (fixture) => {
      await createMessage(fixture, { body: '/status' });
      return { body: { timeoutSeconds: 0 } };
    },
  ],
  'POST /bot/commands/{id}/reply': [
    BOTS,
    async (fixture) => ({ id: (await createCommand(fixture)).id, body: { status: 'done' } }),
  ],

  'GET /cards/{id}': [CHAT_MEMBERS, async (fixture) => ({ id: (await createCard(fixture)).id })],
  'GET /cards/{id}/history': [
    CHAT_MEMBERS,
    async (fixture) => ({ id: (await createCardWithReading(fixture)).id, query: { fieldKey: 'oil' } }),
  ],
  'GET /cards/{id}/sparklines': [
    CHAT_MEMBERS,
    async (fixture) => ({ id: (await createCardWithReading(fixture)).id }),
  ],
  'GET /cards/{id}/actions': [
    createListPolicy(CHAT_MEMBERS),
    async (fixture) => ({ id: (await createCardWithAction(fixture)).id }),
  ],
  'POST /cards/{id}/actions': [
    CHAT_MEMBERS,
    async (fixture) => ({
      id: (await createCard(fixture)).id,
      body: { actionId: 'reset', clientId: randomUUID() },
    }),
  ],

  'GET /ecosystems/{id}/card-templates': [
    createListPolicy(ADMINS),
    async (fixture) => {
      await createCardTemplate(fixture);
      return { id: fixture.ecosystemId };
    },
  ],
  'POST /ecosystems/{id}/card-templates': [
    ADMINS,
    ({ ecosystemId }) => ({
      id: ecosystemId,
      body: { key: generateName(), name: generateName(), fields: CARD_FIELDS },
    }),
  ],
  'GET /card-templates/{id}': [ADMINS, async (fixture) => ({ id: (await createCardTemplate(fixture)).id })],
  'PUT /card-templates/{id}': [
    ADMINS,
    async (fixture) => ({
      id: (await createCardTemplate(fixture)).id,
      body: { name: generateName(), fields: CARD_FIELDS },
    }),
  ],
  'DELETE /card-templates/{id}': [
    ADMINS,
    async (fixture) => ({ id: (await createCardTemplate(fixture)).id }),
  ],
  'POST /card-templates/{id}/cards': [
    ADMINS,
    async (fixture) => ({ id: (await createCardTemplate(fixture)).id, body: { botId: fixture.bot.id } }),
  ],
  'DELETE /card-templates/{id}/cards/{cardId}': [
    ADMINS,
    async (fixture) => {
      const { id } = await createCardTemplate(fixture);
      const { cards } = await getBody(
        fixture.setupAdmin.post(`/card-templates/${id}/cards`, { botId: fixture.bot.id }),
      );
      return { id, cardId: cards[0].id };
    },
  ],
};
