import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { mediaSchema } from '../media/schemas.js';
import { messageCommandSchema } from './command-schema.js';

const senderTypeSchema = z.enum(['user', 'bot']);

export const mentionSchema = z
  .object({ type: senderTypeSchema, id: z.string(), name: z.string() })
  .meta({ id: 'Mention' });
export type Mention = z.output<typeof mentionSchema>;

export const quoteSchema = z
  .object({
    messageId: z.string(),
    senderType: senderTypeSchema,
    senderName: z.string(),
    excerpt: z.string(),
    attachment: mediaSchema.nullable().describe('The first attachment'),
    isAlarm: z.boolean(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.output<typeof quoteSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderType: senderTypeSchema,
    senderId: z.string(),
    senderName: z.string(),
    clientId: z.string(),
    body: z.string(),
    attachments: z.array(mediaSchema),
    mentions: z.array(mentionSchema),
    commands: z.array(messageCommandSchema).describe('One entry per bot that the message addresses'),
    cardId: z.string().nullable(),
    cardTitle: z.string().nullable(),
    alarmId: z.string().nullable(),
    parentId: z.string().nullable().describe("In a chat, the quoted message; in a topic, the thread's post"),
    quote: quoteSchema.nullable(),
    replyCount: z.number().describe('The size of the thread of a topic post'),
    lastReplyAt: timestampSchema.nullable(),
    pinned: z.boolean(),
    revision: z.number(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema).describe('Oldest first'),
    olderCursor: timestampSchema.nullable().describe('The next `before`; null if the start was reached'),
    newerCursor: timestampSchema.nullable().describe('The next `after`; null if the end was reached'),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.output<typeof messagePageSchema>;
