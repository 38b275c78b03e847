import type { Queryable } from '../../database/database.js';
import type { LocalDay } from './local-time.js';
import { PEAK_COLUMNS } from './queries.js';
import type { AlarmReport, RankedAlarm } from './report-schemas.js';
import type { Alarm } from './schemas.js';

const RANKING_LENGTH = 5;
const MIN_QUICK_RETURN_COUNT = 3;

type Totals = Omit<AlarmReport, 'days' | 'mostFrequent' | 'chattering'>;

type ExportedNames = Pick<
  Alarm,
  'botName' | 'asset' | 'title' | 'code' | 'acknowledgedByName' | 'resolvedByName'
>;
type ExportedValues = Pick<
  Alarm,
  'state' | 'peakSeverity' | 'peakValue' | 'peakThreshold' | 'unit' | 'occurrenceCount'
>;

/** Times are numbers, which the export formats without parsing them. */
export interface ExportedAlarm extends ExportedNames, ExportedValues {
  id: string;
  raisedAtMs: number;
  firstAcknowledgedAtMs: number | null;
  resolvedAtMs: number | null;
  comments: string | null;
}

export function getReportTotals(database: Queryable, ecosystemId: string, since: Date): Promise<Totals> {
  return database.queryRow<Totals>(
    `select count(*) as "alarmCount",
            count(*) filter (where peak_severity = 'critical') as "criticalCount",
            count(*) filter (where state = 'resolved' and first_acknowledged_at is null)
              as "clearedUnacknowledgedCount",
            percentile_cont(0.5) within group (order by date_part('epoch', first_acknowledged_at - raised_at))
              as "medianSecondsToAcknowledge",
            percentile_cont(0.5) within group (order by date_part('epoch', resolved_at - raised_at))
              as "medianSecondsToResolve"
     from alarms
     where ecosystem_id = $1 and raised_at >= $2`,
    [ecosystemId, since],
  );
}

export function countAlarmsPerDay(database: Queryable, ecosystemId: string, days: LocalDay[]) {
  return database.queryRows<AlarmReport['days'][number]>(
    `select day.date, counts."alarmCount", counts."criticalCount"
     from (
       select date, starts_at, lead(starts_at, 1, 'infinity') over (order by starts_at) as ends_at
       from unnest($2::text[], $3::timestamptz[]) as input (date, starts_at)
     ) day, lateral (
       select count(*) as "alarmCount", count(*) filter (where peak_severity = 'critical') as "criticalCount"
       from alarms
       where ecosystem_id = $1 and raised_at >= day.starts_at and raised_at < day.ends_at
     ) counts
     order by day.starts_at`,
    [ecosystemId, days.map((day) => day.date), days.map((day) => day.startsAt)],
  );
}

export function rankAlarms(database: Queryable, ecosystemId: string, since: Date) {
  return database.queryRow<{ mostFrequent: RankedAlarm[]; chattering: RankedAlarm[] }>(
    `with faults as (
       select bot_id as "botId", min(asset collate "C") as asset, nullif(code, '') as code,
              min(title collate "C") as title, count(*) as "alarmCount",
              count(*) filter (where raised_at - previous_resolved_at < interval '5 minutes')
                as "quickReturnCount"
       from alarms
       where ecosystem_id = $1 and raised_at >= $2
       group by bot_id, asset_key, code
     )
     select (select coalesce(json_agg(ranked), '[]')
             from (select * from faults order by "alarmCount" desc, asset, code limit $3) ranked)
              as "mostFrequent",
            (select coalesce(json_agg(ranked), '[]')
             from (select * from faults where "quickReturnCount" >= $4
                   order by "quickReturnCount" desc, asset, code limit $3) ranked) as chattering`,
    [ecosystemId, since, RANKING_LENGTH, MIN_QUICK_RETURN_COUNT],
  );
}

/** Returns up to `limit` alarms that follow `after` in the order of raising. */
export function listExportedAlarms(
  database: Queryable,
  ecosystemId: string,
  after: Pick<ExportedAlarm, 'raisedAtMs' | 'id'>,
  limit: number,
): Promise<ExportedAlarm[]> {
  return database.queryRows<ExportedAlarm>(
    `select a.id, b.name as "botName", a.asset, a.title, nullif(a.code, '') as code, a.unit, a.state,
            a.occurrence_count as "occurrenceCount", ${PEAK_COLUMNS},
            floor(extract(epoch from a.raised_at) * 1000)::bigint as "raisedAtMs",
            floor(extract(epoch from a.first_acknowledged_at) * 1000)::bigint as "firstAcknowledgedAtMs",
            floor(extract(epoch from a.resolved_at) * 1000)::bigint as "resolvedAtMs",
            (select display_name from users where id = a.acknowledged_by) as "acknowledgedByName",
            (select display_name from users where id = a.resolved_by) as "resolvedByName",
            (select string_agg(u.display_name || ': ' || e.comment, e'\\n' order by e.id)
             from alarm_timeline_entries e
             join users u on u.id = e.user_id
             where e.alarm_id = a.id) as comments
     from alarms a
     join bots b on b.id = a.bot_id
     where a.ecosystem_id = $1 and (a.raised_at, a.id) > ($2, $3)
     order by a.raised_at, a.id
     limit $4`,
    [ecosystemId, new Date(after.raisedAtMs), after.id, limit],
  );
}
