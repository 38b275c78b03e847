import { ApiError } from '../../http/errors.js';
import { createMemberRule, type MemberCaller } from '../ecosystems/access.js';
import { findRunReader } from './run-queries.js';
import type { Run } from './run-schemas.js';

/** Admits those who can read the run that the path's `:id` names. */
export const requireRunReader = createMemberRule('Run', 'operator', findRunReader);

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
