import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Quote } from '../api/messages';
import { runInBackground } from '../services/reportError';
import { deleteLocalMedia, type LocalMedia } from '../utils/localMedia';
import { getSession, type Session } from './sessionStore';
import { getUserStorageKey } from './userStorageKey';

export interface Draft {
  text: string;
  quote: Quote | null;
  attachments: LocalMedia[];
}

export const EMPTY_DRAFT: Draft = { text: '', quote: null, attachments: [] };

const STORAGE_NAME = 'drafts';

export const useDraftStore = create<{ drafts: Record<string, Draft> }>(() => ({ drafts: {} }));

export function getDraftKey(conversationId: string, threadId?: string): string {
  return threadId ?? conversationId;
}

export function getDraft(draftKey: string): Draft {
  return useDraftStore.getState().drafts[draftKey] ?? EMPTY_DRAFT;
}

export function updateDraft(draftKey: string, changes: Partial<Draft>): void {
  const session = getSession();
  if (!session) return;
  const { [draftKey]: current = EMPTY_DRAFT, ...others } = useDraftStore.getState().drafts;
  const draft = { ...current, ...changes };
  const isEmpty = draft.text === '' && !draft.quote && draft.attachments.length === 0;
  const drafts = isEmpty ? others : { ...others, [draftKey]: draft };

  useDraftStore.setState({ drafts });
  const storageKey = getUserStorageKey(session, STORAGE_NAME);
  runInBackground(AsyncStorage.setItem(storageKey, JSON.stringify(drafts)), 'Storing the drafts');
}

export async function loadDrafts(session: Session): Promise<void> {
  const json = await AsyncStorage.getItem(getUserStorageKey(session, STORAGE_NAME));
  const drafts: Record<string, Draft> = JSON.parse(json ?? '{}');
  useDraftStore.setState({ drafts });
}

export async function deleteDrafts(session: Session): Promise<void> {
  const attachments = Object.values(useDraftStore.getState().drafts).flatMap((draft) => draft.attachments);
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.removeItem(getUserStorageKey(session, STORAGE_NAME));
  await Promise.all(attachments.map(deleteLocalMedia));
}
