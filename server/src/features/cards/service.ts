import type { Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import type { BotCaller } from '../bots/authentication.js';
import { enableDefaultHeartbeat } from '../bots/service.js';
import type { CardTemplateRow } from '../card-templates/queries.js';
import { authorizeBotConversation } from '../conversations/access.js';
import { appendMessage } from '../messages/append.js';
import { lockConversation } from '../messages/queries.js';
import { assertNotArchived } from '../messages/write-once.js';
import type { Reading } from './field-states.js';
import { recordReadings } from './readings.js';
import { type CardDefinition, type StoredCard, updateCardDefinition } from './write-queries.js';

export function getTemplateDefinition(template: CardTemplateRow): CardDefinition {
  const { id, name, fields, actions, staleAfterSeconds } = template;
  return { templateId: id, title: name, fields, actions, staleAfterSeconds };
}

export function assertNoOtherTemplate(card: StoredCard, template: CardTemplateRow): void {
  if (card.templateId === null || card.templateId === template.id) return;
  const message = `Card "${card.key}" is attached to a template other than "${template.key}"`;
  throw new ApiError('card_template_conflict', message);
}

/** Replaces the card's definition. Fields keep their values; the alarms of deleted rules are resolved. */
export async function redefineCard(
  transaction: Transaction,
  bot: BotCaller,
  card: StoredCard,
  definition: CardDefinition,
  readings: Reading[] = [],
): Promise<void> {
  const { fields } = definition;
  await updateCardDefinition(transaction, card.id, definition);
  await recordReadings(transaction, bot, { ...card, fields }, readings);
  if (fields.some(({ alarmRules }) => alarmRules.length > 0))
    await enableDefaultHeartbeat(transaction, bot.id);
}

/** Posts the message that holds a new card. */
export async function appendCardMessage(
  transaction: Transaction,
  bot: BotCaller,
  card: { id: string; title: string },
  conversationId = bot.conversationId,
): Promise<void> {
  const conversation = await authorizeBotConversation(transaction, bot.id, conversationId);
  assertNotArchived(conversationId, await lockConversation(transaction, conversationId));
  const sender = { type: 'bot', id: bot.id, name: bot.name } as const;
  await appendMessage(transaction, conversation, { sender, body: '', card });
}
