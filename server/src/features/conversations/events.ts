import type { Transaction } from '../../database/transaction.js';
import { defineEvent, publishEvent } from '../../realtime/event.js';
import { getConversationRoom, getUserRoom } from '../../realtime/rooms.js';
import type { ConversationHeader } from './access-queries.js';
import { listConversationMembers } from './member-queries.js';
import { getConversationUpdate } from './queries.js';
import { conversationRemovalSchema, conversationSchema, conversationUpdateSchema } from './schemas.js';

export const conversationUpdateEvent = defineEvent('conversation:update', conversationUpdateSchema);
/** Sent to the devices of a user whose read mark has moved. */
export const conversationReadEvent = defineEvent('conversation:read', conversationSchema);
/** Sent to the devices of a user who left or was removed. */
export const conversationRemoveEvent = defineEvent('conversation:remove', conversationRemovalSchema);

export async function publishConversationUpdate(transaction: Transaction, conversation: ConversationHeader) {
  if (!conversation.isDirect) {
    const update = await getConversationUpdate(transaction, conversation.id, null);
    publishEvent(transaction, conversationUpdateEvent, update, [getConversationRoom(conversation)]);
    return;
  }
  // The title of a direct chat differs between its two readers.
  for (const { userId } of await listConversationMembers(transaction, conversation.id)) {
    const update = await getConversationUpdate(transaction, conversation.id, userId);
    publishEvent(transaction, conversationUpdateEvent, update, [getUserRoom(userId)]);
  }
}
