import { z } from 'zod';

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
