import mqtt from 'mqtt';
import type { SourceConfig } from '../../config/config-schema.js';
import { readSecret } from '../../config/read-secret.js';
import { sleep } from '../../utils/timing.js';
import type { Source } from '../source.js';
import { createMessageHandler } from './message-handler.js';

const KEEPALIVE_SECONDS = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const CONFIRMATION_INTERVAL_MS = 1000;

export function createMqttSource(config: SourceConfig<'mqtt'>, environment: NodeJS.ProcessEnv): Source {
  const { url, credentials, availability, silenceTimeoutSeconds } = config.connection;
  const options: mqtt.IClientOptions = {
    username: credentials?.username,
    password: credentials && readSecret(credentials.passwordVariable, environment),
    keepalive: KEEPALIVE_SECONDS,
    connectTimeout: CONNECT_TIMEOUT_MS,
    reconnectPeriod: 0,
  };
  const valueTopics = [...new Set(config.tags.map((tag) => tag.topic))];

  return {
    silenceTimeoutMs: silenceTimeoutSeconds * 1000,

    async run(onSample, signal) {
      const { handleMessage, confirmValues } = createMessageHandler(config, onSample);
      const client = await mqtt.connectAsync(url, options, false);
      let connectionError: Error | undefined;
      client.on('error', (error) => (connectionError = error));
      client.on('message', (topic, payload, { retain }) => handleMessage(topic, payload.toString(), retain));
      try {
        // The availability topic goes first, so that its state is known when retained values arrive.
        if (availability) await client.subscribeAsync(availability.topic);
        await client.subscribeAsync(valueTopics);
        while (!signal.aborted) {
          if (!client.connected) throw new Error(`Connection to ${url} closed`, { cause: connectionError });
          confirmValues();
          await sleep(CONFIRMATION_INTERVAL_MS, signal);
        }
      } finally {
        client.end(true);
      }
    },
  };
}
