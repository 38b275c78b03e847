import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';

export const messageCommandSchema = z
  .object({
    id: z.string(),
    botId: z.string(),
    botName: z.string(),
    status: z.enum(['sent', 'done', 'failed']),
    failureReason: z.enum(['timeout', 'bot_error']).nullable(),
    wasDelivered: z.boolean().describe('After a timeout, true means that the machine may have run it'),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'MessageCommand' });
export type MessageCommand = z.output<typeof messageCommandSchema>;
