import { z } from 'zod';
import { keySchema, labelSchema, unitSchema } from './common-schemas.js';

const writeValueSchema = z.union([z.number(), z.boolean()], 'expected a number, true or false');

/** The settings that every action has. A writable source adds `write`, the address to write to. */
export const actionSchema = z.strictObject({
  id: keySchema,
  label: labelSchema,
  description: z.string().trim().min(1).max(200).optional(),
  minRole: z.enum(['operator', 'supervisor', 'admin']).default('operator'),
  requiresConfirmation: z.boolean().default(false),
  value: writeValueSchema.optional(),
  range: z.strictObject({ min: z.number(), max: z.number(), unit: unitSchema.optional() }).optional(),
  choices: z
    .array(z.strictObject({ label: labelSchema, value: writeValueSchema }))
    .min(2)
    .max(12)
    .optional(),
});

export type Action = z.infer<typeof actionSchema>;
export type WriteValue = z.infer<typeof writeValueSchema>;

/** Returns every fixed value that `action` can write, and both ends of its range. */
export function listBoundaryValues({ value, range, choices = [] }: Action): WriteValue[] {
  return [value, range?.min, range?.max, ...choices.map((choice) => choice.value)].filter(
    (candidate) => candidate !== undefined,
  );
}
