import type { Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRateLimitError } from '../../http/errors.js';
import { getRoutePath } from '../../http/route-path.js';

const READ_METHODS = ['GET', 'HEAD'];

export function createWriteLimiter(writesPerMinute: number): RateLimiterMemory {
  return new RateLimiterMemory({ points: writesPerMinute, duration: 60 });
}

/** Each group has its own limit, so that a faulty phone blocks neither an acknowledgement nor its own sign-out. */
function getWriteGroup(routePath: string): string {
  if (routePath.startsWith('/alarms/')) return 'alarm';
  return /^\/(auth\/logout|me\/sessions|me\/password)/.test(routePath) ? 'credential' : 'general';
}

/** Counts a write of this user, from any device, and throws a 429 past the limit. */
export async function enforceWriteLimit(limiter: RateLimiterMemory, userId: string, request: Request) {
  if (READ_METHODS.includes(request.method)) return;
  const group = getWriteGroup(getRoutePath(request));
  const { consumedPoints, msBeforeNext } = await limiter.penalty(`${group}:${userId}`);
  if (consumedPoints > limiter.points) {
    throw createRateLimitError(`${limiter.points} ${group} writes a minute per user`, msBeforeNext);
  }
}
