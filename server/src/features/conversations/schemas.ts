import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { roleSchema } from '../ecosystems/roles.js';
import { messageSchema } from '../messages/schemas.js';

export const conversationKindSchema = z.enum(['chat', 'topic']);

/** The part of a conversation that does not depend on a reader's read mark. */
export const conversationUpdateSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    kind: conversationKindSchema,
    title: z.string().describe("For a direct chat, the other person's name"),
    description: z.string().nullable(),
    isOpen: z.boolean().describe('Open to the whole ecosystem, including people who join later'),
    isDirect: z.boolean(),
    directUserId: z.string().nullable().describe('For a direct chat, the other person'),
    ownerBotId: z.string().nullable().describe('The bot whose own chat this is'),
    botIds: z.array(z.string()),
    memberCount: z.number().nullable().describe('The number of people; null if open'),
    archived: z.boolean(),
    createdBy: z.string(),
    createdAt: timestampSchema,
    revision: z.number(),
  })
  .meta({ id: 'ConversationUpdate' });
export type ConversationUpdate = z.output<typeof conversationUpdateSchema>;

export const conversationSchema = conversationUpdateSchema
  .extend({
    lastReadAt: timestampSchema,
    unreadCount: z.number().describe('Messages from others after lastReadAt, counted up to 100'),
    lastMessage: messageSchema.nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.output<typeof conversationSchema>;

export const conversationRemovalSchema = z
  .object({ id: z.string(), ecosystemId: z.string() })
  .meta({ id: 'ConversationRemoval' });

export const conversationMemberSchema = z
  .object({ userId: z.string(), displayName: z.string(), role: roleSchema, profile: z.string().nullable() })
  .meta({ id: 'ConversationMember' });
export type ConversationMember = z.output<typeof conversationMemberSchema>;
