import { z } from 'zod';

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

interface GatewayErrorDetails extends ErrorOptions {
  status?: number;
  code?: string;
  retryAfterMs?: number;
}

export class GatewayError extends Error {
  /** Undefined if no response arrived. */
  readonly status?: number;
  readonly code?: string;
  readonly retryAfterMs: number;

  constructor(message: string, { status, code, retryAfterMs = 0, ...options }: GatewayErrorDetails) {
    super(message, options);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }

  get isRetryable(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

/** `body` is not the server's error object when a proxy answered. */
export function createResponseError({ status, statusText, headers }: Response, body: unknown): GatewayError {
  const error = errorBodySchema.safeParse(body).data?.error;
  return new GatewayError(`The server answered ${status}: ${error?.message ?? statusText}`, {
    status,
    code: error?.code,
    retryAfterMs: (Number(headers.get('Retry-After')) || 0) * 1000,
  });
}
