import { getEcosystemsQuery } from '../../api/ecosystems';
import { queryClient } from '../../api/queryClient';
import { getFinishedRunsQuery, getOpenRunsQuery, getRunQuery, type Run } from '../../api/runs';
import { runInBackground } from '../../services/reportError';
import { deleteRunDraft, findRunDraft, hasUnsentWork, type RunDraft } from '../../stores/runDraftStore';
import { getSession } from '../../stores/sessionStore';
import { deleteLocalMedia } from '../../utils/localMedia';
import { getLocalMedia } from '../../utils/workflows/answers';
import { canAnswerRun, isRunOpen } from '../../utils/workflows/runs';
import { updateCachedData } from '../cacheUpdates';
import { acceptRevision, pickNewerRevision, removeByRevision, upsertByRevision } from '../revisions';

async function deleteDraftAndPhotos({ runId, answers }: RunDraft): Promise<void> {
  await deleteRunDraft(runId);
  const photos = Object.values(answers).flatMap((answer) => answer.photos);
  await Promise.all(photos.flatMap((photo) => getLocalMedia(photo) ?? []).map(deleteLocalMedia));
}

/** Deletes the draft of a run that the user can no longer answer, unless part of it is still unsent. */
async function deleteDeliveredDraft(runId: string): Promise<void> {
  const draft = findRunDraft(runId);
  if (draft && !hasUnsentWork(draft) && draft.pickerStepId === null) await deleteDraftAndPhotos(draft);
}

/**
 * Deletes the run's draft if the server confirms that the user is no longer a member of its ecosystem.
 * `not_found` alone is no proof: it is also the response to every request that a proxy sends to a wrong path.
 */
export async function discardDraftIfRemoved(runId: string): Promise<void> {
  const ecosystems = await queryClient.fetchQuery({ ...getEcosystemsQuery(), staleTime: 0 });
  if (ecosystems.some(({ id }) => id === findRunDraft(runId)?.ecosystemId)) return;

  // The query must fail first, because a screen that still showed the run would create a new draft.
  await queryClient.invalidateQueries({ queryKey: getRunQuery(runId).queryKey });
  const draft = findRunDraft(runId);
  if (draft) await deleteDraftAndPhotos(draft);
}

/** Gives the run a cache entry of its own, so that it opens offline. */
export function cacheRunDetail(run: Run): void {
  const { queryKey } = getRunQuery(run.id);
  if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, run);
  updateCachedData(queryKey, (cached) => pickNewerRevision(cached, run));
}

/** Applies an event or a response to every query that holds the run. */
export function cacheRun(run: Run): void {
  const userId = getSession()?.user.id;
  if (!userId || !acceptRevision(run)) return;

  updateCachedData(getOpenRunsQuery(run.ecosystemId).queryKey, (runs) =>
    isRunOpen(run) ? upsertByRevision(runs, run) : removeByRevision(runs, run),
  );
  if (run.assigneeId === userId) cacheRunDetail(run);
  else updateCachedData(getRunQuery(run.id).queryKey, (cached) => pickNewerRevision(cached, run));

  if (!isRunOpen(run)) {
    void queryClient.invalidateQueries({ queryKey: getFinishedRunsQuery(run.ecosystemId).queryKey });
  }
  if (!canAnswerRun(run, userId))
    runInBackground(deleteDeliveredDraft(run.id), 'Deleting the draft of a run');
}
