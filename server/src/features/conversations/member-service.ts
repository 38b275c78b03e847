import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { createInputError } from '../../http/validation.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { publishEvent } from '../../realtime/event.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { filterActiveBotIds } from '../bots/queries.js';
import { lockMemberIds } from '../ecosystems/member-queries.js';
import { assertRole } from '../ecosystems/roles.js';
import type { ConversationHeader } from './access-queries.js';
import type { ConversationCaller } from './access.js';
import { assertManager, changeConversation } from './changes.js';
import { conversationRemoveEvent } from './events.js';
import {
  deleteConversationBot,
  deleteConversationUser,
  insertConversationBots,
  insertConversationUsers,
  insertDirectChatUser,
} from './member-queries.js';
import type { AddMembersRequest } from './request-schemas.js';

function assertUsersCanChange({ id, isDirect, isOpen }: ConversationHeader): void {
  if (isDirect) throw new ApiError('direct_chat_fixed', `Direct chat "${id}" stays at two people`);
  if (isOpen) throw new ApiError('conversation_open', `Conversation "${id}" is open to the whole ecosystem`);
}

export async function addUsers(
  transaction: Transaction,
  conversation: ConversationHeader,
  userIds: string[],
) {
  const memberIds = await lockMemberIds(transaction, conversation.ecosystemId, userIds);
  const unknownId = userIds.find((userId) => !memberIds.has(userId));
  if (unknownId !== undefined) {
    throw new ApiError('member_not_found', `memberIds: ${JSON.stringify(unknownId)} is not in the ecosystem`);
  }
  await insertConversationUsers(transaction, conversation.id, userIds);
  publishAccessChange(transaction, userIds);
}

export async function addBots(transaction: Transaction, conversation: ConversationHeader, botIds: string[]) {
  const activeIds = await filterActiveBotIds(transaction, conversation.ecosystemId, botIds);
  const unknownId = botIds.find((botId) => !activeIds.has(botId));
  if (unknownId) throw createInputError('botIds', `"${unknownId}" is not an active bot of the ecosystem`);
  await insertConversationBots(transaction, conversation.id, botIds);
}

export function addMembers(
  context: ServerContext,
  caller: ConversationCaller,
  { memberIds, botIds }: AddMembersRequest,
) {
  return changeConversation(context, caller, async (transaction, conversation) => {
    if (memberIds.length > 0) assertUsersCanChange(conversation);
    assertManager(caller, conversation);
    if (botIds.length > 0) assertRole(caller.role, 'supervisor');
    await addUsers(transaction, conversation, memberIds);
    await addBots(transaction, conversation, botIds);
  });
}

/** Anyone may remove themselves, which is leaving. */
export function removeUser(context: ServerContext, caller: ConversationCaller, userId: string) {
  return changeConversation(context, caller, async (transaction, conversation) => {
    assertUsersCanChange(conversation);
    if (userId !== caller.userId) assertManager(caller, conversation);
    const rowCount = await deleteConversationUser(transaction, conversation.id, userId);
    if (rowCount === 0) throw createNotFoundError('userId', userId);
    publishAccessChange(transaction, [userId]);
    publishEvent(transaction, conversationRemoveEvent, conversation, [getUserRoom(userId)]);
  });
}

export function removeBot(context: ServerContext, caller: ConversationCaller, botId: string) {
  return changeConversation(context, caller, async (transaction, conversation) => {
    if (botId === conversation.ownerBotId) {
      throw new ApiError('bot_chat_fixed', `botId "${botId}" cannot leave its own chat`);
    }
    const rowCount = await deleteConversationBot(transaction, conversation.id, botId);
    if (rowCount === 0) throw createNotFoundError('botId', botId);
  });
}

/** Call it when a user joins an ecosystem: a returning member is back in their direct chats. */
export async function restoreDirectChats(transaction: Transaction, ecosystemId: string, userId: string) {
  await insertDirectChatUser(transaction, ecosystemId, userId);
  publishAccessChange(transaction, [userId]);
}
