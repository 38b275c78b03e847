import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { StoredRefusal } from '../api/apiError';
import type { Media } from '../api/media';
import type { Quote } from '../api/messages';
import type { LocalMedia } from '../utils/localMedia';
import { readEntriesWithPrefix } from './prefixedStorage';
import type { Session } from './sessionStore';
import { getUserStorageKey } from './userStorageKey';

export interface QueuedAttachment {
  local: LocalMedia;
  uploaded: Media | null;
}

export interface QueuedMessage {
  clientId: string;
  /** Orders the queue. */
  sequence: number;
  ecosystemId: string;
  conversationId: string;
  threadId: string | null;
  quote: Quote | null;
  body: string;
  attachments: QueuedAttachment[];
  /** True if the app knows that the body addresses a bot. */
  isCommand: boolean;
  /** When a command expires, by the phone's clock: offline, the server's clock may not be known yet. */
  deadlineMs: number;
  /** `sending` and `unconfirmed` mean that the server may have the message. */
  state: 'waiting' | 'sending' | 'unconfirmed' | 'failed';
  /** The server's refusal: in state `failed`, or while the upload limit delays the message. */
  error: StoredRefusal | null;
}

interface SendQueueState {
  /** Null while no user is signed in. */
  storagePrefix: string | null;
  messages: QueuedMessage[];
  /** The sent fraction of each running upload, by file name. */
  uploadProgress: Record<string, number>;
}

export const useSendQueueStore = create<SendQueueState>(() => ({
  storagePrefix: null,
  messages: [],
  uploadProgress: {},
}));

function getStoragePrefix(session: Session): string {
  return `${getUserStorageKey(session, 'sendQueue')}/`;
}

function sortBySequence(messages: QueuedMessage[]): QueuedMessage[] {
  return [...messages].sort((first, second) => first.sequence - second.sequence);
}

function parseStoredMessage(json: string): QueuedMessage {
  const message: QueuedMessage = JSON.parse(json);
  return message.state === 'sending' ? { ...message, state: 'unconfirmed' } : message;
}

/** Each message has a storage entry of its own, so no entry exceeds Android's size limit. */
export async function loadSendQueue(session: Session): Promise<void> {
  const storagePrefix = getStoragePrefix(session);
  const entries = await readEntriesWithPrefix(storagePrefix);
  const messages = entries.map(({ value }) => parseStoredMessage(value));
  useSendQueueStore.setState({ storagePrefix, messages: sortBySequence(messages), uploadProgress: {} });
}

export function unloadSendQueue(): void {
  useSendQueueStore.setState(useSendQueueStore.getInitialState());
}

export function findQueuedMessage(clientId: string): QueuedMessage | undefined {
  return useSendQueueStore.getState().messages.find((message) => message.clientId === clientId);
}

export function getNextSequence(): number {
  return (useSendQueueStore.getState().messages.at(-1)?.sequence ?? 0) + 1;
}

/**
 * The message joins the queue only once it is stored, so a restart cannot lose a message that was being sent.
 */
export async function addQueuedMessage(session: Session, message: QueuedMessage): Promise<void> {
  const storagePrefix = getStoragePrefix(session);
  await AsyncStorage.setItem(storagePrefix + message.clientId, JSON.stringify(message));
  useSendQueueStore.setState((state) =>
    state.storagePrefix === storagePrefix
      ? { messages: sortBySequence([...state.messages, message]) }
      : state,
  );
}

/** Does nothing if the message has left the queue. */
export async function updateQueuedMessage(
  clientId: string,
  getChanges: (message: QueuedMessage) => Partial<QueuedMessage>,
): Promise<void> {
  const { storagePrefix, messages } = useSendQueueStore.getState();
  const current = findQueuedMessage(clientId);
  if (!current) return;
  const updated = { ...current, ...getChanges(current) };
  useSendQueueStore.setState({
    messages: sortBySequence(messages.map((message) => (message === current ? updated : message))),
  });
  await AsyncStorage.setItem(storagePrefix + clientId, JSON.stringify(updated));
}

export async function deleteQueuedMessage(clientId: string): Promise<void> {
  const { storagePrefix, messages } = useSendQueueStore.getState();
  useSendQueueStore.setState({ messages: messages.filter((message) => message.clientId !== clientId) });
  await AsyncStorage.removeItem(storagePrefix + clientId);
}

export function setUploadProgress(fileName: string, fraction: number | null): void {
  useSendQueueStore.setState(({ uploadProgress: { [fileName]: _previous, ...others } }) => ({
    uploadProgress: fraction === null ? others : { ...others, [fileName]: fraction },
  }));
}
