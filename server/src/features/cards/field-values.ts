import { convertNumericString } from '../../http/lenient-schemas.js';
import { createInputError } from '../../http/validation.js';
import { redactWholeSecrets } from '../../secrets.js';
import { MAX_VALUE_MAGNITUDE } from './definition-schemas.js';
import type { FieldDefinition, FieldValue } from './schemas.js';

const MAX_TEXT_LENGTH = 200;
const BOOLEAN_PATTERN = /^(true|false)$/i;
/** An order or serial number would lose its leading zeros or its last digits as a number. */
const IDENTIFIER_PATTERN = /^(0\d+|\d{16,}|\d+e\d+)$/i;
const COMMA_NUMBER_PATTERN = /^[+-]?[\d.]+,[\d.,]+$/;

function isNumericField(field: FieldDefinition): boolean {
  return field.displayType !== 'value' || field.alarmRules.length > 0;
}

function parseText(field: FieldDefinition, text: string): FieldValue {
  if (text === '') return null;
  if (BOOLEAN_PATTERN.test(text)) return text.toLowerCase() === 'true';

  const isQuantity = isNumericField(field) || field.unit !== null;
  const number = convertNumericString(text);
  if (typeof number === 'number' && (isQuantity || !IDENTIFIER_PATTERN.test(text))) return number;

  if ([...text].length > MAX_TEXT_LENGTH) {
    throw createInputError(field.key, `expected at most ${MAX_TEXT_LENGTH} characters`);
  }
  if (isNumericField(field) || (isQuantity && COMMA_NUMBER_PATTERN.test(text))) {
    throw createInputError(field.key, `expected a number such as 92.5 (value: ${JSON.stringify(text)})`);
  }
  return text;
}

/** Interprets the value that a bot sent for `field`, or throws a 400 that names the field. */
export function parseFieldValue(field: FieldDefinition, input: FieldValue): FieldValue {
  const value = typeof input === 'string' ? parseText(field, redactWholeSecrets(input.trim())) : input;
  if (typeof value === 'number' && Math.abs(value) > MAX_VALUE_MAGNITUDE) {
    const message = `expected a magnitude of at most ${MAX_VALUE_MAGNITUDE.toExponential()} (value: ${value})`;
    throw createInputError(field.key, message);
  }
  return value;
}

/** Booleans count as 0 and 1. Text and null have no numeric value. */
export function toNumericValue(value: FieldValue): number | null {
  return typeof value === 'number' || typeof value === 'boolean' ? Number(value) : null;
}
