import type { Transaction } from '../../database/transaction.js';
import type { ConversationHeader } from '../conversations/access-queries.js';
import { enqueueMessagePush } from '../push/service.js';
import { listReaderIds } from './queries.js';
import type { Message } from './schemas.js';

/** Pushes a message to the other person of a direct chat, and elsewhere to the people it mentions. */
export async function notifyRecipients(
  transaction: Transaction,
  conversation: ConversationHeader,
  message: Message,
) {
  const userIds = conversation.isDirect
    ? await listReaderIds(transaction, conversation.id)
    : message.mentions.filter(({ type }) => type === 'user').map(({ id }) => id);
  const recipientIds = userIds.filter((id) => message.senderType === 'bot' || id !== message.senderId);
  await enqueueMessagePush(transaction, message, conversation, recipientIds);
}
