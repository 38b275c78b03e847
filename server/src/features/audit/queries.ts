import type { Queryable } from '../../database/database.js';
import { createPage } from '../../database/pagination.js';
import type { AuditEntry, AuditPage, AuditQuery } from './schemas.js';

export async function listAuditEntries(
  database: Queryable,
  ecosystemId: string,
  { cursor, limit }: AuditQuery,
): Promise<AuditPage> {
  const rows = await database.queryRows<AuditEntry>(
    `select a.id, a.action, a.actor_id as "actorId", u.display_name as "actorName",
            a.subject_name as "subjectName", a.details, a.created_at as "createdAt"
     from audit_entries a
     left join users u on u.id = a.actor_id
     where a.ecosystem_id = $1 and a.id < $2
     order by a.id desc
     limit $3`,
    [ecosystemId, cursor ?? Number.MAX_SAFE_INTEGER, limit + 1],
  );
  return createPage(rows, limit, ({ id }) => String(id));
}

export async function insertAuditEntry(
  database: Queryable,
  ecosystemId: string,
  {
    actorId,
    action,
    subjectName,
    details,
  }: Pick<AuditEntry, 'actorId' | 'action' | 'subjectName' | 'details'>,
): Promise<void> {
  await database.execute(
    `insert into audit_entries (ecosystem_id, actor_id, action, subject_name, details, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [ecosystemId, actorId, action, subjectName, JSON.stringify(details), new Date()],
  );
}
