import { defineRoute } from '../../http/route.js';
import { requireBot } from './authentication.js';
import { getBot, listBotConversations } from './queries.js';
import { botProfileSchema, declareCommandsRequestSchema } from './schemas.js';
import { declareCommands } from './service.js';

export const botGatewayRoutes = [
  defineRoute({
    method: 'get',
    path: '/bot/me',
    operationId: 'getBotProfile',
    summary: 'Get the calling bot and its conversations',
    access: requireBot,
    response: botProfileSchema,
    handle: async ({ context, caller }) => ({
      ...(await getBot(context.database, caller.id)),
      conversations: await listBotConversations(context.database, caller.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/bot/commands',
    operationId: 'declareCommands',
    summary: 'Replace the commands that the app suggests for this bot',
    access: requireBot,
    body: declareCommandsRequestSchema,
    handle: ({ context, caller, body }) => declareCommands(context, caller.id, body.commands),
  }),
];
