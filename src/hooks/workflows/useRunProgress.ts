import type { Run } from '../../api/runs';
import { useRunDraftStore } from '../../stores/runDraftStore';
import { findFirstInvalidStepIndex, mergeAnswers } from '../../utils/workflows/answers';
import { canAnswerRun } from '../../utils/workflows/runs';
import { useCurrentUser } from '../session/useSession';

/** The run's local state: for its assignee, it includes the answers that are not delivered yet. */
export function useRunProgress(run: Run) {
  const draft = useRunDraftStore((state) => state.drafts[run.id]);
  const isAssignee = canAnswerRun(run, useCurrentUser().id);
  const answers = mergeAnswers(run, isAssignee ? draft?.answers : undefined);
  // A refusal reopens the steps, because repeating the same request may never succeed.
  const isWaitingToSync = isAssignee && draft?.needsCompletion === true && draft.error === null;

  return {
    draft,
    answers,
    validStepCount: findFirstInvalidStepIndex(run.steps, answers),
    isWaitingToSync,
    canAnswer: isAssignee && !isWaitingToSync,
  };
}
