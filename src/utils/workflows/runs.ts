import type { Run } from '../../api/runs';
import { isOutOfRange } from './answers';

export function isRunOpen({ state }: Run): boolean {
  return state === 'assigned' || state === 'in_progress';
}

export function canAnswerRun(run: Run, userId: string | undefined): boolean {
  return isRunOpen(run) && run.assigneeId === userId;
}

export function countFlaggedSteps({ steps, answers }: Run): number {
  return steps.filter((step) => isOutOfRange(step, answers[step.id] ?? { value: null })).length;
}
