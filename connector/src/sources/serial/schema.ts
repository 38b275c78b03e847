import { z } from 'zod';
import {
  encodingSchema,
  numberFormatShape,
  serialPortShape,
  silenceTimeoutSchema,
  valueTypeSchema,
} from '../../config/common-schemas.js';
import { tagSchema } from '../../config/tag-schema.js';
import { getErrorMessage } from '../../utils/errors.js';

export const serialConnectionSchema = z.strictObject({
  ...serialPortShape,
  encoding: encodingSchema,
  silenceTimeoutSeconds: silenceTimeoutSchema,
  ...numberFormatShape,
});

export const serialTagSchema = tagSchema.extend({
  pattern: z
    .string()
    .default('^(.+)$')
    .transform((pattern, context) => {
      try {
        // The empty alternative always matches, and the match has one entry per capture group.
        if (new RegExp(`${pattern}|`).exec('')?.length === 2) return new RegExp(pattern, 'd');
        context.addIssue('expected a regular expression with exactly one capture group');
      } catch (error) {
        context.addIssue(`expected a regular expression: ${getErrorMessage(error)}`);
      }
      return z.NEVER;
    }),
  valueType: valueTypeSchema,
});

export type SerialTag = z.infer<typeof serialTagSchema>;
