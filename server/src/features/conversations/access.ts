import type { Queryable } from '../../database/database.js';
import type { AccessRule } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import { requireUser, type UserCaller } from '../accounts/authentication.js';
import { getPathId, type MemberCaller } from '../ecosystems/access.js';
import { assertRole, type Role } from '../ecosystems/roles.js';
import { type ConversationHeader, findBotConversation, findReadableConversation } from './access-queries.js';

export interface ConversationCaller extends MemberCaller {
  conversation: ConversationHeader;
}

/** Throws a 404 unless the user can read the conversation. */
export async function authorizeConversationReader(
  database: Queryable,
  user: UserCaller,
  conversationId: string,
): Promise<ConversationCaller> {
  const row = await findReadableConversation(database, user.userId, conversationId);
  if (!row) throw createNotFoundError('Conversation', conversationId);
  const { role, ...conversation } = row;
  return { ...user, ecosystemId: conversation.ecosystemId, role, conversation };
}

/** Throws a 404 unless the bot belongs to the conversation. */
export async function authorizeBotConversation(database: Queryable, botId: string, conversationId: string) {
  const conversation = await findBotConversation(database, botId, conversationId);
  if (!conversation) throw createNotFoundError('Conversation', conversationId);
  return conversation;
}

/** Admits readers, with at least `minRole`, of the conversation that the path's `:id` names. */
export function requireConversationRole(minRole: Role): AccessRule<ConversationCaller> {
  return {
    name: minRole,
    async resolveCaller(context, request) {
      const user = await requireUser.resolveCaller(context, request);
      const caller = await authorizeConversationReader(context.database, user, getPathId(request));
      assertRole(caller.role, minRole);
      return caller;
    },
  };
}
