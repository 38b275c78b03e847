import type { Queryable } from '../../database/database.js';
import type { DeviceSession } from './schemas.js';

export interface Session {
  sessionId: string;
  userId: string;
  displayName: string;
  isServerAdmin: boolean;
  lastUsedAt: string;
}

export async function insertSession(
  database: Queryable,
  session: { userId: string; tokenHash: string; deviceName?: string },
): Promise<void> {
  await database.execute(
    `insert into sessions (user_id, token_hash, device_name, created_at, last_used_at)
     values ($1, $2, $3, $4, $4)`,
    [session.userId, session.tokenHash, session.deviceName, new Date()],
  );
}

export function findSession(
  database: Queryable,
  tokenHash: string,
  usedAfter: Date,
): Promise<Session | null> {
  return database.queryOptionalRow<Session>(
    `select s.id as "sessionId", s.user_id as "userId", u.display_name as "displayName",
            u.is_server_admin as "isServerAdmin", s.last_used_at as "lastUsedAt"
     from sessions s
     join users u on u.id = s.user_id
     where s.token_hash = $1 and s.last_used_at > $2`,
    [tokenHash, usedAfter],
  );
}

export async function markSessionUsed(database: Queryable, sessionId: string): Promise<void> {
  await database.execute('update sessions set last_used_at = $2 where id = $1', [sessionId, new Date()]);
}

export function listSessions(database: Queryable, current: Session, usedAfter: Date) {
  return database.queryRows<DeviceSession>(
    `select id, device_name as "deviceName", created_at as "createdAt", last_used_at as "lastUsedAt",
            id = $2 as "isCurrent"
     from sessions
     where user_id = $1 and last_used_at > $3
     order by id = $2 desc, last_used_at desc`,
    [current.userId, current.sessionId, usedAfter],
  );
}

/** Returns false if the user has no such session. */
export async function deleteSession(database: Queryable, userId: string, sessionId: string) {
  const rowCount = await database.execute('delete from sessions where user_id = $1 and id = $2', [
    userId,
    sessionId,
  ]);
  return rowCount === 1;
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  exceptSessionId: string | null,
) {
  await database.execute('delete from sessions where user_id = $1 and id is distinct from $2', [
    userId,
    exceptSessionId,
  ]);
}

/** Returns the IDs of the users whose sessions were deleted. */
export async function deleteSessionsUnusedSince(database: Queryable, time: Date): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(
    'delete from sessions where last_used_at <= $1 returning user_id as "userId"',
    [time],
  );
  return rows.map((row) => row.userId);
}
