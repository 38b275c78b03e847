import type { ServerContext } from '../../context.js';
import { DatabaseUnavailableError } from '../../database/errors.js';
import { sleepUnlessAborted } from '../../sleep.js';
import { flushBotActivities } from './activity.js';
import { raiseHeartbeatAlarms, resolveHeartbeatAlarms } from './heartbeat.js';
import { detectOfflineBots, flushLastSeenTimes, ONLINE_TIMEOUT_MS } from './presence.js';

const MONITOR_INTERVAL_MS = 2_000;

export async function flushBotBuffers(context: ServerContext): Promise<void> {
  await flushLastSeenTimes(context);
  await flushBotActivities(context);
}

/** Returns a function that writes the buffers and detects silent bots. Processes can run it concurrently. */
export function createPresenceUpdater(context: ServerContext): () => Promise<void> {
  let availableSince = Date.now();
  return async function updatePresence() {
    try {
      await flushBotBuffers(context);
      await detectOfflineBots(context);
      await resolveHeartbeatAlarms(context);
      // After an outage of the server or its database, bots need time to reconnect.
      if (Date.now() - availableSince >= ONLINE_TIMEOUT_MS) await raiseHeartbeatAlarms(context);
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) availableSince = Date.now();
      context.logger.warn({ err: error }, 'Updating bot presence failed');
    }
  };
}

/** Runs until shutdown. */
export async function monitorBots(context: ServerContext): Promise<void> {
  const updatePresence = createPresenceUpdater(context);
  while (await sleepUnlessAborted(MONITOR_INTERVAL_MS, context.shutdownSignal)) await updatePresence();
}
