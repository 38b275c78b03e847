import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { createNotFoundError } from '../../http/errors.js';
import { recordBotActivity } from '../bots/activity.js';
import type { BotCaller } from '../bots/authentication.js';
import { type CardTemplateRow, lockCardTemplateByKey } from '../card-templates/queries.js';
import { attachMedia, detachMedia } from '../media/attachment.js';
import { assertRuleTemplatesAreLinkable } from '../workflows/template-links.js';
import { getFieldState, type Reading } from './field-states.js';
import { parseFieldValue } from './field-values.js';
import type { PostCardRequest } from './gateway-schemas.js';
import { getCard } from './queries.js';
import { type Card, fieldDefinitionSchema } from './schemas.js';
import { appendCardMessage, assertNoOtherTemplate, getTemplateDefinition, redefineCard } from './service.js';
import { scheduleCardUpdate } from './updates.js';
import {
  type CardDefinition,
  lockOrInsertCard,
  type StoredCard,
  updateCardAsset,
  updateCardMedia,
} from './write-queries.js';

/** A template's definition takes precedence over the one in the request. */
async function resolveDefinition(
  transaction: Transaction,
  bot: BotCaller,
  card: StoredCard,
  template: CardTemplateRow | null,
  request: PostCardRequest,
): Promise<CardDefinition> {
  if (template) {
    assertNoOtherTemplate(card, template);
    return getTemplateDefinition(template);
  }
  if (card.templateId !== null) return { templateId: card.templateId, fields: card.fields };

  const fields = (request.fields ?? []).map((field) => fieldDefinitionSchema.parse(field));
  await assertRuleTemplatesAreLinkable(transaction, bot.ecosystemId, fields);
  const { title, actions, staleAfterSeconds } = request;
  return { templateId: null, title, fields, actions, staleAfterSeconds };
}

/** A field without a value keeps its current reading, so that a bot can declare its card at every start. */
function listPostedValues(card: StoredCard, definition: CardDefinition, request: PostCardRequest): Reading[] {
  const time = Date.now();
  return definition.fields.flatMap((field) => {
    const { value, status } = request.fields?.find(({ key }) => key === field.key) ?? {};
    const state = getFieldState(field, card.fieldStates);
    const hasStaticValue = state.value !== null && state.measuredAt === null;
    if (value === undefined || (value === null && !hasStaticValue)) return [];
    return {
      key: field.key,
      value: parseFieldValue(field, value),
      status: status ?? 'ok',
      time,
      isStatic: true,
    };
  });
}

/** The previous media loses its link, so that a camera's earlier images expire. */
async function replaceMedia(
  transaction: Transaction,
  bot: BotCaller,
  cardId: string,
  mediaId: string | null,
) {
  const uploader = { ecosystemId: bot.ecosystemId, type: 'bot', id: bot.id } as const;
  const owner = { type: 'card', id: cardId } as const;
  const { media: previousMedia } = await getCard(transaction, cardId);
  const [media] = await attachMedia(transaction, uploader, mediaId === null ? [] : [mediaId], owner);
  await updateCardMedia(transaction, cardId, media ?? null);
  if (previousMedia && previousMedia.id !== mediaId) await detachMedia(transaction, previousMedia.id, owner);
}

async function lockNamedTemplate(transaction: Transaction, bot: BotCaller, templateKey: string) {
  const template = await lockCardTemplateByKey(transaction, bot.ecosystemId, templateKey);
  if (!template) throw createNotFoundError('templateKey', templateKey);
  return template;
}

export async function postCard(
  context: ServerContext,
  bot: BotCaller,
  request: PostCardRequest,
): Promise<Card> {
  const { key = randomUUID(), templateKey, asset, mediaId, conversationId } = request;
  const { card, isNew } = await runTransaction(context, async (transaction) => {
    const template = templateKey ? await lockNamedTemplate(transaction, bot, templateKey) : null;
    const stored = await lockOrInsertCard(transaction, bot, key);
    const definition = await resolveDefinition(transaction, bot, stored, template, request);
    const readings = listPostedValues(stored, definition, request);

    if (asset !== undefined) await updateCardAsset(transaction, stored.id, asset);
    if (mediaId !== undefined) await replaceMedia(transaction, bot, stored.id, mediaId);
    if (stored.isNew) {
      await appendCardMessage(
        transaction,
        bot,
        { id: stored.id, title: definition.title ?? key },
        conversationId,
      );
    }
    await redefineCard(transaction, bot, { ...stored, asset: asset ?? stored.asset }, definition, readings);
    return { card: await getCard(transaction, stored.id), isNew: stored.isNew };
  });
  if (!isNew) scheduleCardUpdate(context, card.id);
  recordBotActivity(context, bot.id, { kind: 'card_posted', subject: card.title });
  return card;
}
