import { retryUntilAborted } from '../utils/retry.js';
import type { GatewayClient } from './gateway-client.js';
import type { CommandReply, PolledCommand } from './types.js';

/** The wait is subtracted from a command's 15 seconds (see `pollCommands`), so it is kept short. */
const POLL_TIMEOUT_SECONDS = 5;

interface CommandLoopOptions {
  /** `deadlineMs` is on the `performance.now()` clock. A handler that waits must check it before it acts. */
  handleCommand: (command: PolledCommand, deadlineMs: number) => CommandReply | Promise<CommandReply>;
  onError: (error: unknown) => void;
  signal: AbortSignal;
}

/** Polls until `signal` aborts. Each command is handled at most once, and an expired one not at all. */
export async function runCommandLoop(
  client: GatewayClient,
  { handleCommand, onError, signal }: CommandLoopOptions,
): Promise<void> {
  async function createReply(command: PolledCommand, deadlineMs: number): Promise<CommandReply> {
    if (performance.now() >= deadlineMs) return { status: 'failed' };
    try {
      return await handleCommand(command, deadlineMs);
    } catch (error) {
      onError(error);
      return { status: 'failed' };
    }
  }

  while (!signal.aborted) {
    const deliveries = await retryUntilAborted(() => client.pollCommands(POLL_TIMEOUT_SECONDS), {
      signal,
      onFailure: onError,
    });
    // Handlers are not awaited, so a slow one does not delay the next poll.
    for (const { command, deadlineMs } of deliveries ?? []) {
      createReply(command, deadlineMs)
        .then((reply) => client.replyToCommand(command.id, reply))
        .catch(onError);
    }
  }
}
