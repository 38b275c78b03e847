import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireEntityRole, requireRole } from '../ecosystems/access.js';
import { getCardTemplate, listCardTemplates } from './queries.js';
import {
  attachCardTemplateRequestSchema,
  cardTemplateSchema,
  createCardTemplateRequestSchema,
  templateCardParamsSchema,
  updateCardTemplateRequestSchema,
} from './schemas.js';
import {
  attachCardTemplate,
  createCardTemplate,
  deleteCardTemplate,
  detachCardTemplate,
  updateCardTemplate,
} from './service.js';

const requireTemplateAdmin = requireEntityRole('card_templates', 'admin');

export const cardTemplateRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/card-templates',
    operationId: 'listCardTemplates',
    summary: 'List the card templates',
    access: requireRole('admin'),
    params: idParamsSchema,
    response: createListSchema(cardTemplateSchema),
    notFoundResponse: { items: [] },
    handle: async ({ context, params }) => ({ items: await listCardTemplates(context.database, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/card-templates',
    operationId: 'createCardTemplate',
    summary: 'Create a card template',
    access: requireRole('admin'),
    params: idParamsSchema,
    body: createCardTemplateRequestSchema,
    response: cardTemplateSchema,
    status: 201,
    handle: ({ context, caller, body }) => createCardTemplate(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/card-templates/:id',
    operationId: 'getCardTemplate',
    summary: 'Get a card template',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    response: cardTemplateSchema,
    handle: ({ context, params }) => getCardTemplate(context.database, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/card-templates/:id',
    operationId: 'updateCardTemplate',
    summary: 'Edit a card template; its cards follow and keep their values',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    body: updateCardTemplateRequestSchema,
    response: cardTemplateSchema,
    handle: ({ context, caller, params, body }) => updateCardTemplate(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/card-templates/:id',
    operationId: 'deleteCardTemplate',
    summary: 'Detach a card template from its cards and delete it',
    access: requireTemplateAdmin,
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteCardTemplate(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/card-templates/:id/cards',
    operationId: 'attachCardTemplate',
    summary: "Attach a card template to a bot; a new card is posted in the bot's chat",
    access: requireTemplateAdmin,
    params: idParamsSchema,
    body: attachCardTemplateRequestSchema,
    response: cardTemplateSchema,
    handle: ({ context, caller, params, body }) => attachCardTemplate(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/card-templates/:id/cards/:cardId',
    operationId: 'detachCardTemplate',
    summary: 'Detach a card; it keeps its fields and values, and loses its alarm rules and actions',
    access: requireTemplateAdmin,
    params: templateCardParamsSchema,
    response: cardTemplateSchema,
    handle: ({ context, caller, params }) => detachCardTemplate(context, caller, params.id, params.cardId),
  }),
];
