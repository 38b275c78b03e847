import { jsonpath } from 'json-p3';
import { z } from 'zod';
import {
  createUrlSchema,
  credentialsSchema,
  numberFormatShape,
  silenceTimeoutSchema,
  valueTypeSchema,
} from '../../config/common-schemas.js';
import { tagSchema } from '../../config/tag-schema.js';
import { getErrorMessage } from '../../utils/errors.js';

const topicSchema = z.string().regex(/^[^#+]+$/, 'expected one topic, without the wildcards # and +');

export const mqttConnectionSchema = z.strictObject({
  url: createUrlSchema(['mqtt:', 'mqtts:', 'ws:', 'wss:']),
  credentials: credentialsSchema,
  availability: z
    .strictObject({ topic: topicSchema, onlinePayload: z.string().default('online') })
    .optional(),
  silenceTimeoutSeconds: silenceTimeoutSchema,
  ...numberFormatShape,
});

export const mqttTagSchema = tagSchema.extend({
  topic: topicSchema,
  jsonPath: z
    .string()
    .transform((query, context) => {
      try {
        return jsonpath.compile(query);
      } catch (error) {
        context.addIssue(`expected a JSONPath such as $.oil.temperature: ${getErrorMessage(error)}`);
        return z.NEVER;
      }
    })
    .optional(),
  valueType: valueTypeSchema,
});

export type MqttTag = z.infer<typeof mqttTagSchema>;
