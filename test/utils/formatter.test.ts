import { act, renderHook } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { getFormatter, useFormatter } from '../../src/utils/formatter';

// Without an offset these timestamps are local time, so the tests hold in every time zone.
const NOW = '2027-01-10T15:00:00';

afterEach(() => act(() => i18n.changeLanguage('en')));

test.each([
  [1284.5, undefined, 'en', '1,284.5'],
  [1284.5, 2, 'de', '1.284,50'],
  [-12.34, 1, 'es', '-12,3'],
  [0.1 + 0.2, undefined, 'en', '0.3'],
  [0.00042, undefined, 'en', '0.00042'],
  [-0.04, 1, 'en', '0.0'],
  [3.4e38, 1, 'de', '3,40e+38'],
  [null, 1, 'en', '–'],
  [NaN, 1, 'en', '–'],
])('the number %p with %p decimal places in %s is "%s"', (value, decimalPlaces, language, expectedText) => {
  expect(getFormatter(language).formatNumber(value, decimalPlaces)).toBe(expectedText);
});

test.each([
  [95, '95\u00A0°C'],
  [0, '0\u00A0°C'],
  [null, '–'],
  ['', '–'],
  [false, 'No'],
])('the reading %p in °C is "%s"', (value, expectedText) => {
  expect(getFormatter('en').formatValue(value, { unit: '°C' })).toBe(expectedText);
});

test.each([
  ['2027-01-10T14:29:00', 'en', '14:29'],
  ['2027-01-09T23:59:00', 'en', 'Yesterday'],
  ['2027-01-08T08:00:00', 'en', 'Fri'],
  ['2027-01-03T08:00:00', 'en', 'Jan 3'],
  ['2027-01-03T08:00:00', 'de', '3. Jan.'],
  ['2026-12-24T08:00:00', 'es', '24 dic 2026'],
])('the list time of %s in %s is "%s"', (time, language, expectedText) => {
  expect(getFormatter(language).formatListTime(time, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-10T00:00:00', 'Heute'],
  ['2027-01-08T08:00:00', 'Freitag'],
])('the German day separator of %s is "%s"', (time, expectedText) => {
  expect(getFormatter('de').formatDay(time, NOW)).toBe(expectedText);
});

test.each([
  [-500, '0\u00A0s'],
  [59_999, '59\u00A0s'],
  [60_000, '1\u00A0min'],
  [10_800_000, '3\u00A0h'],
  [86_400_000, '1\u00A0day'],
  [1_036_800_000, '12\u00A0days'],
])('a duration of %d ms is "%s"', (durationMs, expectedText) => {
  expect(getFormatter('en').formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['2027-01-10T14:42:00', 'en', '18\u00A0min ago'],
  ['2027-01-10T15:00:05', 'en', 'just now'],
  ['2026-12-29T15:00:00', 'de', 'vor 12\u00A0Tagen'],
  ['2027-01-10T12:00:00', 'es', 'hace 3\u00A0h'],
])('the relative time of %s in %s is "%s"', (time, language, expectedText) => {
  expect(getFormatter(language).formatAgo(time, NOW)).toBe(expectedText);
});

test('useFormatter follows a change of language', async () => {
  const { result } = renderHook(useFormatter);

  await act(() => i18n.changeLanguage('de'));

  expect(result.current.formatNumber(10.5)).toBe('10,5');
});
