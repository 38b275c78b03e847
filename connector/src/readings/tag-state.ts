import type { Tag } from '../config/tag-schema.js';
import { applyScaling } from '../sources/scaling.js';
import type { Sample, TagValue } from '../sources/source.js';

const MAX_TEXT_LENGTH = 120;
/** The server's limit. Sensors report faults with values beyond it, such as 3.4e38. */
const MAX_MAGNITUDE = 1e18;

export type TagState =
  { value: TagValue; observedAtMs: number } | { value: null; observedAtMs: number; failureReason: string };

/** Applies the scaling and the state names of `tag` to a raw sample. */
export function createTagState(tag: Tag, sample: Sample, nowMs: number): TagState {
  if ('failureReason' in sample)
    return { value: null, observedAtMs: nowMs, failureReason: sample.failureReason };

  const observedAtMs = nowMs - (sample.ageMs ?? 0);
  const value = typeof sample.value === 'number' ? applyScaling(sample.value, tag) : sample.value;
  if (typeof value === 'number' && !(Math.abs(value) <= MAX_MAGNITUDE)) {
    return { value: null, observedAtMs: nowMs, failureReason: `the value is ${value}` };
  }
  if (tag.states) {
    const stateName = Object.entries(tag.states).find(([code]) => code === String(value))?.[1];
    return { value: stateName ?? cleanText(String(value)), observedAtMs };
  }
  return { value: typeof value === 'string' ? cleanText(value) : value, observedAtMs };
}

/** Controllers pad strings with NUL, which the server refuses. */
function cleanText(text: string): string {
  const printableText = text.replace(/\p{Cc}+/gu, ' ').trim();
  return printableText.slice(0, MAX_TEXT_LENGTH).replace(/\p{Surrogate}/gu, '');
}
