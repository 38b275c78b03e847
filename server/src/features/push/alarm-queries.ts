import type { Queryable } from '../../database/database.js';

/** Counts the ecosystem's alarms that were raised in the `windowMs` up to this one, which is included. */
export async function countAlarmsRaisedBefore(database: Queryable, alarmId: string, windowMs: number) {
  const { alarmCount } = await database.queryRow<{ alarmCount: number }>(
    `select count(*) as "alarmCount"
     from alarms alarm
     join alarms other on other.ecosystem_id = alarm.ecosystem_id
     where alarm.id = $1
       and other.raised_at between alarm.raised_at - $2 * interval '1 millisecond' and alarm.raised_at`,
    [alarmId, windowMs],
  );
  return alarmCount;
}

export async function isAlarmUnacknowledged(database: Queryable, alarmId: string): Promise<boolean> {
  const rowCount = await database.execute(
    `select from alarms where id = $1 and state <> 'resolved' and acknowledged_by is null`,
    [alarmId],
  );
  return rowCount === 1;
}

export function summarizeWarnings(database: Queryable, ecosystemId: string) {
  return database.queryRow<{ ecosystemName: string; warningCount: number }>(
    `select e.name as "ecosystemName",
            (select count(*)
             from alarms a
             where a.ecosystem_id = e.id and a.state <> 'resolved' and a.severity = 'warning'
               and a.acknowledged_by is null and a.shelved_until is null) as "warningCount"
     from ecosystems e
     where e.id = $1`,
    [ecosystemId],
  );
}
