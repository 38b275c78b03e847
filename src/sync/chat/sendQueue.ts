import { randomUUID } from 'expo-crypto';

import { COMMAND_TIMEOUT_MS } from '../../api/commands';
import {
  addQueuedMessage,
  findQueuedMessage,
  getNextSequence,
  loadSendQueue,
  unloadSendQueue,
  updateQueuedMessage,
  type QueuedMessage,
} from '../../stores/sendQueueStore';
import { useSessionStore, type Session } from '../../stores/sessionStore';
import { deleteLocalMedia, type LocalMedia } from '../../utils/localMedia';
import { startCommandExpiry } from './commandExpiry';
import { removeFromQueue } from './deliverMessage';
import { abortAttempt, stopAllWorkers, wakeAllWorkers, wakeWorker } from './queueWorkers';

export interface OutgoingMessage extends Pick<
  QueuedMessage,
  'ecosystemId' | 'conversationId' | 'threadId' | 'quote' | 'body' | 'isCommand'
> {
  attachments: readonly LocalMedia[];
}

/** Loads the user's queue and sends it for as long as that session is open. */
export async function startSendQueue(session: Session): Promise<void> {
  await loadSendQueue(session);
  const stopCommandExpiry = startCommandExpiry();
  const unsubscribe = useSessionStore.subscribe((state) => {
    if (state.session) return wakeAllWorkers();
    unsubscribe();
    stopCommandExpiry();
    stopAllWorkers();
    unloadSendQueue();
  });
}

/** Resolves once the message is stored. From then on the queue owns the files of its attachments. */
export async function enqueueMessage(session: Session, { attachments, ...content }: OutgoingMessage) {
  await addQueuedMessage(session, {
    ...content,
    clientId: randomUUID(),
    sequence: getNextSequence(),
    attachments: attachments.map((local) => ({ local, uploaded: null })),
    deadlineMs: Date.now() + COMMAND_TIMEOUT_MS,
    state: 'waiting',
    error: null,
  });
  wakeWorker(content.conversationId);
}

/** Moves a message that was not sent to the end of the queue, with a new deadline. */
export async function retryMessage({ clientId, conversationId }: QueuedMessage): Promise<void> {
  await updateQueuedMessage(clientId, () => ({
    sequence: getNextSequence(),
    deadlineMs: Date.now() + COMMAND_TIMEOUT_MS,
    state: 'waiting',
    error: null,
  }));
  wakeWorker(conversationId);
}

export async function discardMessage(queued: QueuedMessage): Promise<void> {
  const removal = removeFromQueue(queued.clientId);
  abortAttempt(queued);
  await removal;
}

/** Removes an attachment that has not been uploaded from its message. A message left empty is discarded. */
export async function cancelAttachment(clientId: string, local: LocalMedia): Promise<void> {
  const queued = findQueuedMessage(clientId);
  if (!queued) return;
  const attachments = queued.attachments.filter((entry) => entry.local.fileName !== local.fileName);
  if (attachments.length === 0 && queued.body === '') return discardMessage(queued);

  const update = updateQueuedMessage(clientId, () => ({ attachments }));
  abortAttempt(queued);
  await update;
  await deleteLocalMedia(local);
}
