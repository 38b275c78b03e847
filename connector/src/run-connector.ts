import { setMaxListeners } from 'node:events';
import path from 'node:path';
import type { Logger } from 'pino';
import { createCardPublisher } from './card/card-publisher.js';
import { createCommandHandler } from './chat/command-handler.js';
import { createTrendHistory } from './chat/trend-history.js';
import { ConfigError } from './config/config-error.js';
import type { Config } from './config/config-schema.js';
import { readBotSecret } from './config/read-secret.js';
import { createGatewayClient, runCommandLoop } from './gateway/index.js';
import { openDiskBuffer } from './readings/disk-buffer.js';
import { createReadingUploader } from './readings/reading-uploader.js';
import { createTagTracker } from './readings/tag-tracker.js';
import { createSource } from './sources/create-source.js';
import { superviseSource } from './sources/supervise-source.js';
import { getErrorMessage } from './utils/errors.js';

const SILENCE_CHECK_INTERVAL_MS = 1000;

interface ConnectorOptions {
  environment: NodeJS.ProcessEnv;
  logger: Logger;
  signal: AbortSignal;
}

/** Runs until `signal` aborts, and then stores the readings that have not been sent. */
export async function runConnector(
  config: Config,
  { environment, logger, signal }: ConnectorOptions,
): Promise<void> {
  // Each running request and each waiting loop listens to the signal.
  setMaxListeners(0, signal);
  const secret = readBotSecret(config.server.secretVariable, environment);
  const gatewayOptions = { serverUrl: config.server.url, secret, signal };
  const client = createGatewayClient(gatewayOptions);
  const source = await createSource(config, environment);
  const history = createTrendHistory();

  const uploader = createReadingUploader({
    logger,
    // The uploader does its own retrying, since it must send current values first.
    sendReadings: createCardPublisher(
      createGatewayClient({ ...gatewayOptions, retryCount: 0 }),
      config,
      logger,
    ),
    buffer: await openDiskBuffer({
      directory: path.join(config.dataDirectory, `readings-${config.card.key}`),
      maxReadingCount: config.maxBufferedReadings,
      onOverflow: () => logger.error('The buffer holds maxBufferedReadings; its oldest readings are dropped'),
    }).catch((cause: unknown) => {
      throw new ConfigError(`dataDirectory: expected a writable directory: ${getErrorMessage(cause)}`, {
        cause,
      });
    }),
  });
  const tracker = createTagTracker({
    tags: config.tags,
    staleAfterMs: config.card.staleAfterSeconds * 1000,
    silenceTimeoutMs: source.silenceTimeoutMs,
    onReading(reading) {
      if (reading.value === null) logger.warn(`Tag ${reading.key} is unknown: ${reading.failureReason}`);
      history.recordReading(reading);
      uploader.enqueue(reading);
    },
  });

  const silenceTimer = setInterval(tracker.expireSilentTags, SILENCE_CHECK_INTERVAL_MS);
  try {
    await Promise.all([
      superviseSource(
        source,
        { onSample: tracker.recordSample, onDisconnect: tracker.markAllUnknown },
        signal,
      ),
      uploader.run(tracker, signal),
      runCommandLoop(client, {
        handleCommand: createCommandHandler({ config, client, source, tracker, history, logger }),
        onError: (error) => logger.warn(`Command handling failed: ${getErrorMessage(error)}`),
        signal,
      }),
    ]);
  } finally {
    clearInterval(silenceTimer);
    await uploader.flushToDisk();
  }
}
