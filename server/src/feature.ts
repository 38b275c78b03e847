import type { Request } from 'express';
import type { ServerContext } from './context.js';
import type { ApiError } from './http/errors.js';
import type { Route } from './http/route.js';
import type { JobHandler } from './jobs/job.js';
import type { EventDefinition } from './realtime/event.js';

/** What a directory under `features/` adds to the server. */
export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  /** The events that clients receive. They are listed in `openapi.json` as `SocketEvents`. */
  socketEvents?: EventDefinition[];
  /** Reports the 404 of a request that matched no route. */
  onUnknownRoute?(context: ServerContext, request: Request, error: ApiError): Promise<void>;
  /**
   * Starts per-process work, such as event listeners and timers. A loop returns its promise and ends when
   * `context.shutdownSignal` aborts; the shutdown waits for it.
   */
  start?(context: ServerContext): void | Promise<void>;
  /** Runs after the last request has finished and before the database is closed. */
  stop?(context: ServerContext): Promise<void>;
}
