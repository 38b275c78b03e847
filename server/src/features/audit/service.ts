import type { Transaction } from '../../database/transaction.js';
import type { AuditAction } from './schemas.js';

/** Appends an admin action to the ecosystem's log. `subjectName` names the member, bot or template. */
export async function recordAuditEntry(
  transaction: Transaction,
  actor: { ecosystemId: string; userId: string | null },
  action: AuditAction,
  subjectName: string,
  details: Record<string, string | number | null> = {},
): Promise<void> {
  await transaction.execute(
    `insert into audit_entries (ecosystem_id, actor_id, action, subject_name, details, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [actor.ecosystemId, actor.userId, action, subjectName, JSON.stringify(details), new Date()],
  );
}
