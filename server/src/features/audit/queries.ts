import type { Queryable } from '../../database/database.js';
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
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.id) : null };
}
