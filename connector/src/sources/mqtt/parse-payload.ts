import type { JSONValue } from 'json-p3';
import { type NumberFormat, parseTextSample } from '../parse-text-sample.js';
import type { Sample } from '../source.js';
import type { MqttTag } from './schema.js';

/** Returns null if the payload is JSON without the tag's value: devices often publish only what changed. */
export function parsePayload(tag: MqttTag, payload: string, format: NumberFormat): Sample | null {
  if (!tag.jsonPath || payload === '') return parseTextSample(tag, payload, format);

  let document: JSONValue;
  try {
    document = JSON.parse(payload);
  } catch {
    return { tagKey: tag.key, failureReason: `the payload of ${tag.topic} is not JSON; check jsonPath` };
  }
  const values = tag.jsonPath.query(document).values();
  const [value] = values;
  if (value === undefined) return null;
  if (values.length > 1 || typeof value === 'object') {
    return { tagKey: tag.key, failureReason: 'jsonPath does not select one number, string or boolean' };
  }
  return parseTextSample(tag, String(value), typeof value === 'string' ? format : { decimalMark: '.' });
}
