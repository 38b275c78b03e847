import { z } from 'zod';
import { acceptAnyCase, acceptNumericString } from '../../http/lenient-schemas.js';
import type { FormFields } from '../../http/request-body.js';
import { idSchema } from '../../http/schemas.js';
import { createInputError } from '../../http/validation.js';
import {
  actionListSchema,
  cardKeySchema,
  createFieldListSchema,
  fieldInputSchema,
  nameSchema,
  staleAfterSecondsSchema,
} from './definition-schemas.js';
import { fieldStatusSchema, fieldValueSchema } from './schemas.js';

const MAX_READING_COUNT = 1_000;

const statusSchema = acceptAnyCase(fieldStatusSchema);

const postedFieldSchema = fieldInputSchema
  .extend({
    value: fieldValueSchema.optional().describe('Omit it to keep the current value'),
    status: statusSchema.optional(),
  })
  .meta({ id: 'CardFieldInput' });

export const postCardRequestSchema = z
  .object({
    key: cardKeySchema.optional().describe('Without a key, every post creates a new card'),
    templateKey: cardKeySchema.optional().describe('Replaces title, fields, actions and staleAfterSeconds'),
    title: nameSchema.optional(),
    fields: createFieldListSchema(postedFieldSchema).optional(),
    actions: actionListSchema.optional().describe('Omit them to keep the current actions'),
    mediaId: idSchema.nullish().describe('Omit it to keep the current media; null removes it'),
    asset: nameSchema.optional().describe("The asset of the card's alarms. Default: the bot's name"),
    staleAfterSeconds: staleAfterSecondsSchema.optional(),
    conversationId: idSchema.optional().describe("Receives the first post. Default: the bot's own chat"),
  })
  .superRefine((request, context) => {
    const hasTemplate = request.templateKey !== undefined;
    const requiredNames = hasTemplate ? (['key'] as const) : (['title', 'fields'] as const);
    for (const name of requiredNames.filter((requiredName) => request[requiredName] === undefined)) {
      const message = `is required ${hasTemplate ? 'with' : 'without'} templateKey`;
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
export type PostCardRequest = z.output<typeof postCardRequestSchema>;

const readingInputSchema = z
  .object({
    key: z.string().trim(),
    value: fieldValueSchema,
    status: statusSchema.optional(),
    ageMs: acceptNumericString(z.number().min(0)).optional().describe('How long ago the value was read'),
  })
  .meta({ id: 'ReadingInput' });

export const postReadingsRequestSchema = z.object({
  cardKey: cardKeySchema,
  readings: z.array(readingInputSchema).min(1).max(MAX_READING_COUNT),
});
export type PostReadingsRequest = z.output<typeof postReadingsRequestSchema>;

export const postReadingsResponseSchema = z.object({
  acceptedCount: z.number().describe('Excludes readings that are older than the retention period'),
});

/** Maps `cardKey=press&oil_temperature=92` to a request with one reading per further form field. */
export function mapReadingsForm({ cardKey, ...values }: FormFields) {
  const readings = Object.entries(values).map(([key, value]) => {
    if (typeof value !== 'string') throw createInputError(key, 'expected one value, received several');
    return { key, value };
  });
  return { cardKey, readings };
}
