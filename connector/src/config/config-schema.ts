import { z } from 'zod';
import { isAllowedServerUrl } from '../gateway/server-url.js';
import { csvConnectionSchema, csvTagSchema } from '../sources/csv/schema.js';
import {
  modbusActionSchema,
  modbusRtuConnectionSchema,
  modbusTagSchema,
  modbusTcpConnectionSchema,
} from '../sources/modbus/schema.js';
import { mqttConnectionSchema, mqttTagSchema } from '../sources/mqtt/schema.js';
import { opcuaActionSchema, opcuaConnectionSchema, opcuaTagSchema } from '../sources/opcua/schema.js';
import { serialConnectionSchema, serialTagSchema } from '../sources/serial/schema.js';
import { keySchema, labelSchema, variableNameSchema } from './common-schemas.js';

const MAX_TAG_COUNT = 30;
const MAX_ACTION_COUNT = 6;

const baseSchema = z.strictObject({
  server: z.strictObject({
    url: z
      .string()
      .trim()
      .refine(
        isAllowedServerUrl,
        'expected an https:// address without credentials (http:// only on loopback)',
      ),
    secretVariable: variableNameSchema.default('SHIFTWIRE_BOT_SECRET'),
  }),
  language: z.enum(['en', 'de', 'es']).default('en'),
  dataDirectory: z.string().default(''),
  maxBufferedReadings: z.int().min(10_000).default(1_000_000),
  card: z.strictObject({
    key: keySchema,
    title: labelSchema.optional(),
    templateKey: keySchema.optional(),
    asset: labelSchema.optional(),
    staleAfterSeconds: z.int().min(5).max(86_400).default(120),
  }),
});

const createTagListSchema = <Schema extends z.ZodType>(schema: Schema) =>
  z.array(schema).min(1).max(MAX_TAG_COUNT);
const createActionListSchema = <Schema extends z.ZodType>(schema: Schema) =>
  z.array(schema).max(MAX_ACTION_COUNT).default([]);
const noActionsSchema = z
  .tuple([], 'expected no actions; only Modbus and OPC UA sources can write')
  .default([]);

export const configSchema = z.discriminatedUnion('source', [
  baseSchema.extend({
    source: z.literal('modbus-tcp'),
    connection: modbusTcpConnectionSchema,
    tags: createTagListSchema(modbusTagSchema),
    actions: createActionListSchema(modbusActionSchema),
  }),
  baseSchema.extend({
    source: z.literal('modbus-rtu'),
    connection: modbusRtuConnectionSchema,
    tags: createTagListSchema(modbusTagSchema),
    actions: createActionListSchema(modbusActionSchema),
  }),
  baseSchema.extend({
    source: z.literal('opcua'),
    connection: opcuaConnectionSchema,
    tags: createTagListSchema(opcuaTagSchema),
    actions: createActionListSchema(opcuaActionSchema),
  }),
  baseSchema.extend({
    source: z.literal('mqtt'),
    connection: mqttConnectionSchema,
    tags: createTagListSchema(mqttTagSchema),
    actions: noActionsSchema,
  }),
  baseSchema.extend({
    source: z.literal('serial'),
    connection: serialConnectionSchema,
    tags: createTagListSchema(serialTagSchema),
    actions: noActionsSchema,
  }),
  baseSchema.extend({
    source: z.literal('csv'),
    connection: csvConnectionSchema,
    tags: createTagListSchema(csvTagSchema),
    actions: noActionsSchema,
  }),
]);

export type Config = z.infer<typeof configSchema>;
export type SourceConfig<Name extends Config['source']> = Extract<Config, { source: Name }>;
