import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { mediaSchema } from '../media/schemas.js';

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderType: z.enum(['user', 'bot']),
    senderId: z.string(),
    senderName: z.string(),
    clientId: z.string(),
    body: z.string(),
    attachments: z.array(mediaSchema),
    cardId: z.string().nullable(),
    cardTitle: z.string().nullable(),
    alarmId: z.string().nullable(),
    parentId: z.string().nullable(),
    pinned: z.boolean(),
    revision: z.number(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;
