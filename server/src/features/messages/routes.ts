import type { FormFields } from '../../http/request-body.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireUser } from '../accounts/authentication.js';
import { requireBot } from '../bots/authentication.js';
import { requireConversationRole } from '../conversations/access.js';
import { getReadableMessage } from './access.js';
import { postBotMessage } from './bot-messages.js';
import { listMessages } from './paging.js';
import {
  listMessagesQuerySchema,
  postBotMessageRequestSchema,
  sendMessageRequestSchema,
  updateMessageRequestSchema,
} from './request-schemas.js';
import { messagePageSchema, messageSchema } from './schemas.js';
import { setMessagePinned } from './updates.js';
import { sendMessage } from './user-messages.js';

/** A form cannot tell a list of one from a single value, and old devices send unused fields empty. */
function mapBotMessageForm(fields: FormFields) {
  const { attachmentIds = [], ...others } = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== ''),
  );
  return { ...others, attachmentIds: [attachmentIds].flat() };
}

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    operationId: 'listMessages',
    summary: 'Read a page of messages; without a cursor, the newest',
    access: requireConversationRole('operator'),
    params: idParamsSchema,
    query: listMessagesQuerySchema,
    response: messagePageSchema,
    notFoundResponse: { items: [], olderCursor: null, newerCursor: null },
    handle: ({ context, params, query }) => listMessages(context.database, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/messages',
    operationId: 'sendMessage',
    summary: 'Send a message; a repeated clientId returns the stored one',
    access: requireUser,
    body: sendMessageRequestSchema,
    response: messageSchema,
    status: 201,
    handle: ({ context, caller, body }) => sendMessage(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/messages/:id',
    operationId: 'getMessage',
    summary: 'Get a message',
    access: requireUser,
    params: idParamsSchema,
    response: messageSchema,
    handle: ({ context, caller, params }) => getReadableMessage(context.database, caller.userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/messages/:id',
    operationId: 'updateMessage',
    summary: 'Pin or unpin a message, as a supervisor',
    access: requireUser,
    params: idParamsSchema,
    body: updateMessageRequestSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) => setMessagePinned(context, caller, params.id, body.pinned),
  }),
  defineRoute({
    method: 'post',
    path: '/bot/messages',
    operationId: 'postBotMessage',
    summary: 'Post a message; a repeated clientId returns the stored one',
    access: requireBot,
    body: postBotMessageRequestSchema,
    mapForm: mapBotMessageForm,
    response: messageSchema,
    status: 201,
    handle: ({ context, caller, body }) => postBotMessage(context, caller, body),
  }),
];
