import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { botConversationSchema } from './schemas.js';

export const botRefusalSchema = z
  .object({
    reason: z.enum([
      'parameter_missing',
      'parameter_not_numeric',
      'parameter_not_an_option',
      'parameter_invalid',
      'body_malformed',
      'body_too_large',
      'unsupported_type',
      'rate_limited',
      'not_found',
      'unknown_route',
      'secret_replaced',
      'bot_revoked',
      'other',
    ]),
    parameter: z.string().nullable(),
    /** The method and the path pattern: `POST /bot/alarms`. */
    route: z.string(),
    /** The error message that the bot received. */
    message: z.string(),
  })
  .meta({ id: 'BotRefusal' });
export type BotRefusal = z.output<typeof botRefusalSchema>;

export const botActivitySchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'connected',
      'alarm_raised',
      'alarm_resolved',
      'message_posted',
      'card_posted',
      'readings_sent',
      'media_uploaded',
      'commands_declared',
      'command_answered',
      'mention_answered',
      'action_answered',
      'refused',
    ]),
    subject: z.string().nullable(),
    refusal: botRefusalSchema.nullable(),
    count: z.number(),
    lastOccurredAt: timestampSchema,
  })
  .meta({ id: 'BotActivity' });
export type BotActivity = z.output<typeof botActivitySchema>;

export const botDiagnosticsSchema = z
  .object({
    lastSeenAt: timestampSchema.nullable(),
    typicalReplyMs: z.number().nullable(),
    /** Null unless the previous secret is still valid. */
    previousSecretExpiresAt: timestampSchema.nullable(),
    activities: z.array(botActivitySchema),
    conversations: z.array(botConversationSchema),
    /** The bot's conversations that the caller cannot read. */
    hiddenConversationCount: z.number(),
  })
  .meta({ id: 'BotDiagnostics' });
export type BotDiagnostics = z.output<typeof botDiagnosticsSchema>;
