import type { AccessRule } from '../../http/access.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { requireUser } from '../accounts/authentication.js';
import { getPathId, type MemberCaller } from '../ecosystems/access.js';
import { findRunReader } from './run-queries.js';
import type { Run } from './run-schemas.js';

/** Admits those who can read the run that the path's `:id` names. */
export const requireRunReader: AccessRule<MemberCaller> = {
  name: 'operator',
  async resolveCaller(context, request) {
    const user = await requireUser.resolveCaller(context, request);
    const runId = getPathId(request);
    const membership = await findRunReader(context.database, runId, user.userId);
    if (!membership) throw createNotFoundError('Run', runId);
    return { ...user, ...membership };
  },
};

export function assertIsAssignee(run: Run, { userId }: MemberCaller): void {
  if (run.assigneeId !== userId) {
    throw new ApiError('run_not_assignee', `Run "${run.id}" is not assigned to "${userId}"`);
  }
}

export function isRunOpen({ state }: Run): boolean {
  return state === 'assigned' || state === 'in_progress';
}

export function assertRunIsOpen({ id, state }: Run): void {
  if (state === 'cancelled') throw new ApiError('run_cancelled', `Run "${id}" is cancelled`);
  if (state === 'completed') throw new ApiError('run_completed', `Run "${id}" is completed`);
}
