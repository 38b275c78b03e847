import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getConversationRoom } from '../../realtime/rooms.js';
import type { ConversationHeader } from '../conversations/access-queries.js';
import { messageNewEvent } from './events.js';
import { insertMessage, type MessageContent } from './queries.js';
import type { Message } from './schemas.js';

/** Stores a message and publishes `message:new`. The caller has authorized the sender. */
export async function appendMessage(
  transaction: Transaction,
  conversation: Pick<ConversationHeader, 'id' | 'ecosystemId' | 'isOpen'>,
  { clientId = randomUUID(), ...content }: Omit<MessageContent, 'clientId'> & { clientId?: string },
): Promise<Message> {
  const message = await insertMessage(transaction, conversation.id, { ...content, clientId });
  publishEvent(transaction, messageNewEvent, message, [getConversationRoom(conversation)]);
  return message;
}
