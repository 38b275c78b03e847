import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { filterActiveBotIds, getBot } from '../bots/queries.js';
import { attachTemplateCard, detachTemplateCard, updateTemplateCards } from '../cards/template-cards.js';
import { scheduleCardUpdate } from '../cards/updates.js';
import { lockTemplateCards } from '../cards/write-queries.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { assertNewLinksArePublished } from '../workflows/template-links.js';
import {
  type CardTemplateRow,
  deleteCardTemplateRow,
  getCardTemplate,
  insertCardTemplate,
  lockCardTemplate,
  updateCardTemplateRow,
} from './queries.js';
import type {
  AttachCardTemplateRequest,
  CardTemplate,
  CreateCardTemplateRequest,
  UpdateCardTemplateRequest,
} from './schemas.js';

/** Runs `change` with the template locked, then publishes the cards whose IDs it returned. */
async function changeTemplate(
  context: ServerContext,
  templateId: string,
  change: (transaction: Transaction, template: CardTemplateRow) => Promise<string[]>,
): Promise<void> {
  const changedCardIds = await runTransaction(context, async (transaction) => {
    const template = await lockCardTemplate(transaction, templateId);
    if (!template) throw createNotFoundError('Card template', templateId);
    return change(transaction, template);
  });
  for (const cardId of changedCardIds) scheduleCardUpdate(context, cardId);
}

export function createCardTemplate(
  context: ServerContext,
  caller: MemberCaller,
  request: CreateCardTemplateRequest,
): Promise<CardTemplate> {
  return runTransaction(context, async (transaction) => {
    await assertNewLinksArePublished(transaction, caller.ecosystemId, request.fields);
    const template = await insertCardTemplate(transaction, caller.ecosystemId, request);
    if (!template) {
      throw new ApiError('card_template_key_taken', `key "${request.key}" belongs to another card template`);
    }
    await recordAuditEntry(transaction, caller, 'card_template_created', template.name);
    return { ...template, cards: [] };
  });
}

export async function updateCardTemplate(
  context: ServerContext,
  caller: MemberCaller,
  templateId: string,
  request: UpdateCardTemplateRequest,
): Promise<CardTemplate> {
  await changeTemplate(context, templateId, async (transaction, { revision, fields }) => {
    if (request.revision !== undefined && request.revision !== revision) {
      throw new ApiError(
        'card_template_changed',
        `revision ${request.revision}: the current one is ${revision}`,
      );
    }
    await assertNewLinksArePublished(transaction, caller.ecosystemId, request.fields, fields);
    const template = await updateCardTemplateRow(transaction, templateId, request);
    await recordAuditEntry(transaction, caller, 'card_template_updated', template.name);
    return updateTemplateCards(transaction, template);
  });
  return getCardTemplate(context.database, templateId);
}

export function deleteCardTemplate(context: ServerContext, caller: MemberCaller, templateId: string) {
  return changeTemplate(context, templateId, async (transaction, template) => {
    const cards = await lockTemplateCards(transaction, templateId);
    for (const card of cards) await detachTemplateCard(transaction, card);
    await deleteCardTemplateRow(transaction, templateId);
    await recordAuditEntry(transaction, caller, 'card_template_deleted', template.name);
    return cards.map(({ id }) => id);
  });
}

export async function attachCardTemplate(
  context: ServerContext,
  caller: MemberCaller,
  templateId: string,
  { botId, cardKey }: AttachCardTemplateRequest,
): Promise<CardTemplate> {
  await changeTemplate(context, templateId, async (transaction, template) => {
    const activeBotIds = await filterActiveBotIds(transaction, caller.ecosystemId, [botId]);
    if (!activeBotIds.has(botId)) throw createNotFoundError('botId', botId);
    const bot = await getBot(transaction, botId);
    const cardId = await attachTemplateCard(transaction, template, bot, cardKey ?? template.key);
    await recordAuditEntry(transaction, caller, 'card_template_attached', template.name, {
      botName: bot.name,
    });
    return [cardId];
  });
  return getCardTemplate(context.database, templateId);
}

export async function detachCardTemplate(
  context: ServerContext,
  caller: MemberCaller,
  templateId: string,
  cardId: string,
): Promise<CardTemplate> {
  await changeTemplate(context, templateId, async (transaction, template) => {
    const card = (await lockTemplateCards(transaction, templateId)).find(({ id }) => id === cardId);
    if (!card) throw createNotFoundError('cardId', cardId);
    const bot = await detachTemplateCard(transaction, card);
    await recordAuditEntry(transaction, caller, 'card_template_detached', template.name, {
      botName: bot.name,
    });
    return [cardId];
  });
  return getCardTemplate(context.database, templateId);
}
