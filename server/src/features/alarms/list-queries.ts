import type { Queryable } from '../../database/database.js';
import { createPage } from '../../database/pagination.js';
import { getAssetKey } from './alarm-key.js';
import { ALARM_COLUMNS } from './queries.js';
import type { ListAlarmsQuery } from './request-schemas.js';
import type { Alarm, AlarmPage } from './schemas.js';

const SELECT_ALARMS = `select ${ALARM_COLUMNS} from alarms a join bots b on b.id = a.bot_id`;

async function listHistory(database: Queryable, ecosystemId: string, query: ListAlarmsQuery) {
  const values: unknown[] = [ecosystemId, query.limit + 1];
  const addParameter = (value: unknown) => `$${values.push(value)}`;

  // One statement per combination of filters, so that each gets a plan on its own index.
  const conditions = [`a.ecosystem_id = $1 and a.state = 'resolved'`];
  if (query.severity) conditions.push(`a.peak_severity = ${addParameter(query.severity)}`);
  if (query.asset) conditions.push(`a.asset_key = ${addParameter(getAssetKey(query.asset))}`);
  if (query.cursor) {
    const cursor = addParameter(query.cursor);
    conditions.push(
      `(a.resolved_at, a.id) < ((select resolved_at from alarms where id = ${cursor} and ecosystem_id = $1), ${cursor})`,
    );
  }

  const rows = await database.queryRows<Alarm>(
    `${SELECT_ALARMS} where ${conditions.join(' and ')} order by a.resolved_at desc, a.id desc limit $2`,
    values,
  );
  return createPage(rows, query.limit, ({ id }) => id);
}

/** Open and shelved alarms are not paged, and are sorted by severity and then newest first. History is paged. */
export async function listAlarms(
  database: Queryable,
  ecosystemId: string,
  query: ListAlarmsQuery,
): Promise<AlarmPage> {
  if (query.stateFilter === 'history') return listHistory(database, ecosystemId, query);

  const items = await database.queryRows<Alarm>(
    `${SELECT_ALARMS}
     where a.ecosystem_id = $1 and a.state <> 'resolved' and (a.shelved_until is not null) = $2
     order by a.severity desc, a.raised_at desc, a.id desc`,
    [ecosystemId, query.stateFilter === 'shelved'],
  );
  return { items, nextCursor: null };
}

export function listUnacknowledgedCriticalAlarms(database: Queryable, userId: string): Promise<Alarm[]> {
  return database.queryRows<Alarm>(
    `${SELECT_ALARMS}
     join memberships m on m.ecosystem_id = a.ecosystem_id
     where m.user_id = $1 and a.state <> 'resolved' and a.severity = 'critical' and a.acknowledged_by is null
     order by a.raised_at desc, a.id desc`,
    [userId],
  );
}

export async function listEscalatableAlarmIds(database: Queryable, ecosystemId: string): Promise<string[]> {
  const alarms = await database.queryRows<{ id: string }>(
    `select id from alarms
     where ecosystem_id = $1 and state = 'active' and severity = 'critical' and acknowledged_by is null`,
    [ecosystemId],
  );
  return alarms.map(({ id }) => id);
}

/** Steps through the index from one asset to the next instead of reading every alarm. */
export function listHistoryAssets(database: Queryable, ecosystemId: string) {
  return database.queryRows<{ asset: string }>(
    `with recursive assets as (
       select '' as asset_key, null as asset
       union all
       select next.asset_key, next.asset
       from assets, lateral (
         select asset_key, asset from alarms
         where ecosystem_id = $1 and state = 'resolved' and asset_key > assets.asset_key
         order by asset_key
         limit 1
       ) next
     )
     select asset from assets where asset is not null order by asset_key`,
    [ecosystemId],
  );
}
