import type { EventDefinition } from './event.js';

type Listener<Payload> = (payload: Payload) => void | Promise<void>;

/** Hands committed outbox events to listeners in this process. */
export interface EventBus {
  /** Later events wait for the promise that `listener` returns. A rejection repeats the event. */
  subscribe<Payload>(event: EventDefinition<Payload>, listener: Listener<Payload>): void;
  dispatch(name: string, payload: unknown): Promise<void>;
}

export function createEventBus(): EventBus {
  const listenersByName = new Map<string, Listener<unknown>[]>();

  return {
    subscribe(event, listener) {
      const listeners = listenersByName.get(event.name) ?? [];
      listeners.push((payload) => listener(event.payloadSchema.parse(payload)));
      listenersByName.set(event.name, listeners);
    },
    async dispatch(name, payload) {
      for (const listener of listenersByName.get(name) ?? []) await listener(payload);
    },
  };
}
