import type { ServerContext } from '../../context.js';
import { isUniqueViolation } from '../../database/errors.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { findMessageByClientId, lockConversation, type MessageSender } from './queries.js';
import type { Message } from './schemas.js';

export interface MessageIdentity {
  conversationId: string;
  sender: MessageSender;
  clientId?: string;
}

export function assertNotArchived(conversationId: string, { archived }: { archived: boolean }): void {
  if (archived) throw new ApiError('topic_archived', `Topic "${conversationId}" is archived and read-only`);
}

/** Runs `write`. If it violates the unique `clientId`, returns the message that was stored first. */
export async function deduplicateWrite(
  context: ServerContext,
  { conversationId, sender, clientId }: MessageIdentity,
  write: () => Promise<Message>,
): Promise<Message> {
  try {
    return await write();
  } catch (error) {
    if (!clientId || !isUniqueViolation(error, 'messages_client_id_key')) throw error;
    const stored = await findMessageByClientId(context.database, sender, clientId);
    if (stored?.conversationId === conversationId) return stored;
    const message = `clientId ${JSON.stringify(clientId)} belongs to a message in another conversation`;
    throw new ApiError('client_id_reused', message);
  }
}

/**
 * Runs `write` in a transaction, unless the message is already stored. The conversation is locked first, so a
 * retry waits for an attempt in flight and gets its message, even if the retry alone would be refused.
 */
export function writeMessageOnce(
  context: ServerContext,
  identity: MessageIdentity,
  write: (transaction: Transaction) => Promise<Message>,
): Promise<Message> {
  const { conversationId, sender, clientId } = identity;
  return deduplicateWrite(context, identity, () =>
    runTransaction(context, async (transaction) => {
      const conversation = await lockConversation(transaction, conversationId);
      const stored = clientId ? await findMessageByClientId(transaction, sender, clientId) : null;
      if (stored?.conversationId === conversationId) return stored;
      assertNotArchived(conversationId, conversation);
      return write(transaction);
    }),
  );
}
