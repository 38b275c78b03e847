import type { Transaction } from '../../database/transaction.js';
import type { BotCaller } from '../bots/authentication.js';
import { getBot } from '../bots/queries.js';
import type { CardTemplateRow } from '../card-templates/queries.js';
import { appendCardMessage, assertNoOtherTemplate, getTemplateDefinition, redefineCard } from './service.js';
import { type StoredCard, lockOrInsertCard, lockTemplateCards } from './write-queries.js';

/** Makes the bot's card with `cardKey` follow the template, creating the card if needed. Returns its ID. */
export async function attachTemplateCard(
  transaction: Transaction,
  template: CardTemplateRow,
  bot: BotCaller,
  cardKey: string,
): Promise<string> {
  const card = await lockOrInsertCard(transaction, bot, cardKey);
  assertNoOtherTemplate(card, template);
  if (card.isNew) await appendCardMessage(transaction, bot, { id: card.id, title: template.name });
  await redefineCard(transaction, bot, card, getTemplateDefinition(template));
  return card.id;
}

/** Applies an edited template to its cards, and returns their IDs. */
export async function updateTemplateCards(transaction: Transaction, template: CardTemplateRow) {
  const cards = await lockTemplateCards(transaction, template.id);
  for (const card of cards) {
    const bot = await getBot(transaction, card.botId);
    await redefineCard(transaction, bot, card, getTemplateDefinition(template));
  }
  return cards.map(({ id }) => id);
}

/** The card keeps its fields and values, and loses the rules and actions that nobody could edit any more. */
export async function detachTemplateCard(transaction: Transaction, card: StoredCard): Promise<BotCaller> {
  const bot = await getBot(transaction, card.botId);
  const fields = card.fields.map((field) => ({ ...field, alarmRules: [] }));
  await redefineCard(transaction, bot, card, { templateId: null, fields, actions: [] });
  return bot;
}
