import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { createInputError } from '../../http/validation.js';
import { publishEvent } from '../../realtime/event.js';
import { getUserRoom } from '../../realtime/rooms.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { assertRole } from '../ecosystems/roles.js';
import { assertNotArchived } from '../messages/write-once.js';
import type { ConversationCaller } from './access.js';
import { assertManager, changeConversation, getConversation } from './changes.js';
import { conversationReadEvent, publishConversationUpdate } from './events.js';
import { addBots, addUsers } from './member-service.js';
import type { CreateConversationRequest, UpdateConversationRequest } from './request-schemas.js';
import type { Conversation } from './schemas.js';
import {
  advanceReadMark,
  insertConversation,
  updateConversationDetails,
  upsertDirectChat,
} from './write-queries.js';

function storeConversation(
  transaction: Transaction,
  { ecosystemId, userId }: MemberCaller,
  { kind, title, description, memberIds, ...request }: CreateConversationRequest,
) {
  const isOpen = request.isOpen ?? (kind === 'topic' && memberIds.length === 0);
  if (title) {
    const details = { kind, title, description: description || null, isOpen };
    return insertConversation(transaction, { ...details, ecosystemId, createdBy: userId });
  }

  const [otherUserId, ...remainingUserIds] = new Set(memberIds.filter((memberId) => memberId !== userId));
  if (kind === 'topic' || isOpen || !otherUserId || remainingUserIds.length > 0) {
    throw createInputError('title', 'may be omitted only for a chat with one other member');
  }
  return upsertDirectChat(transaction, ecosystemId, userId, otherUserId);
}

export function createConversation(
  context: ServerContext,
  caller: MemberCaller,
  request: CreateConversationRequest,
): Promise<Conversation> {
  if (request.kind === 'topic' || request.botIds.length > 0) assertRole(caller.role, 'supervisor');
  return runTransaction(context, async (transaction) => {
    const conversation = await storeConversation(transaction, caller, request);
    if (!conversation.isOpen)
      await addUsers(transaction, conversation, [caller.userId, ...request.memberIds]);
    await addBots(transaction, conversation, request.botIds);
    await publishConversationUpdate(transaction, conversation);
    return getConversation(transaction, caller.userId, conversation.id);
  });
}

function assertUpdateIsAllowed(
  caller: ConversationCaller,
  conversation: Conversation,
  changes: UpdateConversationRequest,
): void {
  const { id, kind, title, isDirect, ownerBotId } = conversation;
  if (isDirect) throw new ApiError('direct_chat_fixed', `Direct chat "${id}" has no title or description`);
  assertManager(caller, conversation);
  if (ownerBotId && (changes.title ?? title) !== title) {
    throw new ApiError('bot_chat_fixed', `The title of chat "${id}" is the name of its bot`);
  }
  if (changes.archived === undefined) return assertNotArchived(id, conversation);
  assertRole(caller.role, 'supervisor');
  if (kind !== 'topic') throw createInputError('archived', 'applies only to a topic');
}

export function updateConversation(
  context: ServerContext,
  caller: ConversationCaller,
  changes: UpdateConversationRequest,
) {
  return changeConversation(context, caller, async (transaction, conversation) => {
    assertUpdateIsAllowed(caller, conversation, changes);
    const updated = { ...conversation, ...changes };
    await updateConversationDetails(transaction, { ...updated, description: updated.description || null });
  });
}

export function markConversationRead(
  context: ServerContext,
  { conversation: { id }, userId }: ConversationCaller,
  lastReadAt: Date,
): Promise<Conversation> {
  return runTransaction(context, async (transaction) => {
    const hasAdvanced = await advanceReadMark(transaction, id, userId, lastReadAt);
    const conversation = await getConversation(transaction, userId, id);
    if (hasAdvanced) publishEvent(transaction, conversationReadEvent, conversation, [getUserRoom(userId)]);
    return conversation;
  });
}
