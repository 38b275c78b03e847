import type { Request } from 'express';
import type { ServerContext } from '../context.js';
import type { ApiError } from './errors.js';

/** Decides who may call a route. */
export interface AccessRule<Caller> {
  /** Published as the operation's `x-access` in `openapi.json`. */
  name: 'public' | 'user' | 'operator' | 'supervisor' | 'admin' | 'server_admin' | 'bot';
  /** Returns the caller, or throws a 401, 403 or 404. */
  resolveCaller(context: ServerContext, request: Request): Promise<Caller>;
  /** Reports an error that followed a successful `resolveCaller`. */
  onRefusal?(context: ServerContext, caller: Caller, error: ApiError, request: Request): void;
}

export const allowAnyone: AccessRule<null> = { name: 'public', resolveCaller: () => Promise.resolve(null) };

export function getBearerToken(request: Request): string | null {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? null;
}
