import { z } from 'zod';
import {
  encodingSchema,
  numberFormatShape,
  silenceTimeoutSchema,
  valueTypeSchema,
} from '../../config/common-schemas.js';
import { tagSchema } from '../../config/tag-schema.js';

export const csvConnectionSchema = z.strictObject({
  path: z.string().min(1),
  delimiter: z.enum([',', ';', '\t', '|']).default(','),
  encoding: encodingSchema,
  ...numberFormatShape,
  // No default: "1.284" is a valid number with either mark.
  decimalMark: numberFormatShape.decimalMark.unwrap(),
  readUnterminatedLine: z.boolean().default(false),
  pollIntervalSeconds: z.number().min(0.05).default(1),
  silenceTimeoutSeconds: silenceTimeoutSchema,
});

export const csvTagSchema = tagSchema.extend({
  column: z.string().trim().min(1),
  valueType: valueTypeSchema,
});

export type CsvConnection = z.infer<typeof csvConnectionSchema>;
export type CsvTag = z.infer<typeof csvTagSchema>;
