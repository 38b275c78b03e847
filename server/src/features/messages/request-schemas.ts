import { z } from 'zod';
import {
  clientIdSchema,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  pageSizeSchema,
  timestampInputSchema,
} from '../../http/schemas.js';

const MAX_BODY_LENGTH = 4000;
const MAX_ATTACHMENT_COUNT = 10;

export const messageBodySchema = createTextSchema(0, MAX_BODY_LENGTH);

const attachmentIdsSchema = z
  .array(idSchema)
  .max(MAX_ATTACHMENT_COUNT)
  .refine(hasUniqueValues, 'expected each ID once');

export const sendMessageRequestSchema = z
  .object({
    conversationId: idSchema,
    clientId: clientIdSchema,
    body: messageBodySchema.default(''),
    attachmentIds: attachmentIdsSchema.default([]),
    parentId: idSchema.nullish(),
    expiresAt: timestampInputSchema.optional().describe('A command that first arrives later is refused'),
  })
  .refine((request) => request.body !== '' || request.attachmentIds.length > 0, {
    path: ['body'],
    message: 'may be empty only with an attachment',
  });
export type SendMessageRequest = z.output<typeof sendMessageRequestSchema>;

export const postBotMessageRequestSchema = z
  .object({
    body: messageBodySchema.default(''),
    conversationId: idSchema.optional().describe("Defaults to the bot's own chat"),
    clientId: clientIdSchema.optional(),
    cardKey: createTextSchema(1, 100).optional(),
    attachmentIds: attachmentIdsSchema.default([]),
  })
  .refine((request) => request.body !== '' || request.attachmentIds.length > 0 || request.cardKey, {
    path: ['body'],
    message: 'may be empty only with an attachment or a card',
  });
export type PostBotMessageRequest = z.output<typeof postBotMessageRequestSchema>;

export const messageFilterSchema = z.enum(['posts', 'pinned', 'attachments', 'modified']);
export type MessageFilter = z.output<typeof messageFilterSchema>;

export const listMessagesQuerySchema = z
  .object({
    before: timestampInputSchema.optional().describe('Exclusive; alone, gives the newest messages before it'),
    after: timestampInputSchema.optional().describe('Exclusive; gives the oldest messages after it'),
    around: idSchema.optional().describe('The ID of the message in the middle of the page'),
    limit: pageSizeSchema,
    parentId: idSchema.optional().describe('Only the replies to this message'),
    filter: messageFilterSchema
      .optional()
      .describe('`posts`: no replies. `modified`: changed since sending (pin, reply count, command state)'),
  })
  .refine((query) => !query.around || !(query.before ?? query.after), {
    path: ['around'],
    message: 'cannot be combined with before or after',
  });
export type ListMessagesQuery = z.output<typeof listMessagesQuerySchema>;

export const updateMessageRequestSchema = z.object({ pinned: z.boolean() });
