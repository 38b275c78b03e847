import type { Queryable } from '../../database/database.js';
import { UNREAD_COUNT_SQL } from '../conversations/unread-count.js';
import type { Ecosystem, EcosystemUpdate } from './schemas.js';

const SELECT_ECOSYSTEMS = `
  select e.id, e.name, e.deployment, e.auto_escalation_seconds as "autoEscalationSeconds",
         e.created_by as "createdBy", e.created_at as "createdAt", m.role, m.profile,
         (select coalesce(sum(${UNREAD_COUNT_SQL}), 0)::integer
          from conversation_readers reader
          where reader.ecosystem_id = e.id and reader.user_id = m.user_id
            and reader.conversation_id = any (list_readable_conversation_ids(e.id, m.user_id))) as "unreadCount",
         (select count(*)
          from alarms a
          where a.ecosystem_id = e.id and a.state <> 'resolved' and a.severity = 'critical'
            and a.acknowledged_by is null) as "criticalAlarmCount"
  from memberships m
  join ecosystems e on e.id = m.ecosystem_id`;

export function listEcosystems(database: Queryable, userId: string): Promise<Ecosystem[]> {
  return database.queryRows<Ecosystem>(`${SELECT_ECOSYSTEMS} where m.user_id = $1 order by lower(e.name)`, [
    userId,
  ]);
}

export function getEcosystem(database: Queryable, ecosystemId: string, userId: string): Promise<Ecosystem> {
  return database.queryRow<Ecosystem>(`${SELECT_ECOSYSTEMS} where m.user_id = $1 and e.id = $2`, [
    userId,
    ecosystemId,
  ]);
}

export function insertEcosystem(
  database: Queryable,
  ecosystem: Pick<Ecosystem, 'name' | 'deployment' | 'createdBy'>,
): Promise<{ id: string }> {
  return database.queryRow<{ id: string }>(
    'insert into ecosystems (name, deployment, created_by, created_at) values ($1, $2, $3, $4) returning id',
    [ecosystem.name, ecosystem.deployment, ecosystem.createdBy, new Date()],
  );
}

/** Serializes changes of settings and members, so that two admins cannot demote each other at once. */
export function lockEcosystem(transaction: Queryable, ecosystemId: string): Promise<EcosystemUpdate> {
  return transaction.queryRow<EcosystemUpdate>(
    `select id, name, auto_escalation_seconds as "autoEscalationSeconds"
     from ecosystems
     where id = $1
     for no key update`,
    [ecosystemId],
  );
}

export async function updateEcosystemSettings(database: Queryable, ecosystem: EcosystemUpdate) {
  await database.execute('update ecosystems set name = $2, auto_escalation_seconds = $3 where id = $1', [
    ecosystem.id,
    ecosystem.name,
    ecosystem.autoEscalationSeconds,
  ]);
}
