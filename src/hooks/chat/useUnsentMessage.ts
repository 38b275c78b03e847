import { useSendQueueStore, type QueuedMessage } from '../../stores/sendQueueStore';

/** A conversation's oldest failed message, otherwise its newest queued one. Threads are included. */
export function useUnsentMessage(conversationId: string): QueuedMessage | undefined {
  return useSendQueueStore(({ messages }) => {
    const queued = messages.filter((message) => message.conversationId === conversationId);
    return queued.find(({ state }) => state === 'failed') ?? queued.at(-1);
  });
}
