import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTagTracker } from '../src/readings/tag-tracker.js';
import { createTag } from './support/config.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture(tagSettings) {
  const values = [];
  const tracker = createTagTracker({
    tags: [createTag(tagSettings)],
    staleAfterMs: 120_000,
    silenceTimeoutMs: 60_000,
    onReading: (reading) => values.push(reading.value),
  });
  return {
    tracker,
    values,
    recordValue: (value, ageMs) => tracker.recordSample({ tagKey: 'oil', value, ageMs }),
  };
}

test('only changes are published', () => {
  const { recordValue, values } = createFixture();

  for (const value of [70, 70, 71, 71, 70]) recordValue(value);

  expect(values).toEqual([70, 71, 70]);
});

test('a confirmed value is published again before it turns stale', () => {
  const { recordValue, values } = createFixture();
  recordValue(70);
  vi.advanceTimersByTime(40_000);

  recordValue(70);

  expect(values).toEqual([70, 70]);
});

test('a value that is not confirmed is never published again, and becomes unknown once', () => {
  const { tracker, recordValue, values } = createFixture();
  recordValue(70);

  for (let second = 0; second < 300; second += 1) {
    vi.advanceTimersByTime(1000);
    tracker.expireSilentTags();
  }

  expect(values).toEqual([70, null]);
});

test('a tag that never reports becomes unknown', () => {
  const { tracker, values } = createFixture();
  vi.advanceTimersByTime(60_001);

  tracker.expireSilentTags();

  expect(values).toEqual([null]);
});

test('the same value is published when the machine returns', () => {
  const { tracker, recordValue, values } = createFixture();
  recordValue(70);
  tracker.markAllUnknown('disconnected');

  recordValue(70);

  expect(values).toEqual([70, null, 70]);
});

test('a sample that is already too old is unknown', () => {
  const { recordValue, values } = createFixture();

  recordValue(70, 3_600_000);

  expect(values).toEqual([null]);
});

test.each([
  ['scaling leaves no floating-point noise', { scale: 0.1 }, 823, 82.3],
  ['an offset leaves no floating-point noise', { scale: 0.1, offset: -40.3 }, 403, 0],
  ['a state code becomes its name', { states: { 1: 'Running' } }, 1, 'Running'],
  ['a code without a name stays visible', { states: { 1: 'Running' } }, 7, '7'],
  ["a sensor's overflow value is unknown", {}, 3.4e38, null],
  ['NaN is unknown', {}, NaN, null],
  ['NUL padding is removed', {}, 'B-17\0\0', 'B-17'],
])('%s', (_name, tagSettings, rawValue, expected) => {
  const { recordValue, values } = createFixture(tagSettings);

  recordValue(rawValue);

  expect(values).toEqual([expected]);
});
