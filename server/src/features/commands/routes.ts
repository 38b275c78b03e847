import { defineRoute } from '../../http/route.js';
import { createListSchema } from '../../http/schemas.js';
import { requireBot } from '../bots/authentication.js';
import { pollCommands } from './poll.js';
import { deliveredCommandSchema, pollRequestSchema } from './schemas.js';

export const commandRoutes = [
  defineRoute({
    method: 'post',
    path: '/bot/commands/poll',
    operationId: 'pollCommands',
    summary: 'Wait for commands, mentions and card actions; each is delivered at most once',
    access: requireBot,
    body: pollRequestSchema,
    mapForm: (fields) => fields,
    response: createListSchema(deliveredCommandSchema),
    handle: async ({ context, caller, body, request }) => ({
      items: await pollCommands(context, caller.id, request, body.timeoutSeconds * 1_000),
    }),
  }),
];
