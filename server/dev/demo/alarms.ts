import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../src/context.js';
import type { Queryable } from '../../src/database/database.js';
import { getAssetKey } from '../../src/features/alarms/alarm-key.js';
import { type Fault, faults, type Occurrence } from './alarm-history.js';
import type { DemoPlant } from './plant.js';

const MINUTE_MS = 60_000;
/** The share of an alarm's duration that passed before its acknowledgement. */
const ACKNOWLEDGEMENT_FRACTION = 0.05;

interface PastAlarm {
  id: string;
  resolvedAt: Date;
}

/** The API stamps everything with the current time, so past alarms are written directly. */
async function insertPastAlarm(
  database: Queryable,
  plant: DemoPlant,
  fault: Fault,
  occurrence: Occurrence,
  previous: PastAlarm | undefined,
): Promise<PastAlarm> {
  const { severity, value, comment } = occurrence;
  const id = randomUUID();
  const bot = plant.bots[fault.bot];
  const userId = occurrence.handler && plant.people[occurrence.handler].userId;
  const raisedAt = new Date(Date.now() - occurrence.hoursAgo * 60 * MINUTE_MS);
  const getTimeAt = (fraction: number) =>
    new Date(raisedAt.getTime() + fraction * occurrence.durationMinutes * MINUTE_MS);
  const acknowledgedAt = userId && getTimeAt(ACKNOWLEDGEMENT_FRACTION);
  const resolvedAt = getTimeAt(1);

  await database.execute(
    `insert into alarms (id, ecosystem_id, bot_id, asset, asset_key, is_asset_implicit, code, title, severity,
                         peak_severity, value, threshold, unit, state, resolution, is_recurrence, raised_at,
                         last_seen_at, acknowledgement_requested_at, acknowledged_by, acknowledged_at,
                         first_acknowledged_at, resolved_at, previous_alarm_id, previous_resolved_at)
     values ($1, $2, $3, $4, $5, true, $6, $7, $8, $8, $9, $10, $11, 'resolved', 'bot', false, $12, $12, $12,
             $13, $14, $14, $15, $16, $17)`,
    [
      ...[id, bot.ecosystemId, bot.id, bot.name, getAssetKey(bot.name), fault.code, fault.title, severity],
      ...[value, fault.thresholds?.[severity], fault.unit, raisedAt, userId, acknowledgedAt, resolvedAt],
      ...[previous?.id, previous?.resolvedAt],
    ],
  );

  const entries = [
    { kind: 'raised', createdAt: raisedAt },
    ...(userId ? [{ kind: 'acknowledged', userId, createdAt: acknowledgedAt }] : []),
    { kind: 'resolved', createdAt: resolvedAt },
    ...(comment ? [{ kind: 'commented', userId, comment, createdAt: getTimeAt(1.1) }] : []),
  ];
  await database.execute(
    `insert into alarm_timeline_entries (alarm_id, severity, value, kind, user_id, comment, created_at)
     select $1, $2, $3, kind, "userId", comment, "createdAt"
     from json_to_recordset($4) as entry (kind text, "userId" text, comment text, "createdAt" timestamptz)`,
    [id, severity, value, JSON.stringify(entries)],
  );
  return { id, resolvedAt };
}

/** A week of resolved alarms. The open ones come from the simulated machines. */
export async function seedAlarms(plant: DemoPlant, { database }: ServerContext): Promise<void> {
  for (const fault of faults) {
    let previous: PastAlarm | undefined;
    for (const occurrence of fault.occurrences) {
      previous = await insertPastAlarm(database, plant, fault, occurrence, previous);
    }
  }
}
