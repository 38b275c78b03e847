import type { Transaction } from '../../database/transaction.js';
import type { ConversationHeader } from './access-queries.js';
import { insertConversation, insertConversationBot, type NewConversation } from './queries.js';

/** Creates the chat of a bot that is being registered. Call `addBotToOwnChat` once the bot's row exists. */
export function createBotChat(
  transaction: Transaction,
  chat: Pick<NewConversation, 'ecosystemId' | 'title' | 'createdBy'>,
): Promise<ConversationHeader> {
  return insertConversation(transaction, { ...chat, kind: 'chat', description: null, isOpen: true });
}

export async function addBotToOwnChat(transaction: Transaction, bot: { id: string; conversationId: string }) {
  await insertConversationBot(transaction, bot.conversationId, bot.id);
}
