import { hasErrorCode, isRefusal } from '../../api/apiError';
import { reportError, runInBackground } from '../../services/reportError';
import { findRunDraft, hasUnsentWork, updateRunDraft } from '../../stores/runDraftStore';
import { getRetryDelayMs } from '../../utils/retryDelay';
import { deliverNextPart } from './deliverDraft';
import { discardDraftIfRemoved } from './runCache';

/** Delivers one run's draft, one request at a time. */
interface Worker {
  isRunning: boolean;
  failureCount: number;
  timer?: ReturnType<typeof setTimeout>;
}

const workersByRunId = new Map<string, Worker>();

async function runWorker(runId: string, worker: Worker): Promise<void> {
  const isStopped = () => workersByRunId.get(runId) !== worker;
  worker.isRunning = true;
  try {
    for (let draft = findRunDraft(runId); draft && hasUnsentWork(draft); draft = findRunDraft(runId)) {
      await deliverNextPart(draft);
      if (isStopped()) return;
      worker.failureCount = 0;
    }
    workersByRunId.delete(runId);
  } catch (error) {
    if (isStopped()) return;
    worker.isRunning = false;
    if (isRefusal(error)) {
      await updateRunDraft(runId, () => ({ error: { code: error.code, status: error.status } }));
      if (hasErrorCode(error, 'not_found')) await discardDraftIfRemoved(runId);
      return;
    }
    reportError(error, 'Delivering the draft of a run');
    scheduleDelivery(runId, getRetryDelayMs(worker.failureCount++, error));
  }
}

/** Replaces any earlier schedule. A running worker reads the draft again after each request. */
export function scheduleDelivery(runId: string, delayMs = 0): void {
  const worker = workersByRunId.get(runId) ?? { isRunning: false, failureCount: 0 };
  if (worker.isRunning) return;
  workersByRunId.set(runId, worker);
  clearTimeout(worker.timer);
  worker.timer = setTimeout(() => runInBackground(runWorker(runId, worker), 'Storing a refusal'), delayMs);
}

/** Also resumes a draft that a refusal has halted. */
export async function retryDelivery(runId: string): Promise<void> {
  if (findRunDraft(runId)?.error) await updateRunDraft(runId, () => ({ error: null }));
  scheduleDelivery(runId);
}

export function stopDeliveries(): void {
  workersByRunId.forEach(({ timer }) => clearTimeout(timer));
  workersByRunId.clear();
}
