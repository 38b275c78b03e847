import { getInitials } from '../../src/utils/getInitials';

test.each([
  ['Maya Okafor', 'MO'],
  ['Line 3', 'L3'],
  ['Utilities', 'UT'],
  ['  álvaro de la Peña ', 'ÁP'],
  ["Sean O'Brien", 'SO'],
  ['🔧 Maintenance', 'MA'],
  ['', '?'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
