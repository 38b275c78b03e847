import { expect, test } from 'vitest';
import { createLogger } from '../src/cli/create-logger.js';

test.each([
  [undefined, 'info'],
  ['', 'info'],
  ['WARN', 'warn'],
])('LOG_LEVEL %j gives the level %s', (value, expectedLevel) => {
  expect(createLogger({ LOG_LEVEL: value }).level).toBe(expectedLevel);
});

test('an unknown LOG_LEVEL is refused with the valid levels', () => {
  expect(() => createLogger({ LOG_LEVEL: 'verbose' })).toThrow(
    'LOG_LEVEL is "verbose": expected one of debug, info, warn, error, silent',
  );
});
