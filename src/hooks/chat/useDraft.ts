import { EMPTY_DRAFT, getDraftKey, useDraftStore, type Draft } from '../../stores/draftStore';

export function useDraft(draftKey: string): Draft {
  return useDraftStore((state) => state.drafts[draftKey] ?? EMPTY_DRAFT);
}

/** The unsent text of a conversation's composer, or an empty string. */
export function useDraftText(conversationId: string): string {
  return useDraft(getDraftKey(conversationId)).text.trim();
}
