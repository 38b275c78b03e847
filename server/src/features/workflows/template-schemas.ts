import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  hasUniqueValues,
  timestampSchema,
} from '../../http/schemas.js';

const MAX_STEP_COUNT = 100;
export const MAX_ENTRY_COUNT = 30;

const stepTypeSchema = z
  .enum(['instruction', 'checklist', 'numeric', 'photo', 'choice'])
  .meta({ id: 'WorkflowStepType' });

export const stepSchema = z
  .object({
    id: z.string(),
    type: stepTypeSchema,
    label: z.string(),
    description: z.string().nullable(),
    items: z.array(z.string()).describe('Of a checklist'),
    options: z.array(z.string()).describe('Of a choice'),
    unit: z.string().nullable(),
    min: z.number().nullable().describe('Inclusive'),
    max: z.number().nullable().describe('Inclusive'),
  })
  .meta({ id: 'WorkflowStep' });
export type Step = z.output<typeof stepSchema>;

export const templateSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    name: z.string(),
    version: z.number(),
    status: z.enum(['draft', 'published']),
    steps: z.array(stepSchema),
    publishedVersion: z.number().nullable().describe('The version that new runs use'),
    isQuickTask: z.boolean().describe('The built-in template, which cannot be edited'),
    updatedAt: timestampSchema,
    revision: z.number(),
  })
  .meta({ id: 'WorkflowTemplate' });
export type Template = z.output<typeof templateSchema>;

/** A step ID is a key of the `answers` object, so it must not name an inherited property. */
const stepIdSchema = z
  .string()
  .min(1)
  .max(64)
  .refine((id) => !(id in Object.prototype), 'expected a name that is not reserved');

const entryListSchema = z
  .array(createTextSchema(1, 200))
  .max(MAX_ENTRY_COUNT)
  .refine(hasUniqueValues, 'expected no entry more than once')
  .default([]);

const stepInputSchema = z
  .object({
    id: stepIdSchema.optional().describe('Default: a generated ID'),
    type: stepTypeSchema,
    label: createTextSchema(0, 200),
    description: createOptionalTextSchema(1000),
    items: entryListSchema,
    options: entryListSchema,
    unit: createOptionalTextSchema(20),
    min: z.number().nullable().default(null),
    max: z.number().nullable().default(null),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'expected a number of at least min',
  })
  .meta({ id: 'WorkflowStepInput' });

const stepListSchema = z
  .array(stepInputSchema)
  .max(MAX_STEP_COUNT)
  .transform((steps): Step[] => steps.map((step) => ({ ...step, id: step.id ?? randomUUID() })))
  .refine((steps) => hasUniqueValues(steps.map(({ id }) => id)), 'expected no step id more than once');

export const templateContentSchema = z.object({ name: createTextSchema(1, 80), steps: stepListSchema });
export type TemplateContent = z.output<typeof templateContentSchema>;

export const updateTemplateRequestSchema = templateContentSchema.extend({
  revision: z.int().optional().describe('Refuses the request if the template has another revision'),
});

export const publishTemplateRequestSchema = updateTemplateRequestSchema.partial();
export type TemplateChanges = z.output<typeof publishTemplateRequestSchema>;

export const templateListQuerySchema = z.object({
  status: z
    .literal('published')
    .optional()
    .describe('The versions that new runs use, and "Quick task". Only admins can list anything else.'),
});
