import { EMPTY_DRAFT, useDraftStore, type Draft } from '../../stores/draftStore';

export function useDraft(draftKey: string): Draft {
  return useDraftStore((state) => state.drafts[draftKey] ?? EMPTY_DRAFT);
}
