import type { ServerContext } from '../../context.js';
import type { Queryable } from '../../database/database.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import { assertRole } from '../ecosystems/roles.js';
import type { ConversationCaller } from './access.js';
import { publishConversationUpdate } from './events.js';
import { findConversation } from './queries.js';
import type { Conversation } from './schemas.js';
import { incrementRevision } from './write-queries.js';

export async function getConversation(database: Queryable, userId: string, conversationId: string) {
  const conversation = await findConversation(database, userId, conversationId);
  if (!conversation) throw createNotFoundError('Conversation', conversationId);
  return conversation;
}

/** A conversation is managed by its creator and by the supervisors who belong to it. */
export function assertManager(caller: ConversationCaller, conversation: Conversation): void {
  if (conversation.createdBy !== caller.userId) assertRole(caller.role, 'supervisor');
}

/** Locks the caller's conversation, applies `change` to its current state and publishes the result. */
export function changeConversation(
  context: ServerContext,
  caller: ConversationCaller,
  change: (transaction: Transaction, current: Conversation) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await incrementRevision(transaction, caller.conversation.id);
    await change(transaction, await getConversation(transaction, caller.userId, caller.conversation.id));
    await publishConversationUpdate(transaction, caller.conversation);
  });
}
