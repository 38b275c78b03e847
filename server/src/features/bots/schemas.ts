import { z } from 'zod';
import { acceptAnyCase } from '../../http/lenient-schemas.js';
import { createTextSchema, hasUniqueValues, timestampSchema } from '../../http/schemas.js';
import { roleSchema } from '../ecosystems/roles.js';

const MAX_DECLARED_COMMANDS = 50;
const MIN_HEARTBEAT_TIMEOUT_SECONDS = 60;
const MAX_HEARTBEAT_TIMEOUT_SECONDS = 7 * 24 * 3_600;

/** The characters of a command's name, as the content of a regular expression's character class. */
export const COMMAND_NAME_CHARACTERS = String.raw`\p{L}\p{N}_-`;

export const declaredCommandSchema = z
  .object({ name: z.string(), description: z.string(), usage: z.string().nullable(), minRole: roleSchema })
  .meta({ id: 'DeclaredCommand' });
export type DeclaredCommand = z.output<typeof declaredCommandSchema>;

export const botSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    conversationId: z.string(),
    name: z.string(),
    description: z.string(),
    status: z.enum(['active', 'revoked']),
    isOnline: z.boolean(),
    lastSeenAt: timestampSchema.nullable(),
    heartbeatTimeoutSeconds: z.number().nullable(),
    commands: z.array(declaredCommandSchema),
    createdAt: timestampSchema,
    revision: z.number(),
  })
  .meta({ id: 'Bot' });
export type Bot = z.output<typeof botSchema>;
export type BotIdentity = Pick<Bot, 'id' | 'ecosystemId' | 'conversationId' | 'name'>;

export const botWithSecretSchema = z
  .object({ bot: botSchema, secret: z.string() })
  .meta({ id: 'BotWithSecret' });
export type BotWithSecret = z.output<typeof botWithSecretSchema>;

export const botConversationSchema = z
  .object({ id: z.string(), kind: z.enum(['chat', 'topic']), title: z.string() })
  .meta({ id: 'BotConversation' });
export type BotConversation = z.output<typeof botConversationSchema>;

export const botProfileSchema = botSchema
  .extend({ conversations: z.array(botConversationSchema) })
  .meta({ id: 'BotProfile' });

/** Collapses whitespace, so that the name can be typed in a mention. */
const nameSchema = createTextSchema(1, 60).overwrite((name) => name.normalize().replace(/\s+/g, ' '));
const descriptionSchema = createTextSchema(0, 200);

export const registerBotRequestSchema = z.object({
  name: nameSchema,
  description: descriptionSchema.default(''),
});
export type RegisterBotRequest = z.output<typeof registerBotRequestSchema>;

export const updateBotRequestSchema = z.object({
  name: nameSchema.optional(),
  description: descriptionSchema.optional(),
  heartbeatTimeoutSeconds: z
    .int()
    .min(MIN_HEARTBEAT_TIMEOUT_SECONDS)
    .max(MAX_HEARTBEAT_TIMEOUT_SECONDS)
    .nullable()
    .optional(),
});
export type UpdateBotRequest = z.output<typeof updateBotRequestSchema>;

export const rotateSecretRequestSchema = z.object({ gracePeriodHours: z.literal([0, 24]).default(0) });

const commandNamePattern = new RegExp(`^[${COMMAND_NAME_CHARACTERS}]{1,32}$`, 'u');

const commandDeclarationSchema = z.object({
  name: z
    .string()
    .overwrite((name) => name.trim().normalize().toLowerCase().replace(/^\//, ''))
    .refine((name) => commandNamePattern.test(name), 'expected 1 to 32 letters, digits, "_" or "-"'),
  description: createTextSchema(1, 200),
  usage: createTextSchema(1, 100).nullable().default(null),
  minRole: acceptAnyCase(roleSchema).default('operator'),
});

export const declareCommandsRequestSchema = z.object({
  commands: z
    .array(commandDeclarationSchema)
    .max(MAX_DECLARED_COMMANDS)
    .refine((commands) => hasUniqueValues(commands.map(({ name }) => name)), 'expected each name only once'),
});
