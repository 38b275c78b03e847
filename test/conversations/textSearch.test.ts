import { createExcerpt, findMatchRanges, matchesSearch } from '../../src/utils/textSearch';

test.each([
  ['Tomás Silva', 'tomas', true],
  ['Tomás Silva', ' SIL  tom ', true],
  ['Tomás Silva', 'mas', false],
  ['Straße', 'strasse', true],
  ['Press-07', 'press 07', true],
  ['Press-07', 'press-08', false],
])('matchesSearch(%j, %j) is %j', (text, searchText, expected) => {
  expect(matchesSearch(text, searchText)).toBe(expected);
});

test('match ranges cover whole words of the original text, also with decomposed accents', () => {
  expect(findMatchRanges('La va\u0301lvula 2', 'valv')).toEqual([{ start: 3, end: 11 }]);
});

test('an excerpt starts at a word shortly before a late match', () => {
  const text = 'The night shift ran without a stop until the oil\ncooler failed';

  expect(createExcerpt(text, 'cooler')).toBe('…without a stop until the oil cooler failed');
});

test('an excerpt keeps the start of a text with an early match', () => {
  expect(createExcerpt('The oil cooler failed', 'cooler')).toBe('The oil cooler failed');
});
