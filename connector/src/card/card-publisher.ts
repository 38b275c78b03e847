import type { Logger } from 'pino';
import { listCommands } from '../chat/chat-responder.js';
import type { Config } from '../config/config-schema.js';
import { type GatewayClient, GatewayError, type ReadingInput } from '../gateway/index.js';
import type { Reading } from '../readings/reading.js';
import { createCardInput } from './create-card-input.js';

/** While a template lacks a tag's field, the card is checked this often for it. */
const MISSING_FIELD_CHECK_INTERVAL_MS = 60_000;

/** Posts the card and the commands before the first readings, and again when the card has changed. */
export function createCardPublisher(client: GatewayClient, config: Config, logger: Logger) {
  let fieldKeys: Set<string> | null = null;
  let fieldKeysExpireAtMs = Infinity;

  async function registerCard(): Promise<Set<string>> {
    const card = await client.postCard(createCardInput(config));
    await client.declareCommands(listCommands(config.language));
    const keys = new Set(card.fields.map((field) => field.key));
    const missingTags = config.tags.filter(({ key }) => !keys.has(key));
    fieldKeysExpireAtMs =
      missingTags.length > 0 ? performance.now() + MISSING_FIELD_CHECK_INTERVAL_MS : Infinity;
    for (const tag of missingTags) {
      logger.warn(`Tag ${tag.key} is not sent, because the card's template has no field with that key`);
    }
    logger.info(`Card ${config.card.key} is registered`);
    return keys;
  }

  /** Returns the server's reason if it refuses the content. Any other failure is thrown. */
  async function tryPostReadings(readings: Reading[]): Promise<GatewayError | null> {
    try {
      await client.postReadings(config.card.key, readings.map(createReadingInput));
      return null;
    } catch (error) {
      if (error instanceof GatewayError && (error.status === 400 || error.status === 404)) return error;
      throw error;
    }
  }

  /** A value that the server refuses, such as text for a gauge, must not block the other tags. */
  async function postReadingsOfTag(key: string, readings: Reading[]): Promise<void> {
    const refusal = await tryPostReadings(readings);
    if (!refusal) return;
    if (await tryPostReadings(readings.map((reading) => ({ ...reading, value: null })))) {
      // The field or the card is gone, because an admin changed its template.
      fieldKeys = null;
      throw refusal;
    }
    logger.error(`Tag ${key} is sent as unknown: ${refusal.message}`);
  }

  return async function sendReadings(readings: Reading[]): Promise<void> {
    if (!fieldKeys || performance.now() > fieldKeysExpireAtMs) fieldKeys = await registerCard();
    const keys = fieldKeys;
    const knownReadings = readings.filter((reading) => keys.has(reading.key));
    if (!(await tryPostReadings(knownReadings))) return;
    for (const key of keys) {
      const tagReadings = knownReadings.filter((reading) => reading.key === key);
      await postReadingsOfTag(key, tagReadings);
    }
  };
}

function createReadingInput({ key, value, observedAtMs }: Reading): ReadingInput {
  const ageMs = performance.now() - observedAtMs;
  return value === null ? { key, value, status: 'unknown', ageMs } : { key, value, ageMs };
}
