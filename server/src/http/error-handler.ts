import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from '../database/errors.js';
import { redactSecrets } from '../secrets.js';
import { ApiError } from './errors.js';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('database_unavailable', error.message);
  if (error instanceof URIError) return new ApiError('invalid_input', 'The URL has invalid percent-encoding');
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, message, details } = toApiError(error);
    const logFields = { method: request.method, path: request.path, status, code };
    if (status >= 500) logger.error({ ...logFields, err: error }, 'Request failed');
    else logger.debug(logFields, 'Request refused');

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (typeof details?.retryAfterSeconds === 'number') {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    const body = JSON.stringify({ error: { code, message, details } });
    response.status(status).type('json').send(redactSecrets(body));
  };
}
