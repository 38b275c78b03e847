import type { Tag } from '../config/tag-schema.js';
import type { Sample } from '../sources/source.js';
import type { Reading } from './reading.js';
import { createTagState, type TagState } from './tag-state.js';

/** An unchanged value is published again after this fraction of `staleAfterMs`. */
const REFRESH_FRACTION = 1 / 3;

interface TagTrackerOptions {
  tags: Tag[];
  staleAfterMs: number;
  silenceTimeoutMs: number;
  onReading: (reading: Reading & TagState) => void;
}

export type TagTracker = ReturnType<typeof createTagTracker>;

/**
 * Holds the current state of each tag and decides which samples become readings. Only a sample publishes a
 * value, never a timer, so a value that the machine has not confirmed is never sent as new.
 */
export function createTagTracker({ tags, staleAfterMs, silenceTimeoutMs, onReading }: TagTrackerOptions) {
  const startedAtMs = performance.now();
  const states = new Map<string, TagState>();
  const publishedStates = new Map<string, TagState>();
  const silenceReason = `no value for more than ${silenceTimeoutMs / 1000} s`;

  function setState(key: string, state: TagState): void {
    states.set(key, state);
    const published = publishedStates.get(key);
    const isRefreshDue =
      published &&
      state.value !== null &&
      state.observedAtMs - published.observedAtMs >= staleAfterMs * REFRESH_FRACTION;
    if (published?.value === state.value && !isRefreshDue) return;
    publishedStates.set(key, state);
    onReading({ key, ...state });
  }

  function setUnknown(key: string, failureReason: string): void {
    setState(key, { value: null, observedAtMs: performance.now(), failureReason });
  }

  const isExpired = (observedAtMs: number) => performance.now() - observedAtMs > silenceTimeoutMs;

  return {
    recordSample(sample: Sample): void {
      const tag = tags.find((candidate) => candidate.key === sample.tagKey);
      if (!tag) return;
      const state = createTagState(tag, sample, performance.now());
      if (isExpired(state.observedAtMs)) setUnknown(tag.key, silenceReason);
      else setState(tag.key, state);
    },

    markAllUnknown(failureReason: string): void {
      for (const tag of tags) setUnknown(tag.key, failureReason);
    },

    expireSilentTags(): void {
      for (const { key } of tags) {
        const state = states.get(key);
        if (state?.value !== null && isExpired(state?.observedAtMs ?? startedAtMs))
          setUnknown(key, silenceReason);
      }
    },

    /** Makes the next sample of each tag a reading, whether or not its value has changed. */
    requestRefresh: (): void => publishedStates.clear(),

    getState: (key: string): TagState | undefined => states.get(key),

    hasStateForEveryTag: (): boolean => states.size === tags.length,

    listCurrentReadings: (): Reading[] =>
      [...states].map(([key, { value, observedAtMs }]) => ({ key, value, observedAtMs })),
  };
}
