import type { WriteValue } from '../config/action-schema.js';

export type TagValue = number | string | boolean;

/** One observation of a tag, before scaling. `ageMs` is set if the value was not observed just now. */
export type Sample =
  { tagKey: string; value: TagValue; ageMs?: number } | { tagKey: string; failureReason: string };

export type SampleListener = (sample: Sample) => void;

export interface WriteRequest {
  actionId: string;
  value: WriteValue;
  /** On the `performance.now()` clock. The write must not start after it. */
  deadlineMs: number;
}

export interface Source {
  /** A tag without a sample for this long becomes unknown. */
  silenceTimeoutMs: number;
  /** Connects and reports samples. Resolves when `signal` aborts, and rejects when the connection fails. */
  run(onSample: SampleListener, signal: AbortSignal): Promise<void>;
  /** Sends one write and never repeats it. After any error but WriteRefusedError, the outcome is unknown. */
  write?(request: WriteRequest): Promise<void>;
}

export type WriteRefusalReason = 'notConnected' | 'expired' | 'invalidValue' | 'rejectedByMachine';

/** The write certainly did not take effect. */
export class WriteRefusedError extends Error {
  constructor(
    readonly reason: WriteRefusalReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function assertBeforeDeadline({ actionId, deadlineMs }: WriteRequest): void {
  if (performance.now() >= deadlineMs) {
    throw new WriteRefusedError('expired', `Action ${actionId} expired before it was written`);
  }
}
