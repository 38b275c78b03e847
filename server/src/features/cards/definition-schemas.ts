import { z } from 'zod';
import { acceptAnyCase, acceptNumericString } from '../../http/lenient-schemas.js';
import { createOptionalTextSchema, createTextSchema, hasUniqueValues, idSchema } from '../../http/schemas.js';
import { severitySchema } from '../alarms/severity.js';
import { roleSchema } from '../ecosystems/roles.js';
import { displayTypeSchema, ruleDirectionSchema } from './schemas.js';

export const MAX_FIELD_COUNT = 30;
const MAX_ACTION_COUNT = 6;
const MAX_CHOICE_COUNT = 12;
const MAX_DECIMAL_PLACES = 6;
const MAX_RULE_DELAY_SECONDS = 24 * 60 * 60;
const MAX_STALE_AFTER_SECONDS = 30 * 24 * 60 * 60;
/** Keeps the sums in `reading_rollups` finite. */
export const MAX_VALUE_MAGNITUDE = 1e18;
export const DEFAULT_STALE_AFTER_SECONDS = 120;

const boundedNumberSchema = z.number().min(-MAX_VALUE_MAGNITUDE).max(MAX_VALUE_MAGNITUDE);
const numberSchema = acceptNumericString(boundedNumberSchema);

export const nameSchema = createTextSchema(1, 80);
export const cardKeySchema = nameSchema.refine(
  (key) => !key.includes(':'),
  'expected no ":", which separates the parts of an alarm code',
);
export const staleAfterSecondsSchema = acceptNumericString(z.int().min(1).max(MAX_STALE_AFTER_SECONDS));

function rejectDuplicates<Item>(propertyName: string, getKey: (item: Item) => string) {
  return (items: Item[], context: z.RefinementCtx) => {
    const keys = items.map(getKey);
    const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) !== keyIndex);
    if (index < 0) return;
    const message = `${JSON.stringify(keys[index])} is used more than once`;
    context.addIssue({ code: 'custom', path: [index, propertyName], message });
  };
}

const alarmRuleInputSchema = z
  .object({
    direction: acceptAnyCase(ruleDirectionSchema),
    threshold: numberSchema,
    severity: acceptAnyCase(severitySchema),
    deadband: acceptNumericString(boundedNumberSchema.min(0)).default(0),
    delaySeconds: acceptNumericString(z.number().min(0).max(MAX_RULE_DELAY_SECONDS)).default(0),
    title: createOptionalTextSchema(120),
    workflowTemplateId: idSchema.nullable().default(null),
  })
  .meta({ id: 'AlarmRuleInput' });

export const fieldInputSchema = z.object({
  label: nameSchema,
  key: nameSchema.optional().describe('Default: the label'),
  unit: createOptionalTextSchema(20),
  displayType: acceptAnyCase(displayTypeSchema).default('value'),
  min: numberSchema.nullable().default(null),
  max: numberSchema.nullable().default(null),
  decimalPlaces: acceptNumericString(z.int().min(0).max(MAX_DECIMAL_PLACES)).nullable().default(null),
  alarmRules: z
    .array(alarmRuleInputSchema)
    .superRefine(rejectDuplicates('severity', (rule) => `${rule.direction} ${rule.severity}`))
    .default([]),
});

export function createFieldListSchema<Field extends z.output<typeof fieldInputSchema>, Input>(
  itemSchema: z.ZodType<Field, Input>,
) {
  const checkedItemSchema = itemSchema.refine(({ min, max }) => min === null || max === null || min < max, {
    path: ['max'],
    error: 'expected a number greater than min',
  });
  return z
    .array(checkedItemSchema)
    .max(MAX_FIELD_COUNT)
    .superRefine(rejectDuplicates('key', (field) => field.key ?? field.label))
    .transform((fields) => fields.map((field) => ({ ...field, key: field.key ?? field.label })));
}

const numberInputSchema = z
  .object({
    type: z.literal('number'),
    min: numberSchema,
    max: numberSchema,
    unit: createOptionalTextSchema(20),
  })
  .refine(({ min, max }) => min <= max, { path: ['max'], error: 'expected a number of at least min' });

const choiceInputSchema = z.object({
  type: z.literal('choice'),
  options: z
    .array(nameSchema)
    .min(1)
    .max(MAX_CHOICE_COUNT)
    .refine(hasUniqueValues, 'expected no option more than once'),
});

const actionInputSchema = z
  .object({
    id: nameSchema,
    label: nameSchema,
    command: createTextSchema(1, 200),
    description: createOptionalTextSchema(200),
    minRole: acceptAnyCase(roleSchema).default('operator'),
    requiresConfirmation: z.boolean().default(false),
    input: z.discriminatedUnion('type', [numberInputSchema, choiceInputSchema]).nullable().default(null),
  })
  .meta({ id: 'CardActionDefinitionInput' });

export const actionListSchema = z
  .array(actionInputSchema)
  .max(MAX_ACTION_COUNT)
  .superRefine(rejectDuplicates('id', (action) => action.id));
