import { z } from 'zod';

export const NETWORK_ERROR_CODE = 'network_error';
/** The code of a response that does not come from a Shiftwire server. */
export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

interface ApiErrorOptions {
  code: string;
  message: string;
  status: number | null;
  details?: Record<string, unknown>;
  retryAfterMs?: number;
  cause?: unknown;
}

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly status: number | null;
  readonly details: Record<string, unknown>;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor({ code, message, status, details = {}, retryAfterMs = 0, cause }: ApiErrorOptions) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True when the server did not answer. The request may still have reached it. */
export function isNetworkError(error: unknown): error is ApiError {
  return hasErrorCode(error, NETWORK_ERROR_CODE);
}

/** React Native puts the platform's description of a failed connection into `responseText`. */
const connectionFailureSchema = z.object({ request: z.object({ responseText: z.string() }) });
/** Android describes the failure in English, iOS in the phone's language. */
const CERTIFICATE_FAILURE_PATTERN = /[cz]ertifi|chain validation|\b(SSL|TLS)\b/i;

export function isCertificateError(error: unknown): boolean {
  if (!isNetworkError(error)) return false;
  const description = connectionFailureSchema.safeParse(error.cause).data?.request.responseText ?? '';
  return CERTIFICATE_FAILURE_PATTERN.test(description);
}

/** True for failures that the same request can overcome later: no response, 429 and 5xx. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 429 || error.status >= 500);
}

/** True if the server refused the request, and repeating it would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isRetryableError(error);
}

/** The part of an `ApiError` that is stored with unsent work. */
export type StoredRefusal = Pick<ApiError, 'code' | 'status'>;

export function restoreApiError({ code, status }: StoredRefusal): ApiError {
  return new ApiError({
    code,
    status,
    message: `A stored request failed with code ${code}, status ${status}`,
  });
}
