import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { parsePayload } from '../src/sources/mqtt/parse-payload.js';
import { parseDecimal } from '../src/sources/parse-text-sample.js';
import { createLineSplitter, parseLine } from '../src/sources/serial/parse-lines.js';
import { createConfig } from './support/config.js';

const POINT = { decimalMark: '.' };
const COMMA = { decimalMark: ',' };
const GERMAN = { decimalMark: ',', thousandsSeparator: '.' };

describe('numbers', () => {
  test.each([
    ['81.5', POINT, 81.5],
    ['81,5', COMMA, 81.5],
    ['+  0012.50', POINT, 12.5],
    ['\u22125', POINT, -5],
    ['81.5-', POINT, -81.5],
    ['1,5E+03', COMMA, 1500],
    ['1.234,5', GERMAN, 1234.5],
    ['1\u00a0234,5', { ...COMMA, thousandsSeparator: ' ' }, 1234.5],
  ])('"%s" is read', (text, format, expected) => {
    expect(parseDecimal(text, format)).toBe(expected);
  });

  test.each([
    ['81,5', POINT],
    ['1,284', POINT],
    ['1.284', COMMA],
    ['81.5', GERMAN],
    ['0.125', GERMAN],
    ['1.2.3', POINT],
    ['0x10', POINT],
    ['1e999', POINT],
    ['10²', POINT],
    ['', POINT],
  ])('"%s" is refused', (text, format) => {
    expect(parseDecimal(text, format)).toBeNull();
  });

  test('a fraction is read with its own decimal mark and refused with the other', () => {
    const property = fc.property(fc.integer(), fc.nat(), (integerPart, fractionPart) => {
      const expected = Number(`${integerPart}.${fractionPart}`);
      expect(parseDecimal(`${integerPart},${fractionPart}`, COMMA)).toBe(expected);
      expect(parseDecimal(`${integerPart},${fractionPart}`, POINT)).toBeNull();
      expect(parseDecimal(`${integerPart}.${fractionPart}`, COMMA)).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('serial lines', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  function readLine(line, pattern) {
    const { tags } = createConfig({
      source: 'serial',
      connection: { path: 'COM1' },
      tags: [{ key: 'a', pattern }],
    });
    return parseLine(line, tags, POINT);
  }

  test('lines do not depend on how the text is divided into chunks', () => {
    const property = fc.property(fc.array(fc.stringMatching(/^[a-z\r\n]{0,8}$/)), (chunks) => {
      const splitLines = createLineSplitter();
      expect(chunks.flatMap((chunk) => splitLines(chunk))).toEqual(createLineSplitter()(chunks.join('')));
    });

    fc.assert(property, { seed: 1 });
  });

  test('a line that began before the port opened is dropped', () => {
    expect(createLineSplitter()('3.5\n23.5\n')).toEqual(['23.5']);
  });

  test('a first line that follows silence is kept', () => {
    const splitLines = createLineSplitter();
    vi.advanceTimersByTime(1000);

    expect(splitLines('23.5\n')).toEqual(['23.5']);
  });

  test('endless text without a line break names the baud rate', () => {
    expect(() => createLineSplitter()('x'.repeat(5000))).toThrow('connection.baudRate');
  });

  test('a line that the pattern does not match is ignored', () => {
    expect(readLine('P=182', 'T=(\\S+)')).toEqual([]);
  });

  test('a pattern that includes the separator reads comma-separated values', () => {
    expect(readLine('81,182', '^(\\d+),')).toEqual([{ tagKey: 'a', value: 81 }]);
  });

  test.each([
    ['T=81,5', 'T=([\\d.]+)'],
    ['81,5 C', '([\\d.]+) C'],
    ['-5 C', '(\\d+) C'],
  ])('"%s" is not truncated by the pattern %s', (line, pattern) => {
    expect(readLine(line, pattern)).toEqual([
      { tagKey: 'a', failureReason: expect.stringContaining('longer number') },
    ]);
  });
});

describe('MQTT payloads', () => {
  function readPayload(payload) {
    const tags = [{ key: 'a', topic: 'a', jsonPath: '$.oil' }];
    const config = createConfig({ source: 'mqtt', connection: { url: 'mqtt://127.0.0.1' }, tags });
    return parsePayload(config.tags[0], payload, COMMA);
  }

  test.each(['{"oil":81.5}', '{"oil":"81,5"}'])('%s is read with a decimal comma configured', (payload) => {
    expect(readPayload(payload)).toEqual({ tagKey: 'a', value: 81.5 });
  });

  test('JSON without the value leaves the tag as it is', () => {
    expect(readPayload('{"pressure":7}')).toBeNull();
  });

  test.each(['{"oil":null}', '{"oil":[1]}', '{"oil":', ''])('"%s" is a failure', (payload) => {
    expect(readPayload(payload)).toHaveProperty('failureReason');
  });
});
