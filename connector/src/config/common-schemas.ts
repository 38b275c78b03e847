import iconv from 'iconv-lite';
import { z } from 'zod';

export const labelSchema = z.string().trim().min(1).max(60);
export const unitSchema = z.string().trim().min(1).max(20);
export const keySchema = z
  .string()
  .regex(/^[\w.-]{1,60}$/, 'expected 1 to 60 letters, digits, ".", "_" or "-"');

/** The message never repeats the input, which may be a secret pasted by mistake. */
export const variableNameSchema = z
  .string()
  .regex(/^[A-Z_][A-Z0-9_]*$/, 'expected the upper-case name of an environment variable, not the secret');

/** value = raw value × scale + offset */
export const scalingShape = {
  scale: z
    .number()
    .refine((scale) => scale !== 0, 'expected a number other than 0')
    .default(1),
  offset: z.number().default(0),
};

export const numberFormatShape = {
  decimalMark: z.enum(['.', ',']).default('.'),
  thousandsSeparator: z.enum(['.', ',', ' ', "'"]).optional(),
};

export const valueTypeSchema = z.enum(['number', 'text', 'boolean']).default('number');

export const encodingSchema = z
  .string()
  .refine(iconv.encodingExists, 'expected an encoding such as utf-8, utf-16, windows-1252 or cp850')
  .default('utf-8');

export const silenceTimeoutSchema = z.number().positive().default(60);

export const serialPortShape = {
  path: z.string().min(1),
  baudRate: z.int().positive().default(9600),
  dataBits: z.literal([7, 8]).default(8),
  stopBits: z.literal([1, 2]).default(1),
  parity: z.enum(['none', 'even', 'odd']).default('none'),
};

export const credentialsSchema = z
  .strictObject({ username: z.string().min(1), passwordVariable: variableNameSchema })
  .optional();

export function createUrlSchema(protocols: string[]) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const url = URL.parse(text);
      if (!url?.hostname || !protocols.includes(url.protocol)) {
        const prefixes = protocols.map((protocol) => `${protocol}//`).join(' or ');
        context.addIssue(`expected an address that starts with ${prefixes}`);
      } else if (url.username || url.password) {
        context.addIssue('expected an address without credentials; secrets come from the environment');
      }
    });
}
