import type { Queryable } from '../../database/database.js';
import type { Template, TemplateContent } from './template-schemas.js';

const LATEST_COLUMNS = `
  t.id, t.ecosystem_id as "ecosystemId", t.name, t.version, t.steps,
  case when t.version = t.published_version then 'published' else 'draft' end as status,
  t.published_version as "publishedVersion", false as "isQuickTask", t.updated_at as "updatedAt", t.revision`;

const SELECT_PUBLISHED = `
  select t.id, $1::uuid as "ecosystemId", v.name, v.version, v.steps, 'published' as status,
         v.version as "publishedVersion", t.ecosystem_id is null as "isQuickTask",
         v.published_at as "updatedAt", t.revision
  from workflow_templates t
  join workflow_template_versions v on v.template_id = t.id and v.version = t.published_version
  where (t.ecosystem_id = $1 or t.ecosystem_id is null) and t.deleted_at is null`;

export function listLatestTemplates(database: Queryable, ecosystemId: string) {
  return database.queryRows<Template>(
    `select ${LATEST_COLUMNS}
     from workflow_templates t
     where t.ecosystem_id = $1 and t.deleted_at is null
     order by lower(t.name), t.id`,
    [ecosystemId],
  );
}

export function listPublishedTemplates(database: Queryable, ecosystemId: string) {
  return database.queryRows<Template>(`${SELECT_PUBLISHED} order by "isQuickTask", lower(v.name), t.id`, [
    ecosystemId,
  ]);
}

export function findPublishedTemplate(database: Queryable, ecosystemId: string, templateId: string) {
  return database.queryOptionalRow<Template>(`${SELECT_PUBLISHED} and t.id = $2`, [ecosystemId, templateId]);
}

/** Includes deleted templates. Returns null for another ecosystem's template and for "Quick task". */
export function findTemplateState(database: Queryable, ecosystemId: string, templateId: string) {
  return database.queryOptionalRow<{ wasPublished: boolean }>(
    `select published_version is not null as "wasPublished"
     from workflow_templates
     where ecosystem_id = $1 and id = $2`,
    [ecosystemId, templateId],
  );
}

export function lockTemplate(transaction: Queryable, templateId: string) {
  return transaction.queryOptionalRow<Template>(
    `select ${LATEST_COLUMNS} from workflow_templates t where t.id = $1 and t.deleted_at is null for update`,
    [templateId],
  );
}

export function insertTemplate(database: Queryable, ecosystemId: string, { name, steps }: TemplateContent) {
  return database.queryRow<Template>(
    `insert into workflow_templates as t (ecosystem_id, name, steps, updated_at)
     values ($1, $2, $3, $4)
     returning ${LATEST_COLUMNS}`,
    [ecosystemId, name, JSON.stringify(steps), new Date()],
  );
}

/** Content that differs from the published version becomes a draft of the next one. */
export function updateTemplateContent(database: Queryable, templateId: string, content: TemplateContent) {
  return database.queryRow<Template>(
    `update workflow_templates t
     set name = $2, steps = $3, updated_at = $4, revision = revision + 1,
         version = coalesce(
           (select v.version from workflow_template_versions v
            where v.template_id = t.id and v.version = t.published_version and v.name = $2 and v.steps = $3),
           coalesce(t.published_version, 0) + 1)
     where t.id = $1
     returning ${LATEST_COLUMNS}`,
    [templateId, content.name, JSON.stringify(content.steps), new Date()],
  );
}

export function publishDraft(database: Queryable, templateId: string) {
  return database.queryRow<Template>(
    `with version as (
       insert into workflow_template_versions (template_id, version, name, steps, published_at)
       select id, version, name, steps, $2 from workflow_templates where id = $1
     )
     update workflow_templates t
     set published_version = t.version, updated_at = $2, revision = revision + 1
     where t.id = $1
     returning ${LATEST_COLUMNS}`,
    [templateId, new Date()],
  );
}

export async function markTemplateDeleted(database: Queryable, templateId: string): Promise<void> {
  await database.execute('update workflow_templates set deleted_at = $2 where id = $1', [
    templateId,
    new Date(),
  ]);
}
