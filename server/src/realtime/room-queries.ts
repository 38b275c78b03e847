import type { Queryable } from '../database/database.js';
import { hasRole, type Role } from '../features/ecosystems/roles.js';
import { getConversationRoom, getEcosystemRoom, getSupervisorRoom, getUserRoom } from './rooms.js';

interface SessionAccess {
  userId: string;
  memberships: { ecosystemId: string; role: Role }[];
  conversations: { id: string; ecosystemId: string; isOpen: boolean }[];
}

/** Returns the rooms that a session's sockets belong in, or null if the session has ended. */
export async function findSessionRooms(database: Queryable, sessionId: string): Promise<string[] | null> {
  const access = await database.queryOptionalRow<SessionAccess>(
    `select s.user_id as "userId",
            array(select json_build_object('ecosystemId', m.ecosystem_id, 'role', m.role)
                  from memberships m where m.user_id = s.user_id) as memberships,
            array(select json_build_object('id', c.id, 'ecosystemId', c.ecosystem_id, 'isOpen', c.is_open)
                  from conversation_users cu
                  join conversations c on c.id = cu.conversation_id
                  where cu.user_id = s.user_id and not c.is_open) as conversations
     from sessions s
     where s.id = $1`,
    [sessionId],
  );
  if (!access) return null;

  const supervisorMemberships = access.memberships.filter(({ role }) => hasRole(role, 'supervisor'));
  return [
    getUserRoom(access.userId),
    ...access.memberships.map(({ ecosystemId }) => getEcosystemRoom(ecosystemId)),
    ...supervisorMemberships.map(({ ecosystemId }) => getSupervisorRoom(ecosystemId)),
    ...access.conversations.map(getConversationRoom),
  ];
}
