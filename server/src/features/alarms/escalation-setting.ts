import type { Queryable } from '../../database/database.js';
import { scheduleTimer } from './timers.js';

/** Runs the timers of the unacknowledged critical alarms now, so that they follow a changed setting. */
export async function recheckEscalationTimers(transaction: Queryable, ecosystemId: string): Promise<void> {
  const alarms = await transaction.queryRows<{ id: string }>(
    `select id from alarms
     where ecosystem_id = $1 and state = 'active' and severity = 'critical' and acknowledged_by is null`,
    [ecosystemId],
  );
  for (const { id } of alarms) {
    await scheduleTimer(transaction, id, { kind: 'escalate', dueAtMs: Date.now() });
  }
}
