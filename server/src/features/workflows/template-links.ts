import type { Queryable } from '../../database/database.js';
import { createInputError } from '../../http/validation.js';
import { findPublishedTemplate, findTemplateState } from './template-queries.js';

type RuleFields = { alarmRules: { workflowTemplateId: string | null }[] }[];

function createLinkError(templateId: string) {
  return createInputError('workflowTemplateId', `this ecosystem has no published template "${templateId}"`);
}

function getLinkedTemplateIds(fields: RuleFields): Set<string> {
  return new Set(
    fields.flatMap(({ alarmRules }) => alarmRules).flatMap((rule) => rule.workflowTemplateId ?? []),
  );
}

/**
 * Throws a 400 unless the ecosystem has published the template. A deleted template passes, so that deleting
 * one never rejects the alarms of bots that still name it.
 */
export async function assertTemplateIsLinkable(
  database: Queryable,
  ecosystemId: string,
  templateId: string | null | undefined,
): Promise<void> {
  if (!templateId) return;
  const state = await findTemplateState(database, ecosystemId, templateId);
  if (!state?.wasPublished) throw createLinkError(templateId);
}

export async function assertRuleTemplatesAreLinkable(
  database: Queryable,
  ecosystemId: string,
  fields: RuleFields,
): Promise<void> {
  for (const templateId of getLinkedTemplateIds(fields)) {
    await assertTemplateIsLinkable(database, ecosystemId, templateId);
  }
}

/** For an admin's edit: a deleted template passes only if `storedFields` link it already. */
export async function assertNewLinksArePublished(
  database: Queryable,
  ecosystemId: string,
  fields: RuleFields,
  storedFields: RuleFields = [],
): Promise<void> {
  const storedIds = getLinkedTemplateIds(storedFields);
  for (const templateId of getLinkedTemplateIds(fields)) {
    if (storedIds.has(templateId)) continue;
    const template = await findPublishedTemplate(database, ecosystemId, templateId);
    if (!template || template.isQuickTask) throw createLinkError(templateId);
  }
}
