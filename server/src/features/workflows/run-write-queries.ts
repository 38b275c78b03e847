import type { Queryable } from '../../database/database.js';
import type { MemberCaller } from '../ecosystems/access.js';
import type { RunRecord } from './run-queries.js';
import type { Run } from './run-schemas.js';

export interface NewRun extends Pick<
  Run,
  'templateId' | 'templateVersion' | 'asset' | 'note' | 'conversationId' | 'alarmId' | 'sourceMessage'
> {
  assigneeId: string;
  clientId: string | undefined;
}

/** Returns null if the alarm has an open run or the caller has used the `clientId`. */
export function insertRun(database: Queryable, caller: MemberCaller, run: NewRun) {
  return database.queryOptionalRow<{ id: string }>(
    `insert into workflow_runs (ecosystem_id, created_by, client_id, template_id, template_version, asset, note,
                                assignee_id, conversation_id, alarm_id, source_message, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     on conflict do nothing
     returning id`,
    [
      ...[caller.ecosystemId, caller.userId, run.clientId, run.templateId, run.templateVersion],
      ...[run.asset, run.note, run.assigneeId, run.conversationId, run.alarmId],
      ...[run.sourceMessage && JSON.stringify(run.sourceMessage), new Date()],
    ],
  );
}

/** Writes the mutable columns of a locked run and increments its revision. */
export async function updateRun(transaction: Queryable, run: RunRecord): Promise<void> {
  await transaction.execute(
    `update workflow_runs
     set state = $2, assignee_id = $3, former_assignee_ids = $4, current_step = $5, answers = $6,
         late_answers = $7, started_at = $8, finished_at = $9, cancelled_by = $10, revision = revision + 1
     where id = $1`,
    [
      ...[run.id, run.state, run.assigneeId, run.formerAssigneeIds, run.currentStep],
      ...[JSON.stringify(run.answers), JSON.stringify(run.lateAnswers)],
      ...[run.startedAt, run.completedAt ?? run.cancelledAt, run.cancelledBy],
    ],
  );
}
