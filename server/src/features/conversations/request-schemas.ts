import { z } from 'zod';
import { createTextSchema, idSchema, timestampInputSchema } from '../../http/schemas.js';
import { userIdSchema } from '../accounts/schemas.js';
import { conversationKindSchema } from './schemas.js';

const MAX_TITLE_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 500;
const MAX_MEMBERS_PER_REQUEST = 2_000;
const MAX_BOTS_PER_REQUEST = 100;

const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);
/** An empty description clears it. */
const descriptionSchema = createTextSchema(0, MAX_DESCRIPTION_LENGTH).nullable();

export const addMembersRequestSchema = z.object({
  memberIds: z.array(userIdSchema).max(MAX_MEMBERS_PER_REQUEST).default([]),
  botIds: z.array(idSchema).max(MAX_BOTS_PER_REQUEST).default([]),
});
export type AddMembersRequest = z.output<typeof addMembersRequestSchema>;

export const createConversationRequestSchema = addMembersRequestSchema.extend({
  kind: conversationKindSchema,
  title: titleSchema.optional().describe('Without it, a chat with one other member is their direct chat'),
  description: descriptionSchema.optional(),
  isOpen: z.boolean().optional().describe('Defaults to true for a topic without memberIds, otherwise false'),
});
export type CreateConversationRequest = z.output<typeof createConversationRequestSchema>;

export const updateConversationRequestSchema = z.object({
  title: titleSchema.optional(),
  description: descriptionSchema.optional(),
  archived: z.boolean().optional().describe('Topics only'),
});
export type UpdateConversationRequest = z.output<typeof updateConversationRequestSchema>;

export const markReadRequestSchema = z.object({ lastReadAt: timestampInputSchema });
export const memberParamsSchema = z.object({ id: idSchema, userId: userIdSchema });
export const botParamsSchema = z.object({ id: idSchema, botId: idSchema });
