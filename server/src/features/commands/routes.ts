import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireBot } from '../bots/authentication.js';
import { requireCardReader } from '../cards/access.js';
import { listRecentCardActions } from './action-queries.js';
import { startCardAction } from './card-actions.js';
import { pollCommands } from './poll.js';
import { replyToCommand } from './reply.js';
import {
  cardActionRequestSchema,
  cardActionSchema,
  deliveredCommandSchema,
  pollRequestSchema,
  replyRequestSchema,
} from './schemas.js';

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
  defineRoute({
    method: 'post',
    path: '/bot/commands/:id/reply',
    operationId: 'replyToCommand',
    summary: 'Report the result of a delivered command, mention or card action',
    access: requireBot,
    params: idParamsSchema,
    body: replyRequestSchema,
    mapForm: (fields) => fields,
    handle: ({ context, caller, params, body }) => replyToCommand(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/:id/actions',
    operationId: 'listCardActions',
    summary: 'List the recent actions of a card, newest first',
    access: requireCardReader,
    params: idParamsSchema,
    response: createListSchema(cardActionSchema),
    notFoundResponse: { items: [] },
    handle: async ({ context, params }) => ({
      items: await listRecentCardActions(context.database, params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/cards/:id/actions',
    operationId: 'startCardAction',
    summary: "Send an action to the card's bot; a repeated clientId returns the stored action",
    access: requireCardReader,
    params: idParamsSchema,
    body: cardActionRequestSchema,
    response: cardActionSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => startCardAction(context, caller, params.id, body),
  }),
];
