import type { SourceConfig } from '../../config/config-schema.js';
import type { Sample, SampleListener } from '../source.js';
import { parsePayload } from './parse-payload.js';

/**
 * Decides which messages of one connection are current values. A retained message has no known age, so it
 * counts only while the availability topic says that its publisher is online.
 */
export function createMessageHandler({ connection, tags }: SourceConfig<'mqtt'>, onSample: SampleListener) {
  const { availability } = connection;
  const latestSamples = new Map<string, Sample>();
  let isOnline = false;

  /** A publisher that is online and silent has unchanged values. */
  function confirmValues(): void {
    if (isOnline) latestSamples.forEach((sample) => onSample(sample));
  }

  function handleAvailability(payload: string): void {
    isOnline = payload.trim() === availability?.onlinePayload;
    if (isOnline) return confirmValues();
    latestSamples.clear();
    for (const tag of tags) onSample({ tagKey: tag.key, failureReason: 'the device is reported offline' });
  }

  function handleMessage(topic: string, payload: string, isRetained: boolean): void {
    if (topic === availability?.topic) return handleAvailability(payload);
    for (const tag of tags.filter((candidate) => candidate.topic === topic)) {
      const sample = parsePayload(tag, payload, connection);
      if (!sample) continue;
      if (isOnline) latestSamples.set(tag.key, sample);
      if (isOnline || !isRetained) onSample(sample);
    }
  }

  return { handleMessage, confirmValues };
}
