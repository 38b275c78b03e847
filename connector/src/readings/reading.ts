import type { TagValue } from '../sources/source.js';

export interface Reading {
  key: string;
  /** Null means that the value is unknown. */
  value: TagValue | null;
  /** On the `performance.now()` clock, which does not jump when the computer's time is set. */
  observedAtMs: number;
}
