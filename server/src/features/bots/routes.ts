import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { botDiagnosticsSchema } from './activity-schemas.js';
import { getBotDiagnostics } from './diagnostics.js';
import { getBot, listBots } from './queries.js';
import {
  botSchema,
  botWithSecretSchema,
  registerBotRequestSchema,
  rotateSecretRequestSchema,
  updateBotRequestSchema,
} from './schemas.js';
import { registerBot, revokeBot, rotateBotSecret, updateBot } from './service.js';

export const botRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/bots',
    operationId: 'listBots',
    summary: 'List the bots',
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(botSchema),
    notFoundResponse: { items: [] },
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
  defineRoute({
    method: 'patch',
    path: '/bots/:id',
    operationId: 'updateBot',
    summary: 'Change the name, the description or the heartbeat timeout of a bot',
    access: requireEntityRole('bots', 'admin'),
    params: idParamsSchema,
    body: updateBotRequestSchema,
    response: botSchema,
    handle: ({ context, caller, params, body }) => updateBot(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/bots/:id/diagnostics',
    operationId: 'getBotDiagnostics',
    summary: 'Get the recent activity, the typical reply time and the conversations of a bot',
    access: requireEntityRole('bots', 'admin'),
    params: idParamsSchema,
    response: botDiagnosticsSchema,
    handle: ({ context, caller, params }) => getBotDiagnostics(context, params.id, caller.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/bots/:id/rotate-secret',
    operationId: 'rotateBotSecret',
    summary: 'Replace the secret; the new one is returned only here',
    access: requireEntityRole('bots', 'admin'),
    params: idParamsSchema,
    body: rotateSecretRequestSchema,
    response: botWithSecretSchema,
    handle: ({ context, caller, params, body }) =>
      rotateBotSecret(context, caller, params.id, body.gracePeriodHours),
  }),
  defineRoute({
    method: 'post',
    path: '/bots/:id/revoke',
    operationId: 'revokeBot',
    summary: 'Revoke a bot permanently',
    access: requireEntityRole('bots', 'admin'),
    params: idParamsSchema,
    response: botSchema,
    handle: ({ context, caller, params }) => revokeBot(context, caller, params.id),
  }),
];
