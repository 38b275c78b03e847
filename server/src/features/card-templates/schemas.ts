import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import {
  actionListSchema,
  cardKeySchema,
  createFieldListSchema,
  DEFAULT_STALE_AFTER_SECONDS,
  fieldInputSchema,
  nameSchema,
  staleAfterSecondsSchema,
} from '../cards/definition-schemas.js';
import { actionDefinitionSchema, fieldDefinitionSchema } from '../cards/schemas.js';

export const cardTemplateSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    key: z.string().describe('What a bot sends as templateKey. It never changes.'),
    name: z.string().describe('The title of its cards'),
    fields: z.array(fieldDefinitionSchema),
    actions: z.array(actionDefinitionSchema),
    staleAfterSeconds: z.number(),
    cards: z
      .array(z.object({ id: z.string(), key: z.string(), botId: z.string(), botName: z.string() }))
      .describe('The cards of active bots that follow this template'),
    revision: z.number(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'CardTemplate' });
export type CardTemplate = z.output<typeof cardTemplateSchema>;

const templateContentSchema = z.object({
  name: nameSchema,
  fields: createFieldListSchema(fieldInputSchema),
  actions: actionListSchema.default([]),
  staleAfterSeconds: staleAfterSecondsSchema.default(DEFAULT_STALE_AFTER_SECONDS),
});

export const createCardTemplateRequestSchema = templateContentSchema.extend({ key: cardKeySchema });
export type CreateCardTemplateRequest = z.output<typeof createCardTemplateRequestSchema>;

export const updateCardTemplateRequestSchema = templateContentSchema.extend({
  revision: z
    .int32()
    .optional()
    .describe('Refuses the update if the template has changed since this revision'),
});
export type UpdateCardTemplateRequest = z.output<typeof updateCardTemplateRequestSchema>;

export const attachCardTemplateRequestSchema = z.object({
  botId: idSchema,
  cardKey: cardKeySchema.optional().describe("Default: the template's key"),
});
export type AttachCardTemplateRequest = z.output<typeof attachCardTemplateRequestSchema>;

export const templateCardParamsSchema = z.object({ id: idSchema, cardId: idSchema });
