import { hasErrorCode, isRefusal } from '../../api/apiError';
import { uploadMedia } from '../../api/media';
import { postMessage, type Message } from '../../api/messages';
import { getServerNow } from '../../api/serverClock';
import { reportError, runInBackground } from '../../services/reportError';
import { isOffline } from '../../stores/connectionStore';
import {
  deleteQueuedMessage,
  findQueuedMessage,
  setUploadProgress,
  updateQueuedMessage,
  type QueuedMessage,
} from '../../stores/sendQueueStore';
import { getSession } from '../../stores/sessionStore';
import { isOwnMessage } from '../../utils/chat/isOwnMessage';
import { EPOCH } from '../../utils/chat/timeline';
import { deleteLocalMedia, type LocalMedia } from '../../utils/localMedia';
import { expireCommand, isUnsentCommand } from './commandExpiry';
import { cacheMessage } from './messageCache';

/**
 * `continue`: the worker proceeds without a delay. `retry`: the same message must be tried again after a
 * delay.
 */
export type DeliveryOutcome = { kind: 'continue' } | { kind: 'retry'; error?: unknown };

export async function removeFromQueue(clientId: string): Promise<void> {
  const queued = findQueuedMessage(clientId);
  if (!queued) return;
  await deleteQueuedMessage(clientId);
  await Promise.all(queued.attachments.map(({ local }) => deleteLocalMedia(local)));
}

/** Caches a message from a response or an event, and drops its queued copy. */
export function receiveMessage(message: Message): void {
  cacheMessage(message);
  if (isOwnMessage(message, getSession()?.user.id)) {
    runInBackground(removeFromQueue(message.clientId), 'Removing a sent message from the queue');
  }
}

/**
 * The server applies this only if the body addresses a bot, which the app cannot always know. Past the
 * deadline, the time is one that no clock error can move into the future.
 */
function getExpiresAt({ body, deadlineMs }: QueuedMessage): string | undefined {
  if (!body.startsWith('/') && !body.includes('@')) return undefined;
  const remainingMs = deadlineMs - Date.now();
  return remainingMs > 0 ? new Date(getServerNow() + remainingMs).toISOString() : EPOCH;
}

async function uploadAttachment(
  { clientId, ecosystemId }: QueuedMessage,
  local: LocalMedia,
  signal: AbortSignal,
) {
  const onProgress = (fraction: number) => setUploadProgress(local.fileName, fraction);
  onProgress(0);
  const uploaded = await uploadMedia(ecosystemId, local, { signal, onProgress }).finally(() =>
    setUploadProgress(local.fileName, null),
  );
  await updateQueuedMessage(clientId, ({ attachments }) => ({
    error: null,
    attachments: attachments.map((entry) =>
      entry.local.fileName === local.fileName ? { local, uploaded } : entry,
    ),
  }));
}

async function submitMessage(queued: QueuedMessage, signal: AbortSignal): Promise<void> {
  const { clientId, conversationId, body, attachments, quote, threadId } = queued;
  if (queued.state === 'waiting') await updateQueuedMessage(clientId, () => ({ state: 'sending' }));
  const request = {
    conversationId,
    clientId,
    body,
    attachmentIds: attachments.flatMap(({ uploaded }) => uploaded?.id ?? []),
    parentId: quote?.messageId ?? threadId ?? undefined,
    expiresAt: getExpiresAt(queued),
  };
  const message = await postMessage(request, signal);
  cacheMessage(message);
  await removeFromQueue(clientId);
}

async function handleFailure({ clientId }: QueuedMessage, error: unknown): Promise<DeliveryOutcome> {
  if (hasErrorCode(error, 'media_not_found')) {
    await updateQueuedMessage(clientId, ({ attachments }) => ({
      state: 'waiting',
      attachments: attachments.map(({ local }) => ({ local, uploaded: null })),
    }));
    return { kind: 'retry', error };
  }
  if (isRefusal(error)) {
    await updateQueuedMessage(clientId, () => ({
      state: 'failed',
      error: { code: error.code, status: error.status },
    }));
    return { kind: 'continue' };
  }
  reportError(error, 'Sending a queued message');
  await updateQueuedMessage(clientId, ({ state }) => ({
    state: state === 'sending' ? 'unconfirmed' : state,
    // This wait can last for hours, so the message shows its reason.
    error: hasErrorCode(error, 'upload_limit_reached') ? { code: 'upload_limit_reached', status: 429 } : null,
  }));
  return { kind: 'retry', error };
}

/** Performs one request for a queued message: uploads its next attachment, or submits it. */
export async function deliverMessage(queued: QueuedMessage, signal: AbortSignal): Promise<DeliveryOutcome> {
  if (isUnsentCommand(queued) && Date.now() >= queued.deadlineMs) {
    await expireCommand(queued);
    return { kind: 'continue' };
  }
  // An aborted request can still arrive. With none made offline, a deleted or expired message never does.
  if (isOffline()) return { kind: 'retry' };

  try {
    const nextUpload = queued.attachments.find(({ uploaded }) => !uploaded);
    await (nextUpload ? uploadAttachment(queued, nextUpload.local, signal) : submitMessage(queued, signal));
    return { kind: 'continue' };
  } catch (error) {
    return signal.aborted ? { kind: 'continue' } : handleFailure(queued, error);
  }
}
