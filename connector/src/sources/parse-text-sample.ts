import type { Sample } from './source.js';

export interface NumberFormat {
  decimalMark: '.' | ',';
  thousandsSeparator?: string;
}

export interface TextTag {
  key: string;
  valueType: 'number' | 'text' | 'boolean';
  unit?: string;
}

const BOOLEAN_WORDS = new Map([
  ...['1', 'true', 'on', 'yes', 'wahr', 'verdadero'].map((word) => [word, true] as const),
  ...['0', 'false', 'off', 'no', 'falsch', 'falso'].map((word) => [word, false] as const),
]);
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;

/** Converts text from a machine to the type of `tag`. Text that is not exactly such a value is a failure. */
export function parseTextSample(tag: TextTag, rawText: string, format: NumberFormat): Sample {
  const text = rawText.trim();
  const createFailure = (expectation: string): Sample => ({
    tagKey: tag.key,
    failureReason: `${JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH))} is not ${expectation}`,
  });
  if (text === '') return { tagKey: tag.key, failureReason: 'the value is empty' };

  switch (tag.valueType) {
    case 'text':
      return { tagKey: tag.key, value: text };
    case 'boolean': {
      const value = BOOLEAN_WORDS.get(text.toLowerCase());
      if (value !== undefined) return { tagKey: tag.key, value };
      return createFailure('a boolean (1/0, true/false, on/off, yes/no); check valueType');
    }
    case 'number': {
      const digits = tag.unit && text.endsWith(tag.unit) ? text.slice(0, -tag.unit.length) : text;
      const value = parseDecimal(digits, format);
      if (value !== null) return { tagKey: tag.key, value };
      return createFailure(
        `a number with decimalMark "${format.decimalMark}"; ` +
          'check connection.decimalMark, connection.thousandsSeparator and valueType',
      );
    }
  }
}

/** Returns null unless `text` is a finite number in exactly this format. */
export function parseDecimal(text: string, { decimalMark, thousandsSeparator }: NumberFormat): number | null {
  // Spreadsheets group with no-break spaces, scales pad after the sign, and old programs put it last.
  const normalized = text
    .replace(/\s/g, ' ')
    .trim()
    .replace('\u2212', '-')
    .replace(/^([+-]) +/, '$1')
    .replace(/^(\d.*)-$/, '-$1');
  const [integerPart = '', ...fractionParts] = normalized.split(decimalMark);
  const [firstGroup = '', ...groups] = thousandsSeparator
    ? integerPart.split(thousandsSeparator)
    : [integerPart];
  const hasValidGroups =
    groups.length === 0 ||
    (/^[+-]?[1-9]\d{0,2}$/.test(firstGroup) && groups.every((group) => /^\d{3}$/.test(group)));
  const parts = [firstGroup + groups.join(''), ...fractionParts];
  if (!hasValidGroups || parts.some((part) => part.includes('.'))) return null;

  const decimal = parts.join('.');
  return DECIMAL_PATTERN.test(decimal) && Number.isFinite(Number(decimal)) ? Number(decimal) : null;
}
