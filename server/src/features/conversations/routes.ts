import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireRole } from '../ecosystems/access.js';
import { requireConversationRole } from './access.js';
import { getConversation } from './changes.js';
import { listConversations } from './queries.js';
import {
  createConversationRequestSchema,
  markReadRequestSchema,
  updateConversationRequestSchema,
} from './request-schemas.js';
import { conversationSchema } from './schemas.js';
import { createConversation, markConversationRead, updateConversation } from './service.js';

export const conversationRoutes = [
  defineRoute({
    method: 'get',
    path: '/ecosystems/:id/conversations',
    operationId: 'listConversations',
    summary: "List the caller's chats and topics, latest activity first",
    access: requireRole('operator'),
    params: idParamsSchema,
    response: createListSchema(conversationSchema),
    notFoundResponse: { items: [] },
    handle: async ({ context, caller }) => ({
      items: await listConversations(context.database, caller.userId, caller.ecosystemId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/ecosystems/:id/conversations',
    operationId: 'createConversation',
    summary: 'Create a chat, or as a supervisor a topic; an existing direct chat is returned',
    access: requireRole('operator'),
    params: idParamsSchema,
    body: createConversationRequestSchema,
    response: conversationSchema,
    status: 201,
    handle: ({ context, caller, body }) => createConversation(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id',
    operationId: 'getConversation',
    summary: 'Get a conversation',
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, caller, params }) => getConversation(context.database, caller.userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/conversations/:id',
    operationId: 'updateConversation',
    summary: 'Edit a conversation as its creator or a supervisor; archive or restore a topic as a supervisor',
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    body: updateConversationRequestSchema,
    response: conversationSchema,
    async handle({ context, caller, params, body }) {
      await updateConversation(context, caller, body);
      return getConversation(context.database, caller.userId, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/:id/read',
    operationId: 'markConversationRead',
    summary: "Move the caller's read mark forward",
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    body: markReadRequestSchema,
    response: conversationSchema,
    handle: ({ context, caller, body }) => markConversationRead(context, caller, body.lastReadAt),
  }),
];
