import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { createInputError } from '../../http/validation.js';
import { findAlarm } from '../alarms/queries.js';
import { linkRunToAlarm } from '../alarms/run-service.js';
import { authorizeConversationReader } from '../conversations/access.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { assertRole } from '../ecosystems/roles.js';
import { findReadableMessage } from '../messages/queries.js';
import { lockAssignee, notifyAssignee } from './assignment.js';
import { publishRun } from './run-changes.js';
import { findRunByClientId } from './run-queries.js';
import type { CreateRunRequest, Run } from './run-schemas.js';
import { insertRun } from './run-write-queries.js';
import { findPublishedTemplate, findTemplateState } from './template-queries.js';

async function getStartableTemplate(transaction: Transaction, ecosystemId: string, templateId: string) {
  const template = await findPublishedTemplate(transaction, ecosystemId, templateId);
  if (template) return template;
  if (!(await findTemplateState(transaction, ecosystemId, templateId))) {
    throw createNotFoundError('templateId', templateId);
  }
  throw new ApiError('workflow_template_unpublished', `templateId "${templateId}" is a draft or deleted`);
}

async function getAlarm(transaction: Transaction, caller: MemberCaller, alarmId: string) {
  const alarm = await findAlarm(transaction, alarmId);
  if (alarm?.ecosystemId !== caller.ecosystemId) throw createNotFoundError('alarmId', alarmId);
  return alarm;
}

async function authorizeConversation(transaction: Transaction, caller: MemberCaller, conversationId: string) {
  const { ecosystemId } = await authorizeConversationReader(transaction, caller, conversationId);
  if (ecosystemId !== caller.ecosystemId) throw createNotFoundError('conversationId', conversationId);
}

async function getSourceMessage(transaction: Transaction, caller: MemberCaller, messageId: string) {
  const message = await findReadableMessage(transaction, caller.userId, messageId);
  if (!message) throw createNotFoundError('sourceMessageId', messageId);
  await authorizeConversation(transaction, caller, message.conversationId);
  return message;
}

/** Resolves what the run starts from and which conversation receives its summary. */
async function resolveOrigin(transaction: Transaction, caller: MemberCaller, request: CreateRunRequest) {
  const { alarmId, sourceMessageId } = request;
  const alarm = alarmId ? await getAlarm(transaction, caller, alarmId) : null;
  const message = sourceMessageId ? await getSourceMessage(transaction, caller, sourceMessageId) : null;
  const { conversationId = message?.conversationId ?? null } = request;
  if (!alarm && conversationId) await authorizeConversation(transaction, caller, conversationId);

  return {
    alarmId: alarm?.id ?? null,
    asset: request.asset ?? alarm?.asset ?? null,
    conversationId: alarm?.conversationId ?? conversationId,
    sourceMessage: message && {
      id: message.id,
      senderName: message.senderName,
      body: message.body || (message.cardTitle ?? ''),
    },
  };
}

/** A repeated `clientId` returns the stored run, even if the request would now be refused. */
export function createRun(context: ServerContext, caller: MemberCaller, request: CreateRunRequest) {
  const { ecosystemId, userId } = caller;
  const { templateId, note, clientId } = request;
  const assigneeId = request.assigneeId ?? userId;
  if (assigneeId !== userId || request.sourceMessageId) assertRole(caller.role, 'supervisor');

  return runTransaction(context, async (transaction): Promise<Run> => {
    const findRepeatedRun = async () => (clientId ? findRunByClientId(transaction, caller, clientId) : null);
    const repeatedRun = await findRepeatedRun();
    if (repeatedRun) return repeatedRun;

    const template = await getStartableTemplate(transaction, ecosystemId, templateId);
    const origin = await resolveOrigin(transaction, caller, request);
    const { alarmId } = origin;
    if (alarmId && template.isQuickTask) {
      throw createInputError('templateId', 'a run from an alarm cannot use "Quick task"');
    }
    await lockAssignee(transaction, ecosystemId, assigneeId);

    const newRun = { ...origin, templateId, templateVersion: template.version, note, assigneeId, clientId };
    const inserted = await insertRun(transaction, caller, newRun);
    if (!inserted) {
      const concurrentRun = await findRepeatedRun();
      if (concurrentRun) return concurrentRun;
      throw new ApiError('alarm_has_open_run', `alarmId "${alarmId}" already has an open run`);
    }
    if (alarmId) await linkRunToAlarm(transaction, { alarmId, runId: inserted.id, userId });

    const run = await publishRun(transaction, inserted.id);
    await notifyAssignee(transaction, caller, run);
    return run;
  });
}
