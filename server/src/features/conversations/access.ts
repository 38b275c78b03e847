import type { Queryable } from '../../database/database.js';
import type { AccessRule } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import type { UserCaller } from '../accounts/authentication.js';
import { createMemberRule, type MemberCaller } from '../ecosystems/access.js';
import type { Role } from '../ecosystems/roles.js';
import { type ConversationHeader, findBotConversation, findReadableConversation } from './access-queries.js';

export interface ConversationCaller extends MemberCaller {
  conversation: ConversationHeader;
}

async function findConversationAccess(database: Queryable, conversationId: string, userId: string) {
  const row = await findReadableConversation(database, userId, conversationId);
  if (!row) return null;
  const { role, ...conversation } = row;
  return { ecosystemId: conversation.ecosystemId, role, conversation };
}

/** Throws a 404 unless the user can read the conversation. */
export async function authorizeConversationReader(
  database: Queryable,
  user: UserCaller,
  conversationId: string,
): Promise<ConversationCaller> {
  const access = await findConversationAccess(database, conversationId, user.userId);
  if (!access) throw createNotFoundError('Conversation', conversationId);
  return { ...user, ...access };
}

/** Throws a 404 unless the bot belongs to the conversation. */
export async function authorizeBotConversation(database: Queryable, botId: string, conversationId: string) {
  const conversation = await findBotConversation(database, botId, conversationId);
  if (!conversation) throw createNotFoundError('Conversation', conversationId);
  return conversation;
}

/** Admits readers, with at least `minRole`, of the conversation that the path's `:id` names. */
export function requireConversationRole(minRole: Role): AccessRule<ConversationCaller> {
  return createMemberRule('Conversation', minRole, findConversationAccess);
}
