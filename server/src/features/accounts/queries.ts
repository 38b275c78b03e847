import type { Queryable } from '../../database/database.js';
import type { UpdateUserRequest, User } from './schemas.js';

export interface Account {
  id: string;
  displayName: string;
  passwordHash: string | null;
  inviteCodeHash: string | null;
  inviteExpiresAt: string | null;
  activatedAt: string | null;
}

export function getUser(database: Queryable, userId: string): Promise<User> {
  return database.queryRow<User>(
    `select u.id, u.display_name as "displayName", u.locale,
            u.notification_settings as "notificationSettings", u.is_server_admin as "isServerAdmin",
            u.is_server_admin or exists (select from memberships m where m.user_id = u.id and m.role = 'admin')
              as "canCreateEcosystem"
     from users u
     where u.id = $1`,
    [userId],
  );
}

const SELECT_ACCOUNT = `
  select id, display_name as "displayName", password_hash as "passwordHash",
         invite_code_hash as "inviteCodeHash", invite_expires_at as "inviteExpiresAt",
         activated_at as "activatedAt"
  from users
  where id = $1`;

export function findAccount(database: Queryable, userId: string): Promise<Account | null> {
  return database.queryOptionalRow<Account>(SELECT_ACCOUNT, [userId]);
}

export interface InvitedUser {
  userId: string;
  displayName: string;
  isServerAdmin: boolean;
  inviteCodeHash: string;
  inviteExpiresAt: Date;
}

/** Returns false if the user ID is taken. */
export async function insertInvitedUser(database: Queryable, user: InvitedUser): Promise<boolean> {
  const rowCount = await database.execute(
    `insert into users (id, display_name, is_server_admin, invite_code_hash, invite_expires_at, created_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (id) do nothing`,
    [
      user.userId,
      user.displayName,
      user.isServerAdmin,
      user.inviteCodeHash,
      user.inviteExpiresAt,
      new Date(),
    ],
  );
  return rowCount === 1;
}

/** Returns false if `inviteCodeHash` was used or replaced in the meantime. */
export async function activateUser(
  database: Queryable,
  activation: { userId: string; inviteCodeHash: string; passwordHash: string; displayName?: string },
): Promise<boolean> {
  const rowCount = await database.execute(
    `update users
     set password_hash = $3, display_name = coalesce($4, display_name),
         activated_at = coalesce(activated_at, $5), invite_code_hash = null, invite_expires_at = null
     where id = $1 and invite_code_hash = $2`,
    [
      activation.userId,
      activation.inviteCodeHash,
      activation.passwordHash,
      activation.displayName,
      new Date(),
    ],
  );
  return rowCount === 1;
}

export async function updateUser(database: Queryable, userId: string, changes: UpdateUserRequest) {
  await database.execute(
    `update users
     set display_name = coalesce($2, display_name), locale = coalesce($3, locale),
         notification_settings = notification_settings || $4::jsonb
     where id = $1`,
    [userId, changes.displayName, changes.locale, JSON.stringify(changes.notificationSettings ?? {})],
  );
}

export async function deleteUserIfNotActivated(database: Queryable, userId: string): Promise<void> {
  await database.execute('delete from users where id = $1 and activated_at is null', [userId]);
}

export function lockAccount(transaction: Queryable, userId: string): Promise<Account | null> {
  return transaction.queryOptionalRow<Account>(`${SELECT_ACCOUNT} for no key update`, [userId]);
}

export async function updatePasswordHash(database: Queryable, userId: string, passwordHash: string) {
  await database.execute('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
}

/** Deletes the password, so that the new invite code is the account's only credential. */
export async function replaceCredentials(
  database: Queryable,
  userId: string,
  invite: Pick<InvitedUser, 'inviteCodeHash' | 'inviteExpiresAt'>,
): Promise<void> {
  await database.execute(
    'update users set password_hash = null, invite_code_hash = $2, invite_expires_at = $3 where id = $1',
    [userId, invite.inviteCodeHash, invite.inviteExpiresAt],
  );
}
