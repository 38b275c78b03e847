import type { Request } from 'express';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { authenticateBot } from '../bots/authentication.js';
import { commandReadyEvent } from './events.js';
import { claimCommands, releaseCommands } from './queries.js';
import type { DeliveredCommand } from './schemas.js';

/** Claims the waiting commands, and releases them if the client disconnected during the query. */
async function claimDeliverableCommands(context: ServerContext, botId: string, request: Request) {
  const commands = await claimCommands(context.database, botId);
  if (commands.length > 0 && !request.socket.writable) {
    await runTransaction(context, async (transaction) => {
      await releaseCommands(
        transaction,
        commands.map(({ id }) => id),
      );
      publishEvent(transaction, commandReadyEvent, { botId });
    });
    return [];
  }
  return commands
    .map(({ content, expiresAt, ...command }): DeliveredCommand => {
      return { ...command, ...content, expiresInMs: Date.parse(expiresAt) - Date.now() };
    })
    .filter(({ expiresInMs }) => expiresInMs > 0);
}

/** Waits for commands until `timeoutMs` passes, the client disconnects or the process shuts down. */
export async function pollCommands(
  context: ServerContext,
  botId: string,
  request: Request,
  timeoutMs: number,
): Promise<DeliveredCommand[]> {
  const controller = new AbortController();
  const abortPoll = () => controller.abort();
  const timer = setTimeout(abortPoll, context.shutdownSignal.aborted ? 0 : timeoutMs);
  request.socket.once('close', abortPoll);
  context.shutdownSignal.addEventListener('abort', abortPoll);
  // Registered before the first query, so that no command or revocation falls between the two.
  const poll = context.pollRegistry.openPoll(botId);
  try {
    do {
      await authenticateBot(context, request);
      const commands = await claimDeliverableCommands(context, botId, request);
      if (commands.length > 0) return commands;
    } while (await poll.waitForWake(controller.signal));
    return [];
  } finally {
    poll.close();
    clearTimeout(timer);
    request.socket.off('close', abortPoll);
    context.shutdownSignal.removeEventListener('abort', abortPoll);
  }
}
