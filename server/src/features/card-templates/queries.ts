import type { Queryable } from '../../database/database.js';
import type { CardTemplate, CreateCardTemplateRequest, UpdateCardTemplateRequest } from './schemas.js';

export type CardTemplateRow = Omit<CardTemplate, 'cards'>;

const TEMPLATE_COLUMNS = `
  t.id, t.ecosystem_id as "ecosystemId", t.key, t.name, t.fields, t.actions,
  t.stale_after_seconds as "staleAfterSeconds", t.revision, t.updated_at as "updatedAt"`;

const SELECT_TEMPLATES = `
  select ${TEMPLATE_COLUMNS},
         array(select json_build_object('id', c.id, 'key', c.key, 'botId', b.id, 'botName', b.name)
               from cards c
               join bots b on b.id = c.bot_id
               where c.template_id = t.id and b.status = 'active'
               order by lower(b.name), c.key) as cards
  from card_templates t`;

export function listCardTemplates(database: Queryable, ecosystemId: string) {
  return database.queryRows<CardTemplate>(
    `${SELECT_TEMPLATES} where t.ecosystem_id = $1 order by lower(t.name), t.key`,
    [ecosystemId],
  );
}

export function getCardTemplate(database: Queryable, templateId: string) {
  return database.queryRow<CardTemplate>(`${SELECT_TEMPLATES} where t.id = $1`, [templateId]);
}

export function lockCardTemplate(transaction: Queryable, templateId: string) {
  return transaction.queryOptionalRow<CardTemplateRow>(
    `select ${TEMPLATE_COLUMNS} from card_templates t where t.id = $1 for update`,
    [templateId],
  );
}

/** The shared lock keeps an edit from missing a card that is being attached. */
export function lockCardTemplateByKey(transaction: Queryable, ecosystemId: string, key: string) {
  return transaction.queryOptionalRow<CardTemplateRow>(
    `select ${TEMPLATE_COLUMNS} from card_templates t where t.ecosystem_id = $1 and t.key = $2 for share`,
    [ecosystemId, key],
  );
}

/** Returns null if the ecosystem has a template with this key. */
export function insertCardTemplate(
  database: Queryable,
  ecosystemId: string,
  template: CreateCardTemplateRequest,
) {
  const { key, name, fields, actions, staleAfterSeconds } = template;
  return database.queryOptionalRow<CardTemplateRow>(
    `insert into card_templates as t (ecosystem_id, key, name, fields, actions, stale_after_seconds, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (ecosystem_id, key) do nothing
     returning ${TEMPLATE_COLUMNS}`,
    [ecosystemId, key, name, JSON.stringify(fields), JSON.stringify(actions), staleAfterSeconds, new Date()],
  );
}

export function updateCardTemplateRow(
  database: Queryable,
  templateId: string,
  template: UpdateCardTemplateRequest,
) {
  const { name, fields, actions, staleAfterSeconds } = template;
  return database.queryRow<CardTemplateRow>(
    `update card_templates t
     set name = $2, fields = $3, actions = $4, stale_after_seconds = $5, updated_at = $6, revision = revision + 1
     where t.id = $1
     returning ${TEMPLATE_COLUMNS}`,
    [templateId, name, JSON.stringify(fields), JSON.stringify(actions), staleAfterSeconds, new Date()],
  );
}

export async function deleteCardTemplateRow(database: Queryable, templateId: string): Promise<void> {
  await database.execute('delete from card_templates where id = $1', [templateId]);
}
