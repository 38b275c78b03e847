import type { ServerContext } from '../../context.js';
import { createPage } from '../../database/pagination.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { resolveAlarmByRun, unlinkRunFromAlarm } from '../alarms/run-service.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { assertIsAssignee, assertRunIsOpen } from './run-access.js';
import { saveRun } from './run-changes.js';
import { listFinishedRuns, listOpenRuns, lockRun } from './run-queries.js';
import type { Run, RunListQuery } from './run-schemas.js';
import { describeFindings, postSummary } from './summary.js';

const PAGE_SIZE = 30;

export async function listRuns(context: ServerContext, caller: MemberCaller, query: RunListQuery) {
  if (query.stateFilter === 'open') {
    return { items: await listOpenRuns(context.database, caller), nextCursor: null };
  }
  const runs = await listFinishedRuns(context.database, caller, PAGE_SIZE + 1, query.cursor);
  return createPage(runs, PAGE_SIZE, ({ id }) => id);
}

export function startRun(context: ServerContext, caller: MemberCaller, runId: string): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const run = await lockRun(transaction, runId);
    assertIsAssignee(run, caller);
    assertRunIsOpen(run);
    if (run.state === 'in_progress') return run;
    return saveRun(transaction, run, { state: 'in_progress', startedAt: new Date().toISOString() });
  });
}

function assertEveryStepIsValid({ steps, currentStep }: Run): void {
  const step = steps[currentStep];
  if (!step) return;
  const message = `Step "${step.id}" needs a full answer, and a comment if its value is outside min and max`;
  throw new ApiError('run_incomplete', message, { stepId: step.id });
}

/** Completes the run, posts its summary and resolves its alarm, all or nothing. A repeat changes nothing. */
export function completeRun(context: ServerContext, caller: MemberCaller, runId: string): Promise<Run> {
  const { userId, displayName } = caller;
  return runTransaction(context, async (transaction) => {
    const run = await lockRun(transaction, runId);
    assertIsAssignee(run, caller);
    if (run.state === 'completed') return run;
    assertRunIsOpen(run);
    assertEveryStepIsValid(run);

    const completedAt = new Date().toISOString();
    const completedRun = await saveRun(transaction, run, { state: 'completed', completedAt });
    const { alarmId } = run;
    if (alarmId)
      await resolveAlarmByRun(transaction, { alarmId, runId, userId, comment: describeFindings(run) });
    await postSummary(transaction, run, { type: 'user', id: userId, name: displayName });
    return completedRun;
  });
}

export function cancelRun(context: ServerContext, { userId }: MemberCaller, runId: string): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const run = await lockRun(transaction, runId);
    if (run.state === 'cancelled') return run;
    assertRunIsOpen(run);

    if (run.alarmId) await unlinkRunFromAlarm(transaction, { alarmId: run.alarmId, runId, userId });
    const cancelledAt = new Date().toISOString();
    return saveRun(transaction, run, { state: 'cancelled', cancelledAt, cancelledBy: userId });
  });
}
