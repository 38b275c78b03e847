import type { AlarmObservation, AlarmRecord } from './queries.js';
import type { Alarm, NotificationReason } from './schemas.js';
import { getSeverityRank } from './severity.js';
import type { NewTimelineEntry } from './timeline-queries.js';

/** The result of one step of the state machine. `saveTransition` stores and publishes it. */
export interface Transition {
  changes: Partial<AlarmRecord>;
  entries: NewTimelineEntry[];
  pushReason?: NotificationReason;
}

export const UNSHELVED = { shelvedUntil: null, shelveReason: null };

function createAcknowledgementReset(): Partial<AlarmRecord> {
  return {
    acknowledgedBy: null,
    acknowledgedAt: null,
    acknowledgementRequestedAt: new Date().toISOString(),
    remindedAt: null,
  };
}

/** Without a threshold no direction is known, so the latest value at the peak severity is the peak. */
function isNewPeak({ peakSeverity, peakValue, peakThreshold }: Alarm, { severity, value }: AlarmObservation) {
  if (severity !== peakSeverity) return getSeverityRank(severity) > getSeverityRank(peakSeverity);
  if (value === undefined || value === null) return false;
  if (peakValue === null || peakThreshold === null || peakValue === peakThreshold) return true;
  return peakValue > peakThreshold ? value > peakValue : value < peakValue;
}

export function createRepeatTransition(alarm: Alarm, observation: AlarmObservation): Transition {
  const { severity } = observation;
  const value = observation.value ?? alarm.value;
  const threshold = observation.threshold ?? alarm.threshold;
  const hasSeverityRisen = getSeverityRank(severity) > getSeverityRank(alarm.peakSeverity);
  const endsShelving = alarm.shelvedUntil !== null && severity === 'critical';
  const staysShelved = alarm.shelvedUntil !== null && !endsShelving;

  const entries: NewTimelineEntry[] = [];
  if (hasSeverityRisen) entries.push({ kind: 'severity_increased' });
  if (endsShelving) entries.push({ kind: 'unshelved' });

  return {
    changes: {
      severity,
      title: observation.title ?? alarm.title,
      value,
      threshold,
      unit: observation.unit ?? alarm.unit,
      workflowTemplateId: observation.workflowTemplateId ?? alarm.workflowTemplateId,
      occurrenceCount: alarm.occurrenceCount + 1,
      lastSeenAt: new Date().toISOString(),
      ...(isNewPeak(alarm, observation) && { peakValue: value, peakThreshold: threshold }),
      ...(endsShelving && UNSHELVED),
      ...(hasSeverityRisen && {
        ...createAcknowledgementReset(),
        peakSeverity: severity,
        state: alarm.state === 'escalated' ? 'escalated' : 'active',
      }),
    },
    entries,
    pushReason: hasSeverityRisen && !staysShelved ? 'severity_increased' : undefined,
  };
}

export function createAcknowledgeTransition(alarm: Alarm, userId: string, comment?: string): Transition {
  const now = new Date().toISOString();
  return {
    changes: {
      state: alarm.state === 'escalated' ? 'escalated' : 'acknowledged',
      acknowledgedBy: userId,
      acknowledgedAt: now,
      firstAcknowledgedAt: alarm.firstAcknowledgedAt ?? now,
    },
    entries: [{ kind: 'acknowledged', userId, comment }],
  };
}

/** `userId` is null for automatic escalation. */
export function createEscalateTransition(userId: string | null, comment?: string): Transition {
  return {
    changes: { state: 'escalated', ...createAcknowledgementReset(), ...UNSHELVED },
    entries: [{ kind: 'escalated', userId, comment }],
    pushReason: 'escalated',
  };
}

export function createResolveTransition(
  resolution: NonNullable<Alarm['resolution']>,
  entry: NewTimelineEntry,
): Transition {
  const resolvedAt = new Date().toISOString();
  return {
    changes: { state: 'resolved', resolution, resolvedBy: entry.userId ?? null, resolvedAt, ...UNSHELVED },
    entries: [entry],
  };
}
