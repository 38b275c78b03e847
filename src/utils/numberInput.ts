import type { Language } from '../i18n/languages';

export type NumberInputError = 'empty' | 'notANumber' | 'grouped' | 'ambiguous' | 'tooLarge';

export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; error: NumberInputError };

export const numberSeparators: Record<Language, { decimal: string; grouping: string }> = {
  en: { decimal: '.', grouping: ',' },
  de: { decimal: ',', grouping: '.' },
  es: { decimal: ',', grouping: '.' },
};

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[+-]?\d{1,3}([.,\s'’]\d{3})+([.,]\d*)?$/;
/** The minus sign and the dashes that keyboards substitute for a hyphen, with any space after them. */
const LEADING_MINUS = /^[-−–—]\s*/;

/**
 * Reads a typed number. Comma and point are both decimal separators. Grouping is refused, and so is
 * the language's grouping separator before exactly three digits, which could mean either.
 */
export function parseNumberInput(input: string, language: Language): NumberInputResult {
  const text = input.trim().replace(LEADING_MINUS, '-');
  if (text === '') return { isValid: false, error: 'empty' };
  if (!PLAIN_NUMBER.test(text)) {
    return { isValid: false, error: GROUPED_NUMBER.test(text) ? 'grouped' : 'notANumber' };
  }

  const [, digitsAfterGrouping] = text.split(numberSeparators[language].grouping);
  if (digitsAfterGrouping?.length === 3) return { isValid: false, error: 'ambiguous' };

  const value = Number(text.replace(',', '.'));
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return { isValid: false, error: 'tooLarge' };
  // "-0" reads as 0.
  return { isValid: true, value: value === 0 ? 0 : value };
}

/** The text that prefills a number field; `parseNumberInput` reads it back as `value`. */
export function formatNumberInput(value: number | null | undefined, language: Language): string {
  if (value === null || value === undefined) return '';
  return value.toLocaleString(language, { useGrouping: false, maximumSignificantDigits: 21 });
}
