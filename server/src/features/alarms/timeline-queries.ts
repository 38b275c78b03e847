import type { Queryable } from '../../database/database.js';
import type { AlarmDetail } from './detail-schemas.js';
import { ALARM_COLUMNS } from './queries.js';
import type { Alarm, TimelineEntry } from './schemas.js';

export interface NewTimelineEntry {
  kind: TimelineEntry['kind'];
  userId?: string | null;
  comment?: string | null;
  runId?: string;
}

export async function insertTimelineEntry(database: Queryable, alarm: Alarm, entry: NewTimelineEntry) {
  await database.execute(
    `insert into alarm_timeline_entries (alarm_id, kind, user_id, comment, severity, value, created_at, run_id)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [alarm.id, entry.kind, entry.userId, entry.comment, alarm.severity, alarm.value, new Date(), entry.runId],
  );
}

const SELECT_RUN_REFERENCE = `
  select json_build_object('id', r.id, 'name', v.name)
  from workflow_runs r
  join workflow_template_versions v on v.template_id = r.template_id and v.version = r.template_version`;

const TIMELINE_SQL = `
  select json_agg(json_build_object(
           'id', e.id, 'kind', e.kind, 'userId', e.user_id, 'userName', u.display_name, 'comment', e.comment,
           'severity', e.severity, 'value', e.value, 'createdAt', to_iso_string(e.created_at),
           'run', (${SELECT_RUN_REFERENCE} where r.id = e.run_id)) order by e.id)
  from alarm_timeline_entries e
  left join users u on u.id = e.user_id
  where e.alarm_id = a.id`;

const PREVIOUS_OCCURRENCE_SQL = `
  select json_build_object(
           'alarmId', p.id, 'raisedAt', to_iso_string(p.raised_at), 'resolvedAt', to_iso_string(p.resolved_at),
           'durationSeconds', round(extract(epoch from p.resolved_at - p.raised_at)), 'resolution', p.resolution,
           'handledByName', (select display_name from users where id = coalesce(p.resolved_by, handler.user_id)),
           'comment', last_comment.comment, 'run', (${SELECT_RUN_REFERENCE} where r.id = p.run_id),
           'commentAuthorName', (select display_name from users where id = last_comment.user_id))
  from alarms p
  left join lateral (
    select user_id from alarm_timeline_entries
    where alarm_id = p.id and kind in ('acknowledged', 'run_completed') order by id desc limit 1
  ) handler on true
  left join lateral (
    select user_id, comment from alarm_timeline_entries
    where alarm_id = p.id and comment is not null order by id desc limit 1
  ) last_comment on true
  where p.id = a.previous_alarm_id`;

/** One statement, so that the timeline matches the alarm's revision. */
export function getAlarmDetail(database: Queryable, alarmId: string): Promise<AlarmDetail> {
  return database.queryRow<AlarmDetail>(
    `select ${ALARM_COLUMNS}, a.card_snapshot as "cardSnapshot", (${TIMELINE_SQL}) as timeline,
            (${PREVIOUS_OCCURRENCE_SQL}) as "previousOccurrence"
     from alarms a
     join bots b on b.id = a.bot_id
     where a.id = $1`,
    [alarmId],
  );
}
