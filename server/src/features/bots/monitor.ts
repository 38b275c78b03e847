import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../../context.js';
import { DatabaseUnavailableError } from '../../database/errors.js';
import { flushBotActivities } from './activity.js';
import { raiseHeartbeatAlarms, resolveHeartbeatAlarms } from './heartbeat.js';
import { detectOfflineBots, flushLastSeenTimes, ONLINE_TIMEOUT_MS } from './presence.js';

const MONITOR_INTERVAL_MS = 2_000;

export async function flushBotBuffers(context: ServerContext): Promise<void> {
  await flushLastSeenTimes(context);
  await flushBotActivities(context);
}

/** Writes the buffers and detects silent bots until shutdown. Any number of processes can run it at once. */
export async function monitorBots(context: ServerContext): Promise<void> {
  const signal = context.shutdownSignal;
  let availableSince = Date.now();
  while (await sleep(MONITOR_INTERVAL_MS, true, { signal }).catch(() => false)) {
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
  }
}
