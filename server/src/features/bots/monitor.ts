import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../../context.js';
import { flushBotActivities } from './activity.js';
import { detectOfflineBots, flushLastSeenTimes } from './presence.js';

const MONITOR_INTERVAL_MS = 2_000;

export async function flushBotBuffers(context: ServerContext): Promise<void> {
  await flushLastSeenTimes(context);
  await flushBotActivities(context);
}

/** Writes the buffers and detects silent bots until shutdown. Any number of processes can run it at once. */
export async function monitorBots(context: ServerContext): Promise<void> {
  const signal = context.shutdownSignal;
  while (await sleep(MONITOR_INTERVAL_MS, true, { signal }).catch(() => false)) {
    try {
      await flushBotBuffers(context);
      await detectOfflineBots(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'Updating bot presence failed');
    }
  }
}
