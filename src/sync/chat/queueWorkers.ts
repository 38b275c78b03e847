import { reportError } from '../../services/reportError';
import { useSendQueueStore, type QueuedMessage } from '../../stores/sendQueueStore';
import { getRetryDelayMs } from '../../utils/retryDelay';
import { deliverMessage, type DeliveryOutcome } from './deliverMessage';

/** Sends one conversation's messages, one at a time. */
interface Worker {
  attempt?: { clientId: string; controller: AbortController };
  /** Ends the current retry delay early. */
  resume?: () => void;
}

const workersByConversationId = new Map<string, Worker>();

function findNextMessage(conversationId: string): QueuedMessage | undefined {
  const { messages } = useSendQueueStore.getState();
  return messages.find((message) => message.conversationId === conversationId && message.state !== 'failed');
}

function waitBeforeRetry(worker: Worker, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    worker.resume = () => {
      clearTimeout(timer);
      resolve();
    };
  });
}

function attemptDelivery(worker: Worker, message: QueuedMessage): Promise<DeliveryOutcome> {
  const controller = new AbortController();
  worker.attempt = { clientId: message.clientId, controller };
  return deliverMessage(message, controller.signal).catch((error: unknown) => {
    reportError(error, 'Storing the state of a queued message');
    return { kind: 'retry', error };
  });
}

async function runWorker(conversationId: string): Promise<void> {
  const worker: Worker = {};
  workersByConversationId.set(conversationId, worker);
  const isStopped = () => workersByConversationId.get(conversationId) !== worker;

  let failureCount = 0;
  for (let message = findNextMessage(conversationId); message; message = findNextMessage(conversationId)) {
    const outcome = await attemptDelivery(worker, message);
    if (outcome.kind === 'continue') failureCount = 0;
    else if (!isStopped()) await waitBeforeRetry(worker, getRetryDelayMs(failureCount++, outcome.error));
    if (isStopped()) return;
  }
  workersByConversationId.delete(conversationId);
}

/** Starts sending a conversation's queue, or ends its retry delay early. */
export function wakeWorker(conversationId: string): void {
  const worker = workersByConversationId.get(conversationId);
  if (worker) worker.resume?.();
  else void runWorker(conversationId);
}

export function wakeAllWorkers(): void {
  useSendQueueStore.getState().messages.forEach(({ conversationId }) => wakeWorker(conversationId));
}

/** Aborts the request in flight for this message, if any. Its worker continues with the updated queue. */
export function abortAttempt({ conversationId, clientId }: QueuedMessage): void {
  const worker = workersByConversationId.get(conversationId);
  if (worker?.attempt?.clientId !== clientId) return;
  worker.attempt.controller.abort();
  worker.resume?.();
}

export function stopAllWorkers(): void {
  const workers = [...workersByConversationId.values()];
  workersByConversationId.clear();
  for (const worker of workers) {
    worker.attempt?.controller.abort();
    worker.resume?.();
  }
}
