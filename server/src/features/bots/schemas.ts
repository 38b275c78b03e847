import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';

export const botSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    conversationId: z.string(),
    name: z.string(),
    description: z.string(),
    status: z.enum(['active', 'revoked']),
    lastSeenAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    revision: z.number(),
  })
  .meta({ id: 'Bot' });
export type Bot = z.output<typeof botSchema>;

export const botWithSecretSchema = z
  .object({ bot: botSchema, secret: z.string() })
  .meta({ id: 'BotWithSecret' });
export type BotWithSecret = z.output<typeof botWithSecretSchema>;

export const registerBotRequestSchema = z.object({
  name: createTextSchema(1, 60),
  description: createTextSchema(0, 200).default(''),
});
export type RegisterBotRequest = z.output<typeof registerBotRequestSchema>;
