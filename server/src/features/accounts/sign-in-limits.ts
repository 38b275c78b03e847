import { type RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../database/database.js';
import { translateConnectionError } from '../../database/errors.js';
import { createSharedRateLimiter } from '../../database/rate-limiter.js';
import { createRateLimitError } from '../../http/errors.js';
import { hashSecret } from '../../secrets.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
/** High, because a whole plant may share one address. */
const MAX_FAILURES_PER_ADDRESS = 300;

export interface SignInLimiters {
  account: RateLimiterPostgres;
  address: RateLimiterPostgres;
}

export interface SignInAttempt {
  userId: string;
  ipAddress: string;
}

export function createSignInLimiters(database: Database): SignInLimiters {
  const createLimiter = (keyPrefix: string, points: number) =>
    createSharedRateLimiter(database, { keyPrefix, points, duration: WINDOW_SECONDS });
  return {
    account: createLimiter('account', MAX_FAILURES_PER_ACCOUNT),
    address: createLimiter('address', MAX_FAILURES_PER_ADDRESS),
  };
}

function translateLimiterRejection(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) translateConnectionError(rejection);
  throw createRateLimitError('too many failed sign-in attempts', rejection.msBeforeNext);
}

/** Counts the attempt before `verify` runs, so that parallel guesses count too, and refunds a success. */
export async function limitFailedAttempts(
  limiters: SignInLimiters,
  attempt: SignInAttempt,
  verify: () => Promise<boolean>,
): Promise<boolean> {
  // People sometimes type their password into the user ID field, so the ID is not stored as typed.
  const accountKey = hashSecret(attempt.userId);
  await limiters.address.consume(attempt.ipAddress).catch(translateLimiterRejection);
  await limiters.account.consume(accountKey).catch(translateLimiterRejection);

  const isVerified = await verify();
  if (isVerified) {
    await limiters.address.reward(attempt.ipAddress).catch(translateConnectionError);
    await clearFailedAttempts(limiters, attempt.userId);
  }
  return isVerified;
}

export async function clearFailedAttempts(limiters: SignInLimiters, userId: string): Promise<void> {
  await limiters.account.delete(hashSecret(userId)).catch(translateConnectionError);
}
