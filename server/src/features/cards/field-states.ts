import { evaluateRules, isSameRule, type RuleState } from './alarm-rules.js';
import { toNumericValue } from './field-values.js';
import type { CardField, FieldDefinition, FieldStatus, FieldValue } from './schemas.js';

/** What is stored about a field besides its definition. Times are epoch milliseconds. */
export interface FieldState {
  key: string;
  value: FieldValue;
  reportedStatus: FieldStatus;
  reportedAt: number | null;
  measuredAt: number | null;
  ruleStates: RuleState[];
}

export interface Reading {
  key: string;
  value: FieldValue;
  status: FieldStatus;
  /** Epoch milliseconds. */
  time: number;
  /** The value came with the card itself, so it never turns stale. */
  isStatic: boolean;
}

/** Returns the state of `field`, without the states of rules that it no longer has. */
export function getFieldState(field: FieldDefinition, states: FieldState[]): FieldState {
  const state = states.find(({ key }) => key === field.key);
  if (!state) {
    const { key } = field;
    return {
      key,
      value: null,
      reportedStatus: 'unknown',
      reportedAt: null,
      measuredAt: null,
      ruleStates: [],
    };
  }
  const ruleStates = state.ruleStates.filter((ruleState) =>
    field.alarmRules.some((rule) => isSameRule(rule, ruleState)),
  );
  return { ...state, ruleStates };
}

/** The number that alarm rules and history see. */
export function getValidNumber(value: FieldValue, status: FieldStatus): number | null {
  return status === 'unknown' ? null : toNumericValue(value);
}

/** Returns `state` itself if `reading` is older than the current value. */
export function applyReading(field: FieldDefinition, state: FieldState, reading: Reading): FieldState {
  const { value, status, time, isStatic } = reading;
  if (state.reportedAt !== null && time < state.reportedAt) return state;

  // While the machine does not answer, its last value stays with its true age.
  const keepsLastValue = status === 'unknown' && (!isStatic || value === null);
  const measuredAt = isStatic ? null : time;
  return {
    key: state.key,
    value: keepsLastValue ? state.value : value,
    reportedStatus: status,
    reportedAt: time,
    measuredAt: keepsLastValue ? state.measuredAt : measuredAt,
    ruleStates: evaluateRules(field.alarmRules, state.ruleStates, getValidNumber(value, status), time),
  };
}

/** The worse of the reported status and the severity of the active rules. */
function getFieldStatus({ reportedStatus, ruleStates }: FieldState): FieldStatus {
  if (reportedStatus === 'unknown') return 'unknown';
  const activeSeverities = ruleStates.filter(({ isActive }) => isActive).map(({ severity }) => severity);
  if (reportedStatus === 'critical' || activeSeverities.includes('critical')) return 'critical';
  return activeSeverities.includes('warning') ? 'warning' : reportedStatus;
}

function toTimestamp(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function toCardField(field: FieldDefinition, states: FieldState[]): CardField {
  const state = getFieldState(field, states);
  return {
    ...field,
    value: state.value,
    status: getFieldStatus(state),
    reportedAt: toTimestamp(state.reportedAt),
    measuredAt: toTimestamp(state.measuredAt),
  };
}
