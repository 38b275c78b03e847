import { ApiError } from '../api/apiError';
import { getServices } from './services';

/** Sends an unexpected error to crash reporting. Failed requests are expected and are left out. */
export function reportError(error: unknown, context: string): void {
  if (error instanceof ApiError) return;
  getServices().crashReporting.recordError(error, context);
}

/** Reports the rejection of `work`, a promise that the caller does not await. */
export function runInBackground(work: Promise<unknown>, context: string): void {
  work.catch((error: unknown) => reportError(error, context));
}

/** Waits for every task, and reports each failure. */
export async function settleAll(tasks: Promise<unknown>[], context: string): Promise<void> {
  for (const result of await Promise.allSettled(tasks)) {
    if (result.status === 'rejected') reportError(result.reason, context);
  }
}
