import type { ServerContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';

/** Logs a failure of the media store or the temporary directory and turns it into a 503, which clients retry. */
export async function translateStoreFailure<Result>(context: ServerContext, operation: Promise<Result>) {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    context.logger.warn({ err: error }, 'The media store failed');
    throw new ApiError('media_store_unavailable', 'The media store is unavailable');
  }
}
