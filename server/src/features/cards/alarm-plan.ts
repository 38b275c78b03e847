import { getSeverityRank, type Severity } from '../alarms/severity.js';
import { findActiveRule, isSameRule, rearmRules } from './alarm-rules.js';
import { applyReading, type FieldState, getValidNumber, type Reading } from './field-states.js';
import { type AlarmRule, type FieldDefinition, type RuleDirection, ruleDirectionSchema } from './schemas.js';

export interface OpenRuleAlarm {
  code: string;
  severity: Severity;
  value: number | null;
}

/** A rule that is active, and the value of its field at that time. */
export interface RuleViolation {
  rule: AlarmRule;
  value: number | null;
}

/** A field's state after a request, with the violations during it, in request order. */
export interface FieldOutcome {
  field: FieldDefinition;
  state: FieldState;
  violations: RuleViolation[];
}

/** `updateValue` changes only the value of an open alarm. */
export type AlarmChange =
  | ({ type: 'raise' | 'updateValue'; code: string; field: FieldDefinition } & RuleViolation)
  | { type: 'resolve'; code: string };

export function getRuleAlarmCode(cardKey: string, fieldKey: string, direction: RuleDirection): string {
  return `rule:${cardKey}:${fieldKey}:${direction}`;
}

function isRuleActive({ ruleStates }: FieldState, rule: AlarmRule): boolean {
  return ruleStates.some((state) => state.isActive && isSameRule(rule, state));
}

function listViolations(field: FieldDefinition, state: FieldState): RuleViolation[] {
  const value = getValidNumber(state.value, state.reportedStatus);
  if (value === null) return [];
  return field.alarmRules.filter((rule) => isRuleActive(state, rule)).map((rule) => ({ rule, value }));
}

export function listNewViolations(field: FieldDefinition, before: FieldState, after: FieldState) {
  return listViolations(field, after).filter(({ rule }) => !isRuleActive(before, rule));
}

/** Applies one field's readings in request order. `closedDirections` are those without an open alarm. */
export function applyFieldReadings(
  field: FieldDefinition,
  initialState: FieldState,
  readings: Reading[],
  closedDirections: RuleDirection[],
): FieldOutcome {
  const rearmedState = {
    ...initialState,
    ruleStates: closedDirections.reduce(rearmRules, initialState.ruleStates),
  };
  const violations: RuleViolation[] = [];
  let state: FieldState = rearmedState;
  for (const reading of readings) {
    const nextState = applyReading(field, state, reading);
    if (nextState !== state) violations.push(...listViolations(field, nextState));
    state = nextState;
  }
  return { field, state: state === rearmedState ? initialState : state, violations };
}

/** Returns the most severe violation and, among equals, the one whose value is farthest in `direction`. */
function findPeak(violations: RuleViolation[], direction: RuleDirection): RuleViolation | undefined {
  const sign = direction === 'above' ? 1 : -1;
  return violations.toSorted(
    (first, second) =>
      getSeverityRank(second.rule.severity) - getSeverityRank(first.rule.severity) ||
      sign * (Number(second.value) - Number(first.value)),
  )[0];
}

function planDirection(
  { field, state, violations: fieldViolations }: FieldOutcome,
  direction: RuleDirection,
  code: string,
  openAlarm: OpenRuleAlarm | undefined,
): AlarmChange[] {
  const violations = fieldViolations.filter(({ rule }) => rule.direction === direction);
  if (!openAlarm && violations.length === 0) return [];

  const activeRule = findActiveRule(field.alarmRules, state.ruleStates, direction);
  const finalValue =
    getValidNumber(state.value, state.reportedStatus) ?? violations.at(-1)?.value ?? openAlarm?.value ?? null;
  const finalViolation = activeRule && { rule: activeRule, value: finalValue };
  const peak = findPeak(finalViolation ? [...violations, finalViolation] : violations, direction);

  const changes: AlarmChange[] = [];
  let alarm = openAlarm;
  for (const { rule, value } of [peak, finalViolation].filter((violation) => violation !== undefined)) {
    if (alarm?.severity !== rule.severity) changes.push({ type: 'raise', code, field, rule, value });
    else if (alarm.value !== value) changes.push({ type: 'updateValue', code, field, rule, value });
    alarm = { code, severity: rule.severity, value };
  }
  return activeRule ? changes : [...changes, { type: 'resolve', code }];
}

/**
 * Returns the changes that bring a card's alarms in line with its rule states. However often a request
 * crosses a threshold, it yields at most two changes per alarm: its peak, then its final state.
 */
export function planAlarmChanges(
  cardKey: string,
  outcomes: FieldOutcome[],
  openAlarms: OpenRuleAlarm[],
): AlarmChange[] {
  const unclaimedAlarms = new Map(openAlarms.map((alarm) => [alarm.code, alarm]));
  const changes: AlarmChange[] = [];
  for (const outcome of outcomes.filter(({ field }) => field.alarmRules.length > 0)) {
    for (const direction of ruleDirectionSchema.options) {
      const code = getRuleAlarmCode(cardKey, outcome.field.key, direction);
      changes.push(...planDirection(outcome, direction, code, unclaimedAlarms.get(code)));
      unclaimedAlarms.delete(code);
    }
  }
  // The rules of the remaining alarms have been deleted.
  return [...changes, ...[...unclaimedAlarms.keys()].map((code) => ({ type: 'resolve' as const, code }))];
}
