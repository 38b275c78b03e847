import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { requireConversationRole } from './access.js';
import { getConversation } from './changes.js';
import { listConversationMembers } from './member-queries.js';
import { addMembers, removeBot, removeUser } from './member-service.js';
import { addMembersRequestSchema, botParamsSchema, memberParamsSchema } from './request-schemas.js';
import { conversationMemberSchema, conversationSchema } from './schemas.js';

export const conversationMemberRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations/:id/members',
    operationId: 'listConversationMembers',
    summary: 'List the people who can read a conversation',
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    response: createListSchema(conversationMemberSchema),
    notFoundResponse: { items: [] },
    handle: async ({ context, params }) => ({
      items: await listConversationMembers(context.database, params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/:id/members',
    operationId: 'addConversationMembers',
    summary: 'Add people as the creator or a supervisor, and bots as a supervisor',
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    body: addMembersRequestSchema,
    response: conversationSchema,
    async handle({ context, caller, params, body }) {
      await addMembers(context, caller, body);
      return getConversation(context.database, caller.userId, params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/conversations/:id/members/:userId',
    operationId: 'removeConversationMember',
    summary: 'Leave a conversation, or remove a person as its creator or a supervisor',
    access: requireConversationRole('operator'),
    params: memberParamsSchema,
    handle: ({ context, caller, params }) => removeUser(context, caller, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/conversations/:id/bots/:botId',
    operationId: 'removeConversationBot',
    summary: 'Remove a bot from a conversation',
    access: requireConversationRole('supervisor'),
    params: botParamsSchema,
    handle: ({ context, caller, params }) => removeBot(context, caller, params.botId),
  }),
];
