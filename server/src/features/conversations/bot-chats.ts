import type { Transaction } from '../../database/transaction.js';
import { type ConversationHeader, getConversationHeader } from './access-queries.js';
import { publishConversationUpdate } from './events.js';
import { insertConversationBots } from './member-queries.js';
import { insertConversation, type NewConversation, updateTitle } from './write-queries.js';

/** Creates the chat of a bot that is being registered. Call `addBotToOwnChat` once the bot's row exists. */
export function createBotChat(
  transaction: Transaction,
  chat: Pick<NewConversation, 'ecosystemId' | 'title' | 'createdBy'>,
): Promise<ConversationHeader> {
  return insertConversation(transaction, { ...chat, kind: 'chat', description: null, isOpen: true });
}

export async function addBotToOwnChat(transaction: Transaction, bot: { id: string; conversationId: string }) {
  await insertConversationBots(transaction, bot.conversationId, [bot.id]);
  await publishConversationUpdate(transaction, await getConversationHeader(transaction, bot.conversationId));
}

/** Keeps the title of a bot's own chat equal to the bot's name. */
export async function renameBotChat(transaction: Transaction, bot: { name: string; conversationId: string }) {
  const chat = await updateTitle(transaction, bot.conversationId, bot.name);
  if (chat) await publishConversationUpdate(transaction, chat);
}
