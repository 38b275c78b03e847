import type { TFunction } from 'i18next';

import type { Language } from '../i18n/languages';
import { formatNumberInput, numberSeparators, parseNumberInput, type NumberInputError } from './numberInput';

export const MISSING_VALUE = '–';
/** A no-break space, which keeps a unit on the line of its number. */
export const UNIT_SEPARATOR = '\u00A0';

export type ParsedNumber =
  { isValid: true; value: number } | { isValid: false; error: NumberInputError; hint: string };

type OptionalNumber = number | null | undefined;

interface ValueOptions {
  unit?: string | null;
  decimalPlaces?: number | null;
}

const MAX_FIXED_POINT_MAGNITUDE = 1e15;
const MIN_FIXED_POINT_MAGNITUDE = 1e-6;
const DEFAULT_MAX_DECIMAL_PLACES = 3;
const MAX_DECIMAL_PLACES = 20;

export function createNumberFormatter(language: Language, t: TFunction<'ui'>) {
  const separators = numberSeparators[language];
  const defaultFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: DEFAULT_MAX_DECIMAL_PLACES,
  });
  const fractionFormat = new Intl.NumberFormat(language, {
    maximumSignificantDigits: DEFAULT_MAX_DECIMAL_PLACES,
  });
  // Constructing an Intl.NumberFormat is slow on Hermes, and live cards format many values a second.
  const formatsByDecimalPlaces = new Map<number, Intl.NumberFormat>();

  function formatFixed(value: number, decimalPlaces: number): string {
    const format =
      formatsByDecimalPlaces.get(decimalPlaces) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: decimalPlaces,
        maximumFractionDigits: decimalPlaces,
      });
    formatsByDecimalPlaces.set(decimalPlaces, format);
    const roundsToZero = Number(value.toFixed(decimalPlaces)) === 0;
    return format.format(roundsToZero ? 0 : value);
  }

  function formatExponential(value: number): string {
    return value.toExponential(2).replace('.', separators.decimal);
  }

  /** Without `decimalPlaces`: up to three decimals, and three significant digits below 1. */
  function formatNumber(value: OptionalNumber, decimalPlaces?: number | null): string {
    if (typeof value !== 'number' || !Number.isFinite(value)) return MISSING_VALUE;
    const magnitude = Math.abs(value);
    if (magnitude >= MAX_FIXED_POINT_MAGNITUDE) return formatExponential(value);
    if (typeof decimalPlaces === 'number')
      return formatFixed(value, Math.min(decimalPlaces, MAX_DECIMAL_PLACES));
    if (magnitude === 0) return '0';
    if (magnitude < MIN_FIXED_POINT_MAGNITUDE) return formatExponential(value);
    return (magnitude < 1 ? fractionFormat : defaultFormat).format(value);
  }

  /** A reading with its unit: "95 °C", "Running", "Yes", or a dash without the unit. */
  function formatValue(
    value: OptionalNumber | string | boolean,
    { unit, decimalPlaces }: ValueOptions = {},
  ): string {
    if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
    const text =
      typeof value === 'string' ? value.trim() || MISSING_VALUE : formatNumber(value, decimalPlaces);
    return unit && text !== MISSING_VALUE ? text + UNIT_SEPARATOR + unit : text;
  }

  /** `parseNumberInput` with the hint to show beside the field. */
  function parseNumber(input: string): ParsedNumber {
    const result = parseNumberInput(input, language);
    if (result.isValid) return result;
    const hint = t(`numberInput.${result.error}`, {
      whole: input.trim().replace(separators.grouping, ''),
      decimal: input.trim().replace(separators.grouping, separators.decimal),
    });
    return { ...result, hint };
  }

  return {
    formatNumber,
    formatValue,
    parseNumber,
    formatNumberInput: (value: OptionalNumber) => formatNumberInput(value, language),
  };
}
