import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { lockMemberIds } from '../ecosystems/member-queries.js';
import { enqueueRunPush } from '../push/service.js';
import { assertRunIsOpen } from './run-access.js';
import { saveRun } from './run-changes.js';
import { lockOpenRunsOfAssignee, lockRun, type RunRecord } from './run-queries.js';
import type { Run } from './run-schemas.js';
import { getRunTitle } from './summary.js';

/** The lock makes a concurrent removal of the member wait, so that it releases the run. */
export async function lockAssignee(transaction: Transaction, ecosystemId: string, assigneeId: string) {
  const memberIds = await lockMemberIds(transaction, ecosystemId, [assigneeId]);
  if (!memberIds.has(assigneeId)) {
    throw new ApiError('assignee_not_member', `assigneeId ${JSON.stringify(assigneeId)} is not a member`);
  }
}

export async function notifyAssignee(transaction: Transaction, caller: MemberCaller, run: Run) {
  const { assigneeId } = run;
  if (assigneeId === null || assigneeId === caller.userId) return;
  await enqueueRunPush(transaction, { ...run, assigneeId, name: getRunTitle(run) });
}

function saveAssignee(transaction: Transaction, run: RunRecord, assigneeId: string | null) {
  const formerAssigneeIds = new Set(run.formerAssigneeIds);
  if (run.assigneeId !== null) formerAssigneeIds.add(run.assigneeId);
  return saveRun(transaction, run, { assigneeId, formerAssigneeIds: [...formerAssigneeIds] });
}

/** The new assignee continues from the answers given so far. */
export function reassignRun(context: ServerContext, caller: MemberCaller, runId: string, assigneeId: string) {
  return runTransaction(context, async (transaction) => {
    await lockAssignee(transaction, caller.ecosystemId, assigneeId);
    const run = await lockRun(transaction, runId);
    assertRunIsOpen(run);
    if (run.assigneeId === assigneeId) return run;

    const reassignedRun = await saveAssignee(transaction, run, assigneeId);
    await notifyAssignee(transaction, caller, reassignedRun);
    return reassignedRun;
  });
}

/** Leaves the open runs of a removed member waiting for reassignment. */
export async function releaseMemberRuns(transaction: Transaction, ecosystemId: string, userId: string) {
  for (const run of await lockOpenRunsOfAssignee(transaction, ecosystemId, userId)) {
    await saveAssignee(transaction, run, null);
  }
}
