import { getSeverityRank, type Severity } from '../alarms/severity.js';
import { findActiveRule, isSameRule, rearmRules } from './alarm-rules.js';
import { applyReading, type FieldState, getValidNumber, type Reading } from './field-states.js';
import { type AlarmRule, type FieldDefinition, type RuleDirection, ruleDirectionSchema } from './schemas.js';

export interface OpenRuleAlarm {
  code: string;
  severity: Severity;
  value: number | null;
}

export interface RuleActivation {
  rule: AlarmRule;
  value: number | null;
}

/** A field's state after a request, with the rules that became active during it. */
export interface FieldOutcome {
  field: FieldDefinition;
  state: FieldState;
  activations: RuleActivation[];
}

/** `updateValue` changes only the value of an open alarm. */
export type AlarmChange =
  | ({ type: 'raise' | 'updateValue'; code: string; field: FieldDefinition } & RuleActivation)
  | { type: 'resolve'; code: string };

export function getRuleAlarmCode(cardKey: string, fieldKey: string, direction: RuleDirection): string {
  return `rule:${cardKey}:${fieldKey}:${direction}`;
}

export function listActivations(field: FieldDefinition, before: FieldState, after: FieldState) {
  const isActiveIn = ({ ruleStates }: FieldState, rule: AlarmRule) =>
    ruleStates.some((state) => state.isActive && isSameRule(rule, state));
  return field.alarmRules
    .filter((rule) => isActiveIn(after, rule) && !isActiveIn(before, rule))
    .map((rule): RuleActivation => ({ rule, value: getValidNumber(after.value, after.reportedStatus) }));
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
  const activations: RuleActivation[] = [];
  let state: FieldState = rearmedState;
  for (const reading of readings) {
    const nextState = applyReading(field, state, reading);
    activations.push(...listActivations(field, state, nextState));
    state = nextState;
  }
  return { field, state: state === rearmedState ? initialState : state, activations };
}

function planDirection(
  { field, state, activations }: FieldOutcome,
  direction: RuleDirection,
  code: string,
  openAlarm: OpenRuleAlarm | undefined,
): AlarmChange[] {
  const activeRule = findActiveRule(field.alarmRules, state.ruleStates, direction);
  const value = getValidNumber(state.value, state.reportedStatus) ?? openAlarm?.value ?? null;
  const [peak] = activations
    .filter(({ rule }) => rule.direction === direction)
    .sort((first, second) => getSeverityRank(second.rule.severity) - getSeverityRank(first.rule.severity));
  if (!openAlarm && !peak) return [];

  const changes: AlarmChange[] = [];
  const finalRank = Math.max(getSeverityRank(openAlarm?.severity), getSeverityRank(activeRule?.severity));
  if (peak && getSeverityRank(peak.rule.severity) > finalRank) {
    changes.push({ type: 'raise', code, field, ...peak });
  }
  if (!activeRule) return [...changes, { type: 'resolve', code }];

  const finalState = { code, field, rule: activeRule, value };
  if (changes.length > 0 || openAlarm?.severity !== activeRule.severity) {
    return [...changes, { type: 'raise', ...finalState }];
  }
  return openAlarm.value === value ? [] : [{ type: 'updateValue', ...finalState }];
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
