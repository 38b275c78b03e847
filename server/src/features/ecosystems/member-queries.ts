import type { Queryable } from '../../database/database.js';
import type { Member, MemberStatus } from './schemas.js';

type Membership = Pick<Member, 'ecosystemId' | 'userId' | 'role' | 'profile'>;

export type MemberRole = Pick<Member, 'ecosystemId' | 'role'>;

/** The tables with the columns `id` and `ecosystem_id`. */
export type EcosystemTable = 'alarms' | 'bots' | 'card_templates' | 'workflow_runs' | 'workflow_templates';

const SELECT_MEMBERS = `
  select m.ecosystem_id as "ecosystemId", m.user_id as "userId", u.display_name as "displayName", m.role,
         m.profile, m.joined_at as "joinedAt", u.activated_at is null as "isInvitePending"
  from memberships m
  join users u on u.id = m.user_id`;

export function listMembers(database: Queryable, ecosystemId: string): Promise<Member[]> {
  return database.queryRows<Member>(
    `${SELECT_MEMBERS} where m.ecosystem_id = $1 order by lower(u.display_name), u.id`,
    [ecosystemId],
  );
}

export function listUserMemberships(database: Queryable, userId: string): Promise<Member[]> {
  return database.queryRows<Member>(`${SELECT_MEMBERS} where m.user_id = $1`, [userId]);
}

export function listInviteExpiries(database: Queryable, ecosystemId: string) {
  return database.queryRows<Pick<MemberStatus, 'userId' | 'inviteExpiresAt'>>(
    `select u.id as "userId", u.invite_expires_at as "inviteExpiresAt"
     from memberships m
     join users u on u.id = m.user_id
     where m.ecosystem_id = $1`,
    [ecosystemId],
  );
}

export function findMember(database: Queryable, ecosystemId: string, userId: string): Promise<Member | null> {
  return database.queryOptionalRow<Member>(`${SELECT_MEMBERS} where m.ecosystem_id = $1 and m.user_id = $2`, [
    ecosystemId,
    userId,
  ]);
}

export function findMembership(database: Queryable, ecosystemId: string, userId: string) {
  return database.queryOptionalRow<MemberRole>(
    'select ecosystem_id as "ecosystemId", role from memberships where ecosystem_id = $1 and user_id = $2',
    [ecosystemId, userId],
  );
}

export function findEntityMembership(database: Queryable, table: EcosystemTable, id: string, userId: string) {
  return database.queryOptionalRow<MemberRole>(
    `select m.ecosystem_id as "ecosystemId", m.role
     from ${table} entity
     join memberships m on m.ecosystem_id = entity.ecosystem_id
     where entity.id = $1 and m.user_id = $2`,
    [id, userId],
  );
}

/** An admin who has not accepted the invite cannot run the ecosystem, so does not count. */
export async function hasOtherActiveAdmin(database: Queryable, ecosystemId: string, userId: string) {
  const rowCount = await database.execute(
    `select from memberships m
     join users u on u.id = m.user_id
     where m.ecosystem_id = $1 and m.user_id <> $2 and m.role = 'admin' and u.activated_at is not null
     limit 1`,
    [ecosystemId, userId],
  );
  return rowCount === 1;
}

export async function insertMembership(database: Queryable, membership: Membership): Promise<void> {
  await database.execute(
    'insert into memberships (ecosystem_id, user_id, role, profile, joined_at) values ($1, $2, $3, $4, $5)',
    [membership.ecosystemId, membership.userId, membership.role, membership.profile, new Date()],
  );
}

export async function updateMembership(database: Queryable, membership: Membership): Promise<void> {
  await database.execute(
    'update memberships set role = $3, profile = $4 where ecosystem_id = $1 and user_id = $2',
    [membership.ecosystemId, membership.userId, membership.role, membership.profile],
  );
}

export async function deleteMembership(database: Queryable, ecosystemId: string, userId: string) {
  await database.execute('delete from memberships where ecosystem_id = $1 and user_id = $2', [
    ecosystemId,
    userId,
  ]);
}

/** Returns those of `userIds` who belong to the ecosystem, and blocks their removal until the commit. */
export async function lockMemberIds(transaction: Queryable, ecosystemId: string, userIds: string[]) {
  const rows = await transaction.queryRows<{ id: string }>(
    'select user_id as id from memberships where ecosystem_id = $1 and user_id = any ($2) for key share',
    [ecosystemId, userIds],
  );
  return new Set(rows.map(({ id }) => id));
}
