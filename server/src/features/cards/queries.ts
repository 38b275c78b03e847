import type { Queryable } from '../../database/database.js';
import { type FieldState, toCardField } from './field-states.js';
import type { Card, FieldDefinition } from './schemas.js';

interface CardRow extends Omit<Card, 'fields' | 'mediaUrl'> {
  fields: FieldDefinition[];
  fieldStates: FieldState[];
}

const SELECT_CARDS = `
  select c.id, c.ecosystem_id as "ecosystemId", c.bot_id as "botId", b.name as "botName", c.key,
         c.run_id as "runId", c.template_id as "templateId", c.title, c.asset, c.fields,
         c.field_states as "fieldStates", c.actions, c.media, c.stale_after_seconds as "staleAfterSeconds",
         b.status is distinct from 'active' as "isReadOnly", c.revision, c.updated_at as "updatedAt"
  from cards c
  left join bots b on b.id = c.bot_id`;

function toCard({ fields, fieldStates, ...row }: CardRow): Card {
  return {
    ...row,
    fields: fields.map((field) => toCardField(field, fieldStates)),
    mediaUrl: row.media?.url ?? null,
  };
}

export async function getCard(database: Queryable, cardId: string): Promise<Card> {
  return toCard(await database.queryRow<CardRow>(`${SELECT_CARDS} where c.id = $1`, [cardId]));
}

export async function findCardByKey(database: Queryable, botId: string, key: string): Promise<Card | null> {
  const row = await database.queryOptionalRow<CardRow>(`${SELECT_CARDS} where c.bot_id = $1 and c.key = $2`, [
    botId,
    key,
  ]);
  return row && toCard(row);
}
