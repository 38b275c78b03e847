import type { Queryable } from '../../database/database.js';
import type { BotCaller } from '../bots/authentication.js';
import type { Media } from '../media/schemas.js';
import { DEFAULT_STALE_AFTER_SECONDS } from './definition-schemas.js';
import type { FieldState } from './field-states.js';
import type { ActionDefinition, FieldDefinition } from './schemas.js';

/** The columns of a bot's card that its writers read. */
export interface StoredCard {
  id: string;
  botId: string;
  key: string;
  templateId: string | null;
  asset: string | null;
  fields: FieldDefinition[];
  fieldStates: FieldState[];
  revision: number;
}

/** An omitted property keeps its stored value. */
export interface CardDefinition {
  templateId: string | null;
  fields: FieldDefinition[];
  title?: string;
  actions?: ActionDefinition[];
  staleAfterSeconds?: number;
}

const STORED_CARD_COLUMNS = `
  id, bot_id as "botId", key, template_id as "templateId", asset, fields, field_states as "fieldStates",
  revision`;

export function findStoredCard(database: Queryable, botId: string, key: string) {
  return database.queryOptionalRow<StoredCard>(
    `select ${STORED_CARD_COLUMNS} from cards where bot_id = $1 and key = $2`,
    [botId, key],
  );
}

export function lockCard(transaction: Queryable, cardId: string) {
  return transaction.queryRow<StoredCard>(
    `select ${STORED_CARD_COLUMNS} from cards where id = $1 for no key update`,
    [cardId],
  );
}

/** Leaves out the cards of revoked bots, which are read-only. */
export function lockTemplateCards(transaction: Queryable, templateId: string) {
  return transaction.queryRows<StoredCard>(
    `select ${STORED_CARD_COLUMNS}
     from cards
     where template_id = $1 and exists (select from bots where id = bot_id and status = 'active')
     order by id
     for no key update`,
    [templateId],
  );
}

/** Locks the bot's card with `key`, after inserting an empty one if there is none. */
export function lockOrInsertCard(transaction: Queryable, bot: BotCaller, key: string) {
  return transaction.queryRow<StoredCard & { isNew: boolean }>(
    `insert into cards (ecosystem_id, bot_id, key, title, stale_after_seconds, updated_at)
     values ($1, $2, $3, $3, $4, $5)
     on conflict (bot_id, key) do update set revision = cards.revision
     returning ${STORED_CARD_COLUMNS}, revision = 0 as "isNew"`,
    [bot.ecosystemId, bot.id, key, DEFAULT_STALE_AFTER_SECONDS, new Date()],
  );
}

export async function updateCardDefinition(database: Queryable, cardId: string, definition: CardDefinition) {
  const { templateId, fields, title, actions, staleAfterSeconds } = definition;
  await database.execute(
    `update cards
     set template_id = $2, fields = $3, title = coalesce($4, title), actions = coalesce($5, actions),
         stale_after_seconds = coalesce($6, stale_after_seconds)
     where id = $1`,
    [cardId, templateId, JSON.stringify(fields), title, JSON.stringify(actions), staleAfterSeconds],
  );
}

export async function updateCardAsset(database: Queryable, cardId: string, asset: string) {
  await database.execute('update cards set asset = $2 where id = $1', [cardId, asset]);
}

export async function updateCardMedia(database: Queryable, cardId: string, media: Media | null) {
  await database.execute('update cards set media = $2 where id = $1', [cardId, media]);
}

/** Returns false if any process has published `card:update` for this card after `notAfter`. */
export async function claimCardPublication(database: Queryable, cardId: string, notAfter: Date) {
  const rowCount = await database.execute(
    `update cards set published_at = $2, published_revision = revision
     where id = $1 and (published_at is null or published_at <= $3)`,
    [cardId, new Date(), notAfter],
  );
  return rowCount > 0;
}

export function listUnpublishedCards(database: Queryable, updatedBefore: Date) {
  return database.queryRows<{ id: string }>(
    'select id from cards where revision > published_revision and updated_at < $1',
    [updatedBefore],
  );
}

export interface SummaryCardRow {
  ecosystemId: string;
  runId: string;
  title: string;
  asset: string | null;
  fields: FieldDefinition[];
  fieldStates: FieldState[];
}

export function insertSummaryCard(database: Queryable, card: SummaryCardRow) {
  return database.queryRow<{ id: string }>(
    `insert into cards (ecosystem_id, run_id, title, asset, fields, field_states, stale_after_seconds,
                        revision, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7, 1, $8)
     returning id`,
    [
      card.ecosystemId,
      card.runId,
      card.title,
      card.asset,
      JSON.stringify(card.fields),
      JSON.stringify(card.fieldStates),
      DEFAULT_STALE_AFTER_SECONDS,
      new Date(),
    ],
  );
}
