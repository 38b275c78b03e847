import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { findMissingProperty } from './step-rules.js';
import {
  insertTemplate,
  lockTemplate,
  markTemplateDeleted,
  publishDraft,
  updateTemplateContent,
} from './template-queries.js';
import type { Template, TemplateChanges, TemplateContent } from './template-schemas.js';

async function lockExistingTemplate(transaction: Transaction, templateId: string): Promise<Template> {
  const template = await lockTemplate(transaction, templateId);
  if (!template) throw createNotFoundError('Workflow template', templateId);
  return template;
}

/** Unchanged content is accepted at any revision, so that a request can be repeated. */
async function applyChanges(transaction: Transaction, templateId: string, changes: TemplateChanges) {
  const template = await lockExistingTemplate(transaction, templateId);
  const { name = template.name, steps = template.steps, revision = template.revision } = changes;
  if (name === template.name && isDeepStrictEqual(steps, template.steps)) return template;
  if (revision !== template.revision) {
    const message = `revision ${revision}: the current one is ${template.revision}`;
    throw new ApiError('workflow_template_changed', message);
  }
  return updateTemplateContent(transaction, templateId, { name, steps });
}

function assertTemplateIsComplete({ steps }: Template): void {
  if (steps.length === 0) {
    throw new ApiError('workflow_template_incomplete', 'steps: expected at least one step');
  }
  for (const [index, step] of steps.entries()) {
    const property = findMissingProperty(step);
    if (!property) continue;
    const message = `steps.${index}.${property}: a step needs a label, a checklist an item, and a choice two options`;
    throw new ApiError('workflow_template_incomplete', message, { stepId: step.id, property });
  }
}

export function createTemplate(context: ServerContext, caller: MemberCaller, content: TemplateContent) {
  return runTransaction(context, async (transaction) => {
    const template = await insertTemplate(transaction, caller.ecosystemId, content);
    await recordAuditEntry(transaction, caller, 'workflow_template_created', template.name);
    return template;
  });
}

export function updateTemplate(context: ServerContext, templateId: string, changes: TemplateChanges) {
  return runTransaction(context, (transaction) => applyChanges(transaction, templateId, changes));
}

export function publishTemplate(
  context: ServerContext,
  caller: MemberCaller,
  templateId: string,
  changes: TemplateChanges,
): Promise<Template> {
  return runTransaction(context, async (transaction) => {
    const template = await applyChanges(transaction, templateId, changes);
    if (template.status === 'published') return template;
    assertTemplateIsComplete(template);

    const { name, version } = template;
    await recordAuditEntry(transaction, caller, 'workflow_template_published', name, { version });
    return publishDraft(transaction, templateId);
  });
}

export function deleteTemplate(context: ServerContext, caller: MemberCaller, templateId: string) {
  return runTransaction(context, async (transaction) => {
    const template = await lockExistingTemplate(transaction, templateId);
    await markTemplateDeleted(transaction, templateId);
    await recordAuditEntry(transaction, caller, 'workflow_template_deleted', template.name);
  });
}
