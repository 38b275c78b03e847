import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Quote } from '../api/messages';
import { runInBackground } from '../services/reportError';
import type { PickedMedia } from '../utils/localMedia';
import { getSession, type Session } from './sessionStore';
import { getUserStorageKey } from './userStorageKey';

export interface Draft {
  text: string;
  quote: Quote | null;
  attachments: PickedMedia[];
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

/** Picked files are temporary, so attachments are left out of the stored copy. */
function serializeDrafts(drafts: Record<string, Draft>): string {
  const entries = Object.entries(drafts).map(([key, draft]) => [key, { ...draft, attachments: [] }]);
  return JSON.stringify(Object.fromEntries(entries));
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
  runInBackground(AsyncStorage.setItem(storageKey, serializeDrafts(drafts)), 'Storing the drafts');
}

export async function loadDrafts(session: Session): Promise<void> {
  const json = await AsyncStorage.getItem(getUserStorageKey(session, STORAGE_NAME));
  const drafts: Record<string, Draft> = JSON.parse(json ?? '{}');
  useDraftStore.setState({ drafts });
}

export async function deleteDrafts(session: Session): Promise<void> {
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.removeItem(getUserStorageKey(session, STORAGE_NAME));
}
