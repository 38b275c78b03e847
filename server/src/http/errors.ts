import { accountErrorStatuses } from '../features/accounts/errors.js';
import { alarmErrorStatuses } from '../features/alarms/errors.js';
import { botErrorStatuses } from '../features/bots/errors.js';
import { cardErrorStatuses } from '../features/cards/errors.js';
import { commandErrorStatuses } from '../features/commands/errors.js';
import { conversationErrorStatuses } from '../features/conversations/errors.js';
import { ecosystemErrorStatuses } from '../features/ecosystems/errors.js';
import { mediaErrorStatuses } from '../features/media/errors.js';
import { messageErrorStatuses } from '../features/messages/errors.js';
import { pushErrorStatuses } from '../features/push/errors.js';
import { workflowErrorStatuses } from '../features/workflows/errors.js';

/** The HTTP status of each error code. The app translates the code; the message is for programmers. */
export const errorStatuses = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  ...accountErrorStatuses,
  ...alarmErrorStatuses,
  ...botErrorStatuses,
  ...cardErrorStatuses,
  ...commandErrorStatuses,
  ...conversationErrorStatuses,
  ...ecosystemErrorStatuses,
  ...mediaErrorStatuses,
  ...messageErrorStatuses,
  ...pushErrorStatuses,
  ...workflowErrorStatuses,
};

export type ErrorCode = keyof typeof errorStatuses;

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = errorStatuses[code];
  }
}

/** Also used for an entity that the caller may not see, so that its existence stays hidden. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${JSON.stringify(id)} was not found`);
}

export function getRetryAfterSeconds(retryAfterMs: number): number {
  return Math.max(1, Math.ceil(retryAfterMs / 1000));
}

export function createRateLimitError(limitDescription: string, retryAfterMs: number): ApiError {
  const details = { retryAfterSeconds: getRetryAfterSeconds(retryAfterMs) };
  return new ApiError('rate_limited', `Rate limit exceeded: ${limitDescription}`, details);
}
