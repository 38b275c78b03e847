import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { severitySchema } from '../alarms/severity.js';
import { roleSchema } from '../ecosystems/roles.js';
import { mediaSchema } from '../media/schemas.js';

export const fieldStatusSchema = z.enum(['ok', 'warning', 'critical', 'unknown']).meta({ id: 'FieldStatus' });
export type FieldStatus = z.output<typeof fieldStatusSchema>;

export const displayTypeSchema = z.enum(['value', 'gauge', 'trend', 'progress']);
export const ruleDirectionSchema = z.enum(['above', 'below']);
export type RuleDirection = z.output<typeof ruleDirectionSchema>;

export const fieldValueSchema = z.union([z.number(), z.string(), z.boolean(), z.null()]);
export type FieldValue = z.output<typeof fieldValueSchema>;

const alarmRuleSchema = z
  .object({
    direction: ruleDirectionSchema,
    threshold: z.number(),
    severity: severitySchema,
    deadband: z.number(),
    delaySeconds: z.number(),
    title: z.string().nullable(),
    workflowTemplateId: z.string().nullable(),
  })
  .meta({ id: 'AlarmRule' });
export type AlarmRule = z.output<typeof alarmRuleSchema>;

export const fieldDefinitionSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    unit: z.string().nullable(),
    displayType: displayTypeSchema,
    min: z.number().nullable(),
    max: z.number().nullable(),
    decimalPlaces: z.number().nullable(),
    alarmRules: z.array(alarmRuleSchema),
  })
  .meta({ id: 'CardFieldDefinition' });
export type FieldDefinition = z.output<typeof fieldDefinitionSchema>;

const cardFieldSchema = z
  .object({
    ...fieldDefinitionSchema.shape,
    value: fieldValueSchema,
    status: fieldStatusSchema,
    reportedAt: timestampSchema.nullable().describe('Null until the bot has reported a value or a status'),
    measuredAt: timestampSchema
      .nullable()
      .describe('When the value was read. Null unless it came from readings; only such a value turns stale.'),
  })
  .meta({ id: 'CardField' });
export type CardField = z.output<typeof cardFieldSchema>;

export const actionDefinitionSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    command: z.string(),
    description: z.string().nullable(),
    minRole: roleSchema,
    requiresConfirmation: z.boolean(),
    input: z
      .discriminatedUnion('type', [
        z.object({
          type: z.literal('number'),
          min: z.number(),
          max: z.number(),
          unit: z.string().nullable(),
        }),
        z.object({ type: z.literal('choice'), options: z.array(z.string()) }),
      ])
      .nullable(),
  })
  .meta({ id: 'CardActionDefinition' });
export type ActionDefinition = z.output<typeof actionDefinitionSchema>;

export const cardSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    botId: z.string().nullable().describe("Null for a workflow run's summary card"),
    botName: z.string().nullable(),
    key: z.string().nullable(),
    runId: z.string().nullable(),
    templateId: z.string().nullable(),
    title: z.string(),
    asset: z.string().nullable(),
    fields: z.array(cardFieldSchema),
    actions: z.array(actionDefinitionSchema),
    media: mediaSchema.nullable(),
    mediaUrl: z.string().nullable(),
    staleAfterSeconds: z.number(),
    isReadOnly: z.boolean().describe('The bot is revoked, or the card is a summary'),
    revision: z.number(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Card' });
export type Card = z.output<typeof cardSchema>;

export const cardWithAccessSchema = z
  .object({
    ...cardSchema.shape,
    canRunActions: z.boolean().describe('The caller belongs to a conversation that holds the card'),
  })
  .meta({ id: 'CardWithAccess' });
