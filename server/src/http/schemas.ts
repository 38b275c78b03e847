import { z } from 'zod';
import { redactWholeSecrets } from '../secrets.js';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 time in UTC with milliseconds. Responses use one format, so these strings sort by time. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** An ISO 8601 time in a request. PostgreSQL has no year 0. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine(
    (date) => date.getTime() >= 0 && date.getUTCFullYear() <= 9999,
    'expected a year from 1970 to 9999',
  );

export const clientIdSchema = z.string().min(1).max(100);

/** Trimmed text whose length is counted in Unicode code points. A pasted secret is never stored. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .overwrite(redactWholeSecrets)
    .refine((text) => {
      const length = [...text].length;
      return length >= minLength && length <= maxLength;
    }, `expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}
