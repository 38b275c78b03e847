import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { getBot, listBots } from './queries.js';
import { botSchema, botWithSecretSchema, registerBotRequestSchema } from './schemas.js';
import { registerBot } from './service.js';

export const botRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/bots',
    operationId: 'listBots',
    summary: 'List the bots',
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(botSchema),
    outsiderResponse: { items: [] },
    handle: async ({ context, params }) => ({ items: await listBots(context.database, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/bots',
    operationId: 'registerBot',
    summary: 'Register a bot with its own chat; the secret is returned only here',
    access: requireRole('admin'),
    params: idParamsSchema,
    body: registerBotRequestSchema,
    response: botWithSecretSchema,
    status: 201,
    handle: ({ context, caller, body }) => registerBot(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/bots/:id',
    operationId: 'getBot',
    summary: 'Get a bot',
    access: requireEntityRole('bots', 'operator'),
    params: idParamsSchema,
    response: botSchema,
    handle: ({ context, params }) => getBot(context.database, params.id),
  }),
];
