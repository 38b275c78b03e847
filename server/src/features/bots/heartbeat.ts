import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { HEARTBEAT_ALARM_CODE } from '../alarms/alarm-key.js';
import { raiseAlarm, resolveAlarmByKey } from '../alarms/service.js';
import { markHeartbeatsOverdue, markHeartbeatsRecovered } from './presence-queries.js';

/** Raises one warning per silence. A bot that has never connected raises none. */
export function raiseHeartbeatAlarms(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    for (const bot of await markHeartbeatsOverdue(transaction)) {
      await raiseAlarm(transaction, bot, { severity: 'warning', code: HEARTBEAT_ALARM_CODE });
    }
  });
}

export function resolveHeartbeatAlarms(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    for (const bot of await markHeartbeatsRecovered(transaction)) {
      await resolveAlarmByKey(transaction, bot, { code: HEARTBEAT_ALARM_CODE });
    }
  });
}
