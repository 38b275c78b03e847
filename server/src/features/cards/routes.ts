import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireBot } from '../bots/authentication.js';
import { requireCardReader } from './access.js';
import {
  mapReadingsForm,
  postCardRequestSchema,
  postReadingsRequestSchema,
  postReadingsResponseSchema,
} from './gateway-schemas.js';
import { fieldHistorySchema, historyQuerySchema } from './history-schemas.js';
import { getFieldHistory, listSparklines } from './history.js';
import { postCard } from './post-card.js';
import { getCard } from './queries.js';
import { postReadings } from './readings.js';
import { cardSchema, cardWithAccessSchema } from './schemas.js';

export const cardRoutes = [
  defineRoute({
    method: 'post',
    path: '/bot/readings',
    operationId: 'postReadings',
    summary: "Update a card's values, store their history and check them against its alarm rules",
    access: requireBot,
    body: postReadingsRequestSchema,
    mapForm: mapReadingsForm,
    response: postReadingsResponseSchema,
    handle: ({ context, caller, body }) => postReadings(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bot/cards',
    operationId: 'postCard',
    summary: 'Create a card with its message, or update the card with this key in place',
    access: requireBot,
    body: postCardRequestSchema,
    response: cardSchema,
    handle: ({ context, caller, body }) => postCard(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/:id',
    operationId: 'getCard',
    summary: 'Get a card',
    access: requireCardReader,
    params: idParamsSchema,
    response: cardWithAccessSchema,
    handle: async ({ context, caller, params }) => ({
      ...(await getCard(context.database, params.id)),
      canRunActions: caller.canRunActions,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/:id/history',
    operationId: 'getFieldHistory',
    summary: "Get a field's readings, downsampled to buckets with minimum, maximum and average",
    access: requireCardReader,
    params: idParamsSchema,
    query: historyQuerySchema,
    response: fieldHistorySchema,
    handle: ({ context, params, query }) => getFieldHistory(context.database, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/:id/sparklines',
    operationId: 'listSparklines',
    summary: 'List the last 30 minutes of every trend field',
    access: requireCardReader,
    params: idParamsSchema,
    response: createListSchema(fieldHistorySchema),
    handle: async ({ context, params }) => ({ items: await listSparklines(context.database, params.id) }),
  }),
];
