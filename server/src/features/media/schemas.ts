import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const mediaSchema = z
  .object({
    id: z.string(),
    url: z.string().describe('Relative to the server. A download needs the bearer token.'),
    thumbnailUrl: z.string().nullable().describe('Null for a video'),
    mime: z.string(),
    width: z.number().nullable(),
    height: z.number().nullable(),
  })
  .meta({ id: 'Media' });
export type Media = z.output<typeof mediaSchema>;

const dimensionSchema = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(16_384)
  .optional()
  .describe('Of a video, in pixels, so that lists can reserve its space. Images are measured.');

export const videoDimensionsSchema = z.object({ width: dimensionSchema, height: dimensionSchema });
export type VideoDimensions = z.output<typeof videoDimensionsSchema>;

export const uploadQuerySchema = videoDimensionsSchema.extend({ ecosystemId: idSchema });
