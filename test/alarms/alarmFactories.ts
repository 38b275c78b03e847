import type { Alarm, AlarmDetail } from '../../src/api/alarms';
import { CREATED_AT, ECOSYSTEM_ID, server } from '../support';

export const ACKNOWLEDGED = {
  state: 'acknowledged',
  acknowledgedBy: 'j.weber',
  acknowledgedByName: 'Jonas Weber',
  acknowledgedAt: CREATED_AT,
  firstAcknowledgedAt: CREATED_AT,
  revision: 2,
} as const;

export const RESOLVED = {
  state: 'resolved',
  resolution: 'bot',
  resolvedAt: '2027-01-04T06:12:00.000Z',
  revision: 3,
} as const;

export function createAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: 'alarm-1',
    ecosystemId: ECOSYSTEM_ID,
    botId: 'bot-1',
    botName: 'Press-07',
    conversationId: 'conversation-1',
    asset: 'Press-07',
    code: null,
    title: 'Oil temperature high',
    severity: 'critical',
    peakSeverity: overrides.severity ?? 'critical',
    value: 92,
    threshold: 80,
    peakValue: null,
    peakThreshold: null,
    unit: '°C',
    state: 'active',
    occurrenceCount: 1,
    cardId: null,
    fieldKey: null,
    workflowTemplateId: null,
    runId: null,
    isRecurrence: false,
    raisedAt: CREATED_AT,
    lastSeenAt: CREATED_AT,
    remindedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    acknowledgedAt: null,
    firstAcknowledgedAt: null,
    shelvedUntil: null,
    shelveReason: null,
    resolution: null,
    resolvedBy: null,
    resolvedByName: null,
    resolvedAt: null,
    revision: 1,
    ...overrides,
  };
}

export function createAlarmDetail(overrides: Partial<AlarmDetail> = {}): AlarmDetail {
  const alarm = createAlarm(overrides);
  const { severity, value } = alarm;
  return {
    ...alarm,
    cardSnapshot: null,
    previousOccurrence: null,
    timeline: [
      {
        id: 1,
        kind: 'raised',
        userId: null,
        userName: null,
        comment: null,
        run: null,
        severity,
        value,
        createdAt: CREATED_AT,
      },
    ],
    ...overrides,
  };
}

export function serveAlarmLists(lists: Partial<Record<'open' | 'shelved' | 'history', Alarm[]>>) {
  server.handle('GET /ecosystems/:id/alarms', ({ query }) => ({
    items: lists[query.stateFilter as keyof typeof lists] ?? [],
    nextCursor: null,
  }));
}
