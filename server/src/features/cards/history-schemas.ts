import { z } from 'zod';
import { timestampInputSchema, timestampSchema } from '../../http/schemas.js';

export const historyRangeSchema = z.enum(['15m', '1h', '8h', '24h', '7d']).meta({ id: 'HistoryRange' });
export type HistoryRange = z.output<typeof historyRangeSchema>;

export const historyQuerySchema = z.object({
  fieldKey: z.string(),
  range: historyRangeSchema.default('1h'),
  around: timestampInputSchema
    .optional()
    .describe('Centers the range on this time, as far as the present allows. Default: the range ends now.'),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const historyPointSchema = z
  .object({ time: timestampSchema, min: z.number(), max: z.number(), average: z.number() })
  .meta({ id: 'HistoryPoint' });
export type HistoryPoint = z.output<typeof historyPointSchema>;

export const fieldHistorySchema = z
  .object({
    fieldKey: z.string(),
    from: timestampSchema,
    to: timestampSchema,
    bucketSeconds: z.number().describe('Each point summarizes this many seconds from its time on'),
    segments: z.array(z.array(historyPointSchema)).describe('Between two segments there were no readings'),
  })
  .meta({ id: 'FieldHistory' });
export type FieldHistory = z.output<typeof fieldHistorySchema>;
