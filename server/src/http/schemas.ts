import { z } from 'zod';
import { redactWholeSecrets } from '../secrets.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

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

export const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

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

/** Omitted, null and empty text all become null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(0, maxLength)
    .nullish()
    .transform((text) => text || null);
}

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}
