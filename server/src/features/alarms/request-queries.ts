import type { Queryable } from '../../database/database.js';

/** Returns false if the bot has used `clientId` before. Waits for a concurrent post that holds it. */
export async function claimClientId(transaction: Queryable, botId: string, clientId: string) {
  const rowCount = await transaction.execute(
    'insert into alarm_requests (bot_id, client_id, created_at) values ($1, $2, $3) on conflict do nothing',
    [botId, clientId, new Date()],
  );
  return rowCount === 1;
}

export async function setRequestAlarmId(
  database: Queryable,
  botId: string,
  clientId: string,
  alarmId: string,
) {
  await database.execute('update alarm_requests set alarm_id = $3 where bot_id = $1 and client_id = $2', [
    botId,
    clientId,
    alarmId,
  ]);
}

export async function getRequestAlarmId(database: Queryable, botId: string, clientId: string) {
  const { alarmId } = await database.queryRow<{ alarmId: string | null }>(
    'select alarm_id as "alarmId" from alarm_requests where bot_id = $1 and client_id = $2',
    [botId, clientId],
  );
  return alarmId;
}

export async function deleteRequestsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.execute('delete from alarm_requests where created_at < $1', [cutoff]);
}
