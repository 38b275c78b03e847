import type { Queryable } from '../../database/database.js';
import type { Role } from '../ecosystems/roles.js';
import type { Platform, RegisterDeviceRequest } from './schemas.js';

export interface Audience {
  ecosystemId: string;
  minRole: Role;
  /** Null for every member. */
  userIds: string[] | null;
  /** The notification setting that must be on, or null if the push ignores settings. */
  setting: 'warning' | 'messages' | null;
}

export interface Device {
  sessionId: string;
  userId: string;
  locale: string;
  pushToken: string;
}

/** Registering a token again moves it to this session. */
export async function upsertDevice(transaction: Queryable, sessionId: string, device: RegisterDeviceRequest) {
  await deleteDevice(transaction, sessionId);
  await transaction.execute(
    `insert into push_devices (session_id, platform, push_token) values ($1, $2, $3)
     on conflict (push_token) do update set session_id = excluded.session_id, platform = excluded.platform`,
    [sessionId, device.platform, device.pushToken],
  );
}

/** Also locks the session, which serializes the registrations of one device. */
export async function deleteDevice(database: Queryable, sessionId: string): Promise<void> {
  await database.execute('select from sessions where id = $1 for no key update', [sessionId]);
  await database.execute('delete from push_devices where session_id = $1', [sessionId]);
}

export async function deletePushToken(database: Queryable, pushToken: string): Promise<void> {
  await database.execute('delete from push_devices where push_token = $1', [pushToken]);
}

export function findDevicePlatform(database: Queryable, sessionId: string) {
  return database.queryOptionalRow<{ platform: Platform }>(
    'select platform from push_devices where session_id = $1',
    [sessionId],
  );
}

export function listAudienceDevices(database: Queryable, audience: Audience, platforms: Platform[]) {
  return database.queryRows<{ sessionId: string; userId: string; platform: Platform }>(
    `select d.session_id as "sessionId", u.id as "userId", d.platform
     from memberships m
     join users u on u.id = m.user_id
     join sessions s on s.user_id = u.id
     join push_devices d on d.session_id = s.id
     where m.ecosystem_id = $1 and m.role >= $2 and ($3::text[] is null or u.id = any ($3))
       and ($4::text is null or (u.notification_settings -> $4)::boolean) and d.platform = any ($5)
     order by d.session_id`,
    [audience.ecosystemId, audience.minRole, audience.userIds, audience.setting, platforms],
  );
}

/** Leaves out people who have signed out, or lost access to the ecosystem or conversation, since the push was queued. */
export function listAuthorizedDevices(
  database: Queryable,
  sessionIds: string[],
  scope: { platform: Platform; ecosystemId?: string; conversationId?: string },
) {
  return database.queryRows<Device>(
    `select d.session_id as "sessionId", u.id as "userId", u.locale, d.push_token as "pushToken"
     from push_devices d
     join sessions s on s.id = d.session_id
     join users u on u.id = s.user_id
     where d.session_id = any ($1) and d.platform = $2
       and ($3::uuid is null or exists (select from memberships where ecosystem_id = $3 and user_id = u.id))
       and ($4::uuid is null or exists (select from conversation_readers where conversation_id = $4 and user_id = u.id))`,
    [sessionIds, scope.platform, scope.ecosystemId, scope.conversationId],
  );
}
