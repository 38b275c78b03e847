import { runInBackground } from '../../services/reportError';
import { updateQueuedMessage, useSendQueueStore, type QueuedMessage } from '../../stores/sendQueueStore';

/** True for a command that has never left the phone. */
export function isUnsentCommand({ isCommand, state }: QueuedMessage): boolean {
  return isCommand && state === 'waiting';
}

export function expireCommand({ clientId }: QueuedMessage): Promise<void> {
  return updateQueuedMessage(clientId, () => ({ state: 'failed' }));
}

/** Fails each unsent command at its deadline, also behind other messages. Returns the stop function. */
export function startCommandExpiry(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextExpiry() {
    clearTimeout(timer);
    const command = useSendQueueStore.getState().messages.find(isUnsentCommand);
    if (!command) return;
    const handleDeadline = () => runInBackground(expireCommand(command), 'Expiring a queued command');
    timer = setTimeout(handleDeadline, Math.max(command.deadlineMs - Date.now(), 0));
  }

  scheduleNextExpiry();
  const unsubscribe = useSendQueueStore.subscribe(scheduleNextExpiry);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
