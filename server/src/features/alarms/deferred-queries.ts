import type { Queryable } from '../../database/database.js';
import { ALARM_COLUMNS } from './queries.js';
import type { Alarm } from './schemas.js';

/** Returns false if the alarm already has a deferred update. */
export async function markUpdateDeferred(transaction: Queryable, alarmId: string): Promise<boolean> {
  const rowCount = await transaction.execute(
    'update alarms set has_deferred_update = true where id = $1 and not has_deferred_update',
    [alarmId],
  );
  return rowCount === 1;
}

/** Returns the open alarms that meet `condition` and have an unpublished update, and clears their flag. */
function claimUpdates(transaction: Queryable, condition: string, values: string[]): Promise<Alarm[]> {
  return transaction.queryRows<Alarm>(
    `update alarms a
     set has_deferred_update = false
     from bots b
     where ${condition} and a.state <> 'resolved' and a.has_deferred_update and b.id = a.bot_id
     returning ${ALARM_COLUMNS}`,
    values,
  );
}

export function claimAlarmUpdates(transaction: Queryable, alarmId: string): Promise<Alarm[]> {
  return claimUpdates(transaction, 'a.id = $1', [alarmId]);
}

export function claimCardAlarmUpdates(
  transaction: Queryable,
  botId: string,
  cardId: string,
): Promise<Alarm[]> {
  return claimUpdates(transaction, 'a.bot_id = $1 and a.card_id = $2', [botId, cardId]);
}
