import { z } from 'zod';
import { keySchema, labelSchema, scalingShape, unitSchema } from './common-schemas.js';

const alarmRuleSchema = z.strictObject({
  direction: z.enum(['above', 'below']),
  threshold: z.number(),
  severity: z.enum(['info', 'warning', 'critical']),
  deadband: z.number().nonnegative().optional(),
  delaySeconds: z.number().min(0).max(86_400).optional(),
  title: z.string().trim().min(1).max(120).optional(),
  workflowTemplateId: z.uuid().optional(),
});

/** The settings that every tag has. Each source adds the ones that address a value. */
export const tagSchema = z.strictObject({
  key: keySchema,
  label: labelSchema,
  aliases: z.array(z.string().trim().min(1)).default([]),
  unit: unitSchema.optional(),
  displayType: z.enum(['value', 'gauge', 'trend', 'progress']).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  decimalPlaces: z.int().min(0).max(6).optional(),
  alarmRules: z.array(alarmRuleSchema).optional(),
  states: z.record(z.string(), labelSchema).optional(),
  ...scalingShape,
});

export type Tag = z.infer<typeof tagSchema>;
