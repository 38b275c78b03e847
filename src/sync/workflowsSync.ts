import { hasErrorCode } from '../api/apiError';
import { fetchRun } from '../api/runs';
import { runInBackground } from '../services/reportError';
import { hasUnsentWork, listRunDrafts, loadRunDrafts, unloadRunDrafts } from '../stores/runDraftStore';
import { useSessionStore, type Session } from '../stores/sessionStore';
import type { AreaSync } from './areaSync';
import { retryDelivery, stopDeliveries } from './workflows/draftWorker';
import { cacheRun, discardDraftIfRemoved } from './workflows/runCache';

/** Deletes the run's delivered draft if the run has ended or the user has been removed. */
async function refreshRun(runId: string): Promise<void> {
  try {
    cacheRun(await fetchRun(runId));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await discardDraftIfRemoved(runId);
  }
}

function resumeDrafts(): void {
  for (const draft of listRunDrafts()) {
    const work = hasUnsentWork(draft) ? retryDelivery(draft.runId) : refreshRun(draft.runId);
    runInBackground(work, 'Resuming the draft of a run');
  }
}

/** Loads the user's drafts and delivers them for as long as that session is open. */
async function startDrafts(session: Session): Promise<void> {
  await loadRunDrafts(session);
  const unsubscribe = useSessionStore.subscribe((state, previous) => {
    if (state.session && !previous.session) resumeDrafts();
    if (state.session) return;
    unsubscribe();
    stopDeliveries();
    unloadRunDrafts();
  });
}

export const workflowsSync: AreaSync = {
  events: { 'run:update': cacheRun },
  catchUp: async () => resumeDrafts(),
  onSessionStart: startDrafts,
};
