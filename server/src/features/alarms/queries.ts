import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../database/database.js';
import type { AlarmKey } from './alarm-key.js';
import type { CardSnapshot } from './detail-schemas.js';
import type { Alarm } from './schemas.js';
import type { Severity } from './severity.js';

/** An alarm with the inputs of its timers, which clients do not receive. */
export interface AlarmRecord extends Alarm {
  acknowledgementRequestedAt: string;
  autoEscalationSeconds: number | null;
}

/** What a bot, an alarm rule or the heartbeat check reports about a fault. */
export interface AlarmObservation {
  severity: Severity;
  title?: string | null;
  value?: number | null;
  threshold?: number | null;
  unit?: string | null;
  fieldKey?: string | null;
  workflowTemplateId?: string | null;
}

/** The worst state that the alarm `a` has been in. */
export const PEAK_COLUMNS = `
  a.peak_severity as "peakSeverity", coalesce(a.peak_value, a.value) as "peakValue",
  coalesce(a.peak_threshold, a.threshold) as "peakThreshold"`;

/** The columns of an `Alarm`, from `alarms a` and `bots b`. */
export const ALARM_COLUMNS = `
  a.id, a.ecosystem_id as "ecosystemId", a.bot_id as "botId", b.name as "botName",
  b.conversation_id as "conversationId", a.asset, nullif(a.code, '') as code, a.title, a.severity,
  a.value, a.threshold, a.unit, a.state, ${PEAK_COLUMNS},
  a.occurrence_count as "occurrenceCount", a.card_id as "cardId", a.field_key as "fieldKey",
  a.workflow_template_id as "workflowTemplateId", a.run_id as "runId", a.is_recurrence as "isRecurrence",
  a.raised_at as "raisedAt", a.last_seen_at as "lastSeenAt", a.acknowledged_by as "acknowledgedBy",
  (select display_name from users where id = a.acknowledged_by) as "acknowledgedByName",
  a.acknowledged_at as "acknowledgedAt", a.first_acknowledged_at as "firstAcknowledgedAt",
  a.shelved_until as "shelvedUntil", a.shelve_reason as "shelveReason", a.resolution,
  a.resolved_by as "resolvedBy", (select display_name from users where id = a.resolved_by) as "resolvedByName",
  a.resolved_at as "resolvedAt", a.reminded_at as "remindedAt", a.revision`;

const RECORD_COLUMNS = `${ALARM_COLUMNS},
  a.acknowledgement_requested_at as "acknowledgementRequestedAt",
  (select auto_escalation_seconds from ecosystems where id = a.ecosystem_id) as "autoEscalationSeconds"`;

const SELECT_RECORDS = `select ${RECORD_COLUMNS} from alarms a join bots b on b.id = a.bot_id`;

export function findAlarm(database: Queryable, alarmId: string): Promise<Alarm | null> {
  return database.queryOptionalRow<Alarm>(`${SELECT_RECORDS} where a.id = $1`, [alarmId]);
}

export function lockAlarm(transaction: Queryable, alarmId: string): Promise<AlarmRecord> {
  return transaction.queryRow<AlarmRecord>(`${SELECT_RECORDS} where a.id = $1 for no key update of a`, [
    alarmId,
  ]);
}

export function lockOpenAlarm(transaction: Queryable, botId: string, key: AlarmKey) {
  return transaction.queryOptionalRow<AlarmRecord>(
    `${SELECT_RECORDS}
     where a.bot_id = $1 and a.code = $2 and a.state <> 'resolved'
       and (a.asset_key = $3 or (a.is_asset_implicit and $4))
     order by a.asset_key = $3 desc
     limit 1
     for no key update of a`,
    [botId, key.code, key.assetKey, key.isAssetImplicit],
  );
}

/** Inserts the alarm with its first timeline entry. Returns null if one with this key is open. */
export function insertAlarm(
  database: Queryable,
  bot: { id: string; ecosystemId: string },
  key: AlarmKey,
  observation: AlarmObservation,
  card: { id: string; snapshot: CardSnapshot } | null,
): Promise<AlarmRecord | null> {
  const { severity, title, value, threshold, unit, fieldKey, workflowTemplateId } = observation;
  return database.queryOptionalRow<AlarmRecord>(
    `with previous as (
       select id, resolved_at,
              resolution = 'run' and resolved_at > $17::timestamptz - interval '1 hour' as was_just_repaired
       from alarms
       where bot_id = $3 and code = $7 and asset_key = $5 and state = 'resolved'
       order by resolved_at desc
       limit 1
     ), a as (
       insert into alarms (id, ecosystem_id, bot_id, asset, asset_key, is_asset_implicit, code, severity,
                           peak_severity, title, value, threshold, unit, field_key, workflow_template_id,
                           card_id, card_snapshot, raised_at, last_seen_at, acknowledgement_requested_at,
                           previous_alarm_id, previous_resolved_at, is_recurrence)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $17, $17,
               (select id from previous), (select resolved_at from previous),
               exists (select from previous where was_just_repaired))
       on conflict (bot_id, code, asset_key) where state <> 'resolved' do nothing
       returning *
     ), entry as (
       insert into alarm_timeline_entries (alarm_id, kind, severity, value, created_at)
       select id, 'raised', severity, value, raised_at from a
     )
     select ${RECORD_COLUMNS} from a join bots b on b.id = a.bot_id`,
    [
      ...[randomUUID(), bot.ecosystemId, bot.id, key.asset, key.assetKey, key.isAssetImplicit, key.code],
      ...[severity, title, value, threshold, unit, fieldKey, workflowTemplateId],
      ...[card?.id, card && JSON.stringify(card.snapshot), new Date()],
    ],
  );
}

/** Writes the mutable columns of a locked alarm and increments its revision. */
export function updateAlarm(transaction: Queryable, alarm: AlarmRecord): Promise<AlarmRecord> {
  return transaction.queryRow<AlarmRecord>(
    `update alarms a
     set state = $2, severity = $3, peak_severity = $4, title = $5, value = $6, threshold = $7, unit = $8,
         occurrence_count = $9, last_seen_at = $10, workflow_template_id = $11, run_id = $12,
         acknowledgement_requested_at = $13, reminded_at = $14, acknowledged_by = $15, acknowledged_at = $16,
         first_acknowledged_at = $17, shelved_until = $18, shelve_reason = $19, resolution = $20,
         resolved_by = $21, resolved_at = $22, peak_value = $23, peak_threshold = $24,
         revision = a.revision + 1
     from bots b
     where a.id = $1 and b.id = a.bot_id
     returning ${RECORD_COLUMNS}`,
    [
      ...[alarm.id, alarm.state, alarm.severity, alarm.peakSeverity, alarm.title, alarm.value],
      ...[alarm.threshold, alarm.unit, alarm.occurrenceCount, alarm.lastSeenAt, alarm.workflowTemplateId],
      ...[alarm.runId, alarm.acknowledgementRequestedAt, alarm.remindedAt, alarm.acknowledgedBy],
      ...[alarm.acknowledgedAt, alarm.firstAcknowledgedAt, alarm.shelvedUntil, alarm.shelveReason],
      ...[alarm.resolution, alarm.resolvedBy, alarm.resolvedAt, alarm.peakValue, alarm.peakThreshold],
    ],
  );
}
