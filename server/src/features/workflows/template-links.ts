import type { Queryable } from '../../database/database.js';
import { createInputError } from '../../http/validation.js';
import { findTemplateState } from './template-queries.js';

/**
 * Throws a 400 unless the ecosystem has published the template. A deleted template passes, so that deleting
 * one never silences the alarms that still name it.
 */
export async function assertTemplateIsLinkable(
  database: Queryable,
  ecosystemId: string,
  templateId: string | null | undefined,
): Promise<void> {
  if (!templateId) return;
  const state = await findTemplateState(database, ecosystemId, templateId);
  if (!state?.wasPublished) {
    throw createInputError('workflowTemplateId', `this ecosystem has no published template "${templateId}"`);
  }
}

export async function assertRuleTemplatesAreLinkable(
  database: Queryable,
  ecosystemId: string,
  fields: { alarmRules: { workflowTemplateId: string | null }[] }[],
): Promise<void> {
  const rules = fields.flatMap(({ alarmRules }) => alarmRules);
  for (const templateId of new Set(rules.map((rule) => rule.workflowTemplateId))) {
    await assertTemplateIsLinkable(database, ecosystemId, templateId);
  }
}
