import type { Queryable } from '../../database/database.js';
import { enqueueJob } from '../../jobs/job.js';
import type { Severity } from '../alarms/severity.js';
import { fanOutJob, getJobPriority } from './jobs.js';
import type { AlarmNotice, Notice } from './notice.js';

/** Keeps a payload well below the providers' 4,096 bytes. */
const MAX_EXCERPT_LENGTH = 200;

interface PushedAlarm extends Pick<
  AlarmNotice,
  'ecosystemId' | 'asset' | 'title' | 'code' | 'value' | 'threshold' | 'unit'
> {
  id: string;
  severity: Severity;
}

export function enqueueNotice(transaction: Queryable, notice: Notice, userIds: string[] | null = null) {
  return enqueueJob(transaction, fanOutJob, { notice, userIds }, { priority: getJobPriority(notice) });
}

/** Info alarms never push. An escalation reaches supervisors and admins; any other reason, every member. */
export async function enqueueAlarmPush(
  transaction: Queryable,
  alarm: PushedAlarm,
  reason: AlarmNotice['reason'],
) {
  const { id: alarmId, ecosystemId, severity, asset, title, code, value, threshold, unit } = alarm;
  if (severity === 'info') return;
  await enqueueNotice(transaction, {
    kind: 'alarm',
    ecosystemId,
    alarmId,
    reason,
    severity,
    asset,
    title,
    code,
    value,
    threshold,
    unit,
  });
}

export async function enqueueMessagePush(
  transaction: Queryable,
  message: { id: string; senderName: string; body: string },
  conversation: { id: string; ecosystemId: string; kind: 'chat' | 'topic' },
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const notice: Notice = {
    kind: 'message',
    ecosystemId: conversation.ecosystemId,
    conversationId: conversation.id,
    conversationKind: conversation.kind,
    messageId: message.id,
    senderName: message.senderName,
    excerpt: [...message.body].slice(0, MAX_EXCERPT_LENGTH).join(''),
  };
  await enqueueNotice(transaction, notice, userIds);
}

export function enqueueRunPush(
  transaction: Queryable,
  run: { id: string; ecosystemId: string; assigneeId: string; name: string; asset: string | null },
): Promise<void> {
  const { id: runId, ecosystemId, name, asset } = run;
  return enqueueNotice(transaction, { kind: 'run', ecosystemId, runId, name, asset }, [run.assigneeId]);
}
