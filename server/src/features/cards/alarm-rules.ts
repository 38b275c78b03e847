import { getSeverityRank, type Severity } from '../alarms/severity.js';
import type { AlarmRule, RuleDirection } from './schemas.js';

/** Exists while a value is past a rule's threshold, or has not yet come back by the deadband. */
export interface RuleState {
  direction: RuleDirection;
  severity: Severity;
  /** Epoch milliseconds. */
  crossedAt: number;
  /** False while the rule's delay is still running. */
  isActive: boolean;
}

/** A field has at most one rule per direction and severity. */
export function isSameRule(rule: AlarmRule, state: RuleState): boolean {
  return rule.direction === state.direction && rule.severity === state.severity;
}

export function getDelayDeadline(rule: AlarmRule, crossedAt: number): number {
  return crossedAt + Math.round(rule.delaySeconds * 1000);
}

function isPastThreshold({ direction, threshold }: AlarmRule, value: number): boolean {
  return direction === 'above' ? value > threshold : value < threshold;
}

function isWithinDeadband({ direction, threshold, deadband }: AlarmRule, value: number): boolean {
  // Rounded, because 0.3 - 0.1 is slightly below 0.2 in binary floating point.
  const offset = direction === 'above' ? -deadband : deadband;
  const clearValue = Number((threshold + offset).toPrecision(15));
  return direction === 'above' ? value > clearValue : value < clearValue;
}

/**
 * Returns the rule states after `value` became current at `time`. A null `value` (missing or unknown) keeps
 * active rules active and cancels running delays.
 */
export function evaluateRules(
  rules: AlarmRule[],
  states: RuleState[],
  value: number | null,
  time: number,
): RuleState[] {
  const nextStates: RuleState[] = [];
  for (const rule of rules) {
    const state = states.find((candidate) => isSameRule(rule, candidate));
    const isPast = value !== null && isPastThreshold(rule, value);
    if (state?.isActive) {
      if (value === null || isPast || isWithinDeadband(rule, value)) nextStates.push(state);
    } else if (isPast) {
      const crossedAt = state?.crossedAt ?? time;
      const isActive = time >= getDelayDeadline(rule, crossedAt);
      nextStates.push({ direction: rule.direction, severity: rule.severity, crossedAt, isActive });
    }
  }
  return nextStates;
}

/**
 * For a direction whose alarm was resolved elsewhere, for example by a workflow run: the deadband no longer
 * holds its rules, and the next value past a threshold activates that rule without a new delay.
 */
export function rearmRules(states: RuleState[], direction: RuleDirection): RuleState[] {
  return states.map((state) => (state.direction === direction ? { ...state, isActive: false } : state));
}

/** The most severe active rule in `direction`, which decides the severity of that direction's alarm. */
export function findActiveRule(
  rules: AlarmRule[],
  states: RuleState[],
  direction: RuleDirection,
): AlarmRule | undefined {
  return rules
    .filter((rule) => rule.direction === direction)
    .filter((rule) => states.some((state) => state.isActive && isSameRule(rule, state)))
    .sort((first, second) => getSeverityRank(second.severity) - getSeverityRank(first.severity))[0];
}
