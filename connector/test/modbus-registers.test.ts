import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planReadBlocks } from '../src/sources/modbus/read-blocks.js';
import { decodeWords, encodeWords } from '../src/sources/modbus/register-codec.js';
import { parseRegisterNumber } from '../src/sources/modbus/register-number.js';
import { createConfig } from './support/config.js';

test.each([
  [1, 'coil', 0],
  [10001, 'discreteInput', 0],
  [30010, 'inputRegister', 9],
  [40001, 'holdingRegister', 0],
  [465536, 'holdingRegister', 65535],
])('register number %i is %s address %i', (registerNumber, table, address) => {
  expect(parseRegisterNumber(registerNumber)).toEqual({ table, address });
});

test('word order decides which word is the high one', () => {
  expect(decodeWords([1, 2], 'uint32', 'high-first')).toBe(65538);
  expect(decodeWords([1, 2], 'uint32', 'low-first')).toBe(131073);
});

test('every 32-bit integer survives encoding and decoding', () => {
  const property = fc.property(
    fc.integer(),
    fc.constantFrom('high-first', 'low-first'),
    (value, wordOrder) => {
      expect(decodeWords(encodeWords(value, 'int32', wordOrder), 'int32', wordOrder)).toBe(value);
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  [65536, 'uint16'],
  [-1, 'uint16'],
  [32768, 'int16'],
  [1.5, 'int32'],
  [1e39, 'float32'],
])('%d is not wrapped or rounded into %s', (value, dataType) => {
  expect(encodeWords(value, dataType, 'high-first')).toBeNull();
});

test('adjacent registers are read together, and gaps and tables apart', () => {
  const { tags } = createConfig({
    tags: [
      { key: 'afterGap', register: 40005 },
      { key: 'long', register: 40002, dataType: 'uint32' },
      { key: 'first', register: 40001 },
      { key: 'input', register: 30001 },
    ],
  });

  expect(planReadBlocks(tags)).toMatchObject([
    { table: 'holdingRegister', address: 0, length: 3 },
    { table: 'holdingRegister', address: 4, length: 1 },
    { table: 'inputRegister', address: 0, length: 1 },
  ]);
});
