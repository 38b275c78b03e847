import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evaluateRules, findActiveRule } from '../../src/features/cards/alarm-rules.js';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 500 };

const ruleArbitrary = fc.record({
  direction: fc.constantFrom('above', 'below'),
  severity: fc.constantFrom('info', 'warning', 'critical'),
  threshold: fc.integer({ min: -5, max: 5 }),
  deadband: fc.nat(4),
  delaySeconds: fc.nat(3),
  title: fc.constant(null),
  workflowTemplateId: fc.constant(null),
});
const rulesArbitrary = fc.uniqueArray(ruleArbitrary, { selector: (rule) => rule.direction + rule.severity });
/** One value per second. */
const valuesArbitrary = fc.array(fc.option(fc.integer({ min: -10, max: 10 })), {
  maxLength: 40,
  size: 'max',
});

function evaluateValues(rules, values) {
  return values.reduce((states, value, second) => evaluateRules(rules, states, value, second * 1000), []);
}

/** The rule as the documentation states it, over the whole series: a long enough run since the last return. */
function isExpectedActive({ direction, threshold, deadband, delaySeconds }, values) {
  const excesses = values.map((value) =>
    value === null ? null : (value - threshold) * (direction === 'above' ? 1 : -1),
  );
  const lastReturnIndex = excesses.findLastIndex((excess) => excess !== null && excess <= -deadband);
  const pattern = excesses.slice(lastReturnIndex + 1).map((excess) => (excess > 0 ? 'x' : '.'));
  return pattern.join('').includes('x'.repeat(delaySeconds + 1));
}

test('the active rule is the most severe one that was past its threshold for its delay and has not come back', () => {
  fc.assert(
    fc.property(rulesArbitrary, valuesArbitrary, (rules, values) => {
      const states = evaluateValues(rules, values);

      for (const direction of ['above', 'below'] as const) {
        const activeRules = rules.filter(
          (rule) => rule.direction === direction && isExpectedActive(rule, values),
        );
        const expectedSeverity = ['critical', 'warning', 'info'].find((severity) =>
          activeRules.some((rule) => rule.severity === severity),
        );
        expect(findActiveRule(rules, states, direction)?.severity).toBe(expectedSeverity);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a missing value neither activates nor clears a rule', () => {
  fc.assert(
    fc.property(rulesArbitrary, valuesArbitrary, (rules, values) => {
      const activeStates = evaluateValues(rules, values).filter(({ isActive }) => isActive);

      expect(evaluateValues(rules, [...values, null])).toEqual(activeStates);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a decimal deadband clears at exactly its distance', () => {
  const rule = { direction: 'above', severity: 'warning', threshold: 0.3, deadband: 0.1, delaySeconds: 0 };

  expect(evaluateValues([rule], [0.4, 0.2])).toEqual([]);
});
