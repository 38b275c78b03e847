import { z } from 'zod';

const DECIMAL_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Converts a numeric string such as "92.5". Anything else, "" and "1,284" included, is returned as it is. */
export function convertNumericString(input: unknown): unknown {
  return typeof input === 'string' && DECIMAL_NUMBER_PATTERN.test(input.trim()) ? Number(input) : input;
}

/** For bot requests: also accepts the number as a string. */
export function acceptNumericString(schema: z.ZodNumber = z.number()) {
  return z.preprocess(convertNumericString, schema);
}

/** For bot requests: accepts the lowercase values of `schema` in any case and with surrounding spaces. */
export function acceptAnyCase<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess((input) => (typeof input === 'string' ? input.trim().toLowerCase() : input), schema);
}
