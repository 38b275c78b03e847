import fc from 'fast-check';

import { LANGUAGES } from '../../src/i18n/languages';
import { getFormatter } from '../../src/utils/formatter';
import { formatNumberInput, parseNumberInput } from '../../src/utils/numberInput';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const languageArbitrary = fc.constantFrom(...LANGUAGES);

test.each([
  ['10.5', 'en', 10.5],
  ['10,5', 'en', 10.5],
  ['10.5', 'de', 10.5],
  ['10,5', 'es', 10.5],
  ['1.284', 'en', 1.284],
  ['1,284', 'de', 1.284],
  ['1,2845', 'en', 1.2845],
  [' -3 ', 'en', -3],
  ['−3,5', 'de', -3.5],
  ['+4', 'en', 4],
  [',5', 'de', 0.5],
  ['12.', 'en', 12],
  ['-0', 'en', 0],
])('"%s" in %s reads as %d', (input, language, expectedValue) => {
  expect(parseNumberInput(input, language)).toEqual({ isValid: true, value: expectedValue });
});

test.each([
  ['  ', 'en', 'empty'],
  ['1,284', 'en', 'ambiguous'],
  ['1.284', 'de', 'ambiguous'],
  ['1.284', 'es', 'ambiguous'],
  ['1.234,5', 'de', 'grouped'],
  ['1,234.5', 'en', 'grouped'],
  ['1 284', 'es', 'grouped'],
  ['12 bar', 'en', 'notANumber'],
  ['-', 'en', 'notANumber'],
  ['1e3', 'en', 'notANumber'],
  ['0x10', 'en', 'notANumber'],
  ['1.2.3', 'en', 'notANumber'],
  ['99999999999999999', 'en', 'tooLarge'],
])('"%s" in %s is refused as %s', (input, language, expectedError) => {
  expect(parseNumberInput(input, language)).toEqual({ isValid: false, error: expectedError });
});

test('the hint for ambiguous input offers both readings', () => {
  expect(getFormatter('en').parseNumber('1,284').hint).toBe(
    'This can be read in two ways. Enter 1284 or 1.284.',
  );
});

test('a prefilled value reads back unchanged', () => {
  const valueArbitrary = fc
    .tuple(fc.integer(), fc.integer({ min: 0, max: 8 }))
    .map(([digits, decimalPlaces]) => digits / 10 ** decimalPlaces);

  fc.assert(
    fc.property(valueArbitrary, languageArbitrary, (value, language) => {
      expect(parseNumberInput(formatNumberInput(value, language), language)).toEqual({
        isValid: true,
        value,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a number with thousands separators is refused or read correctly, never misread', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9_999_999, max: 9_999_999 }), languageArbitrary, (value, language) => {
      const result = parseNumberInput(value.toLocaleString(language), language);
      return !result.isValid || result.value === value;
    }),
    PROPERTY_OPTIONS,
  );
});

test('any accepted text gives a finite number', () => {
  const inputArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ e') });

  fc.assert(
    fc.property(inputArbitrary, languageArbitrary, (input, language) => {
      const result = parseNumberInput(input, language);
      return !result.isValid || Number.isFinite(result.value);
    }),
    PROPERTY_OPTIONS,
  );
});
