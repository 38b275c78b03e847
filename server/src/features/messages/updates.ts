import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getConversationRoom } from '../../realtime/rooms.js';
import type { UserCaller } from '../accounts/authentication.js';
import { getConversationHeader } from '../conversations/access-queries.js';
import { authorizeConversationReader } from '../conversations/access.js';
import { assertRole } from '../ecosystems/roles.js';
import { getReadableMessage } from './access.js';
import type { MessageCommand } from './command-schema.js';
import { messageUpdateEvent } from './events.js';
import { lockConversation, replaceMessageCommand, updatePinned } from './queries.js';
import type { Message } from './schemas.js';
import { assertNotArchived } from './write-once.js';

export async function setMessagePinned(
  context: ServerContext,
  user: UserCaller,
  messageId: string,
  pinned: boolean,
): Promise<Message> {
  const message = await getReadableMessage(context.database, user.userId, messageId);
  const { conversation, role } = await authorizeConversationReader(
    context.database,
    user,
    message.conversationId,
  );
  assertRole(role, 'supervisor');

  return runTransaction(context, async (transaction) => {
    assertNotArchived(conversation.id, await lockConversation(transaction, conversation.id));
    const updated = await updatePinned(transaction, messageId, pinned);
    publishEvent(transaction, messageUpdateEvent, updated, [getConversationRoom(conversation)]);
    return updated;
  });
}

/** Replaces the entry of `Message.commands` that has the ID of `command`, and publishes `message:update`. */
export async function updateMessageCommand(
  transaction: Transaction,
  messageId: string,
  command: MessageCommand,
): Promise<Message> {
  const message = await replaceMessageCommand(transaction, messageId, command);
  const conversation = await getConversationHeader(transaction, message.conversationId);
  publishEvent(transaction, messageUpdateEvent, message, [getConversationRoom(conversation)]);
  return message;
}
