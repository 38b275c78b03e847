import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';
import type { paths } from '../generated/schema.js';
import { hasBotSecretFormat } from './bot-secret.js';
import { GatewayError } from './gateway-error.js';
import { createRequestSender } from './request-sender.js';
import { isAllowedServerUrl } from './server-url.js';
import { splitReadings } from './split-readings.js';
import type {
  AlarmInput,
  CardInput,
  CommandDeclaration,
  CommandReply,
  MessageInput,
  ReadingInput,
} from './types.js';

const DEFAULT_RETRY_COUNT = 5;

export interface GatewayOptions {
  serverUrl: string;
  secret: string;
  /** Cancels running requests and their retries. */
  signal: AbortSignal;
  retryCount?: number;
}

export type GatewayClient = ReturnType<typeof createGatewayClient>;

/** A client of the bot gateway. Every method is safe to retry, and rejects with a GatewayError. */
export function createGatewayClient({
  serverUrl,
  secret,
  signal,
  retryCount = DEFAULT_RETRY_COUNT,
}: GatewayOptions) {
  if (!isAllowedServerUrl(serverUrl)) throw new Error('serverUrl must be https, or http on loopback');
  if (!hasBotSecretFormat(secret)) throw new Error('secret must hold only letters, digits, "_" and "-"');
  const api = createClient<paths>({
    baseUrl: new URL(serverUrl).href,
    headers: { Authorization: `Bearer ${secret.trim()}` },
    redirect: 'manual',
  });
  const sendRequest = createRequestSender(retryCount, signal);

  return {
    getBot: async () => requireBody(await sendRequest((signal) => api.GET('/bot/me', { signal }))),

    async declareCommands(commands: CommandDeclaration[]): Promise<void> {
      await sendRequest((signal) => api.PUT('/bot/commands', { body: { commands }, signal }));
    },

    async postMessage(message: MessageInput) {
      const body = { clientId: randomUUID(), ...message };
      return requireBody(await sendRequest((signal) => api.POST('/bot/messages', { body, signal })));
    },

    postCard: async (body: CardInput & { key: string }) =>
      requireBody(await sendRequest((signal) => api.POST('/bot/cards', { body, signal }))),

    /** Sends any number of readings. Time spent waiting for a retry is added to their ages. */
    async postReadings(cardKey: string, readings: ReadingInput[]): Promise<void> {
      const startedAtMs = performance.now();
      const addElapsedTime = (reading: ReadingInput) => ({
        ...reading,
        ageMs: Math.round(Number(reading.ageMs ?? 0) + performance.now() - startedAtMs),
      });
      for (const batch of splitReadings(readings)) {
        await sendRequest((signal) =>
          api.POST('/bot/readings', { body: { cardKey, readings: batch.map(addElapsedTime) }, signal }),
        );
      }
    },

    async postAlarm(alarm: AlarmInput) {
      const body = { clientId: randomUUID(), ...alarm };
      return sendRequest((signal) => api.POST('/bot/alarms', { body, signal }));
    },

    async uploadMedia(file: File) {
      const form = new FormData();
      form.set('file', file);
      const request = { body: { file: file.name }, bodySerializer: () => form };
      return requireBody(await sendRequest((signal) => api.POST('/bot/media', { ...request, signal })));
    },

    /**
     * `expiresInMs` counts from the moment the server answered, which may be long before the answer arrives.
     * Counting it from the start of the request gives a `deadlineMs` that is never too late.
     */
    async pollCommands(timeoutSeconds: number) {
      let startedAtMs = 0;
      const page = await sendRequest((signal) => {
        startedAtMs = performance.now();
        return api.POST('/bot/commands/poll', { body: { timeoutSeconds }, signal });
      });
      return requireBody(page).items.map((command) => ({
        command,
        deadlineMs: startedAtMs + command.expiresInMs,
      }));
    },

    async replyToCommand(id: string, body: CommandReply): Promise<void> {
      await sendRequest((signal) =>
        api.POST('/bot/commands/{id}/reply', { params: { path: { id } }, body, signal }),
      );
    },
  };
}

function requireBody<Data>(data: Data | undefined): Data {
  if (data === undefined) throw new GatewayError('The server sent an empty response', {});
  return data;
}
