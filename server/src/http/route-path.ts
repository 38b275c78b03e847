import type { IncomingMessage } from 'node:http';
import { z } from 'zod';

/** Express adds the matched route to the request. */
const routedRequestSchema = z.object({ route: z.object({ path: z.string() }) });

/** Returns the pattern of the matched route, such as `/alarms/:id`. It holds nothing that the client chose. */
export function getRoutePath(request: IncomingMessage): string {
  return routedRequestSchema.safeParse(request).data?.route.path ?? 'unmatched';
}
