import { z } from 'zod';
import { acceptAnyCase, acceptNumericString } from '../../http/lenient-schemas.js';
import { clientIdSchema, timestampInputSchema, timestampSchema } from '../../http/schemas.js';
import { roleSchema } from '../ecosystems/roles.js';
import { messageCommandSchema } from '../messages/command-schema.js';
import { messageBodySchema } from '../messages/request-schemas.js';

const MAX_POLL_TIMEOUT_SECONDS = 25;

const replyStatusSchema = z.enum(['done', 'failed']);
const actionInputSchema = z.union([z.number(), z.string()]);

const commandReplySchema = z
  .object({ status: replyStatusSchema, body: z.string(), isLate: z.boolean() })
  .meta({ id: 'CommandReply' });
export type CommandReply = z.output<typeof commandReplySchema>;

export const cardActionSchema = z
  .object({
    ...messageCommandSchema.omit({ botId: true, botName: true }).shape,
    cardId: z.string(),
    actionId: z.string(),
    label: z.string(),
    clientId: z.string(),
    userId: z.string(),
    userName: z.string(),
    input: actionInputSchema.nullable(),
    reply: commandReplySchema.nullable(),
    createdAt: timestampSchema,
    revision: z.number(),
  })
  .meta({ id: 'CardAction' });
export type CardAction = z.output<typeof cardActionSchema>;

export const botReplySchema = z
  .object({
    ...commandReplySchema.shape,
    commandId: z.string(),
    botId: z.string(),
    conversationId: z.string(),
  })
  .meta({ id: 'BotReply' });

const textCommandContentSchema = z.object({
  kind: z.literal('command'),
  text: z.string(),
  /** In lowercase and without the slash. */
  command: z.string(),
  arguments: z.string(),
});
const mentionContentSchema = z.object({ kind: z.literal('mention'), text: z.string() });
const actionContentSchema = z.object({
  kind: z.literal('action'),
  cardKey: z.string(),
  actionId: z.string(),
  command: z.string(),
  input: actionInputSchema.nullable(),
});
export type MessageCommandContent = z.output<typeof textCommandContentSchema | typeof mentionContentSchema>;
export type CommandContent = MessageCommandContent | z.output<typeof actionContentSchema>;

const deliveryShape = {
  id: z.string(),
  conversationId: z.string(),
  user: z.object({
    id: z.string(),
    displayName: z.string(),
    role: roleSchema,
    profile: z.string().nullable(),
  }),
  expiresInMs: z.number(),
};

export const deliveredCommandSchema = z
  .discriminatedUnion('kind', [
    textCommandContentSchema.extend(deliveryShape),
    mentionContentSchema.extend(deliveryShape),
    actionContentSchema.extend(deliveryShape),
  ])
  .meta({ id: 'DeliveredCommand' });
export type DeliveredCommand = z.output<typeof deliveredCommandSchema>;

export const pollRequestSchema = z.object({
  timeoutSeconds: acceptNumericString(z.number().min(0).max(MAX_POLL_TIMEOUT_SECONDS)).default(
    MAX_POLL_TIMEOUT_SECONDS,
  ),
});

export const replyRequestSchema = z.object({
  status: acceptAnyCase(replyStatusSchema),
  body: messageBodySchema.default(''),
  cardKey: z.string().trim().optional(),
});
export type ReplyRequest = z.output<typeof replyRequestSchema>;

export const cardActionRequestSchema = z.object({
  actionId: z.string(),
  clientId: clientIdSchema,
  input: actionInputSchema.nullable().default(null),
  expiresAt: timestampInputSchema.optional(),
});
export type CardActionRequest = z.output<typeof cardActionRequestSchema>;
