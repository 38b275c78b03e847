import type { z } from 'zod';
import type { Transaction } from '../database/transaction.js';

export interface EventDefinition<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export function defineEvent<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): EventDefinition<Payload> {
  return { name, payloadSchema };
}

/**
 * Once `transaction` commits, delivers `payload` to the sockets in `rooms` and to the `EventBus` listeners of
 * every server process. With no rooms the event stays internal. Properties outside the schema are dropped.
 */
export function publishEvent<Payload>(
  transaction: Transaction,
  event: EventDefinition<Payload>,
  payload: NoInfer<Payload>,
  rooms: string[] = [],
): void {
  transaction.pendingEvents.push({ name: event.name, rooms, payload: event.payloadSchema.parse(payload) });
}
