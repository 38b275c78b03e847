import type { Transaction } from '../../database/transaction.js';
import { insertAuditEntry } from './queries.js';
import type { AuditAction, AuditEntry } from './schemas.js';

/** Appends an admin action to the ecosystem's log. `subjectName` names the member, bot or template. */
export async function recordAuditEntry(
  transaction: Transaction,
  actor: { ecosystemId: string; userId: string | null },
  action: AuditAction,
  subjectName: string,
  details: AuditEntry['details'] = {},
): Promise<void> {
  await insertAuditEntry(transaction, actor.ecosystemId, {
    actorId: actor.userId,
    action,
    subjectName,
    details,
  });
}
