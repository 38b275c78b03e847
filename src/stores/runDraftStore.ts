import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { StoredRefusal } from '../api/apiError';
import type { Run } from '../api/runs';
import type { LocalAnswer } from '../utils/workflows/answers';
import { readEntriesWithPrefix } from './prefixedStorage';
import type { Session } from './sessionStore';
import { getUserStorageKey } from './userStorageKey';

/** A run's local state. It is stored until the run has ended and every part has been delivered. */
export interface RunDraft {
  runId: string;
  ecosystemId: string;
  /** The step on screen. An index equal to the step count selects the review. */
  stepIndex: number;
  answers: Record<string, LocalAnswer>;
  needsStart: boolean;
  needsCompletion: boolean;
  /** Set while the camera or gallery is open, during which Android may kill the app. */
  pickerStepId: string | null;
  /** The server's refusal, which halts delivery until `retryDelivery` or the next edit. */
  error: StoredRefusal | null;
}

interface RunDraftState {
  /** Null while no user is signed in. */
  storagePrefix: string | null;
  drafts: Record<string, RunDraft>;
}

export const useRunDraftStore = create<RunDraftState>(() => ({ storagePrefix: null, drafts: {} }));

function parseDraft(json: string): RunDraft {
  const draft: RunDraft = JSON.parse(json);
  return draft;
}

export async function loadRunDrafts(session: Session): Promise<void> {
  const storagePrefix = `${getUserStorageKey(session, 'runDrafts')}/`;
  const entries = await readEntriesWithPrefix(storagePrefix);
  const drafts = entries.map(({ value }) => parseDraft(value));
  useRunDraftStore.setState({
    storagePrefix,
    drafts: Object.fromEntries(drafts.map((draft) => [draft.runId, draft])),
  });
}

export function unloadRunDrafts(): void {
  useRunDraftStore.setState(useRunDraftStore.getInitialState());
}

export function listRunDrafts(): RunDraft[] {
  return Object.values(useRunDraftStore.getState().drafts);
}

export function findRunDraft(runId: string): RunDraft | undefined {
  return useRunDraftStore.getState().drafts[runId];
}

/** The store changes at once; the promise resolves when the draft is on disk. */
async function saveRunDraft(draft: RunDraft): Promise<void> {
  const { storagePrefix, drafts } = useRunDraftStore.getState();
  if (storagePrefix === null) return;
  useRunDraftStore.setState({ drafts: { ...drafts, [draft.runId]: draft } });
  await AsyncStorage.setItem(storagePrefix + draft.runId, JSON.stringify(draft));
}

export async function ensureRunDraft(run: Run): Promise<void> {
  if (findRunDraft(run.id)) return;
  await saveRunDraft({
    runId: run.id,
    ecosystemId: run.ecosystemId,
    stepIndex: run.currentStep,
    answers: {},
    needsStart: run.state === 'assigned',
    needsCompletion: false,
    pickerStepId: null,
    error: null,
  });
}

/** Does nothing if the run has no draft. */
export async function updateRunDraft(runId: string, getChanges: (draft: RunDraft) => Partial<RunDraft>) {
  const draft = findRunDraft(runId);
  if (draft) await saveRunDraft({ ...draft, ...getChanges(draft) });
}

export async function deleteRunDraft(runId: string): Promise<void> {
  const { storagePrefix, drafts } = useRunDraftStore.getState();
  const { [runId]: _deleted, ...otherDrafts } = drafts;
  useRunDraftStore.setState({ drafts: otherDrafts });
  await AsyncStorage.removeItem(storagePrefix + runId);
}

export function hasUnsentWork({ needsStart, needsCompletion, answers }: RunDraft): boolean {
  return needsStart || needsCompletion || Object.values(answers).some(({ isSynced }) => !isSynced);
}
