import { z } from 'zod';
import { actionSchema } from '../../config/action-schema.js';
import { createUrlSchema, credentialsSchema, scalingShape } from '../../config/common-schemas.js';
import { tagSchema } from '../../config/tag-schema.js';

const NODE_ID_PATTERN = /^(?:nsu=(?<namespaceUri>[^;]+);)?(?<identifier>i=\d+|[sgb]=.+)$/;

/** A namespace index can change when the server restarts, and would then address another variable. */
const nodeIdSchema = z.string().transform((text, context) => {
  const { namespaceUri, identifier } = NODE_ID_PATTERN.exec(text.trim())?.groups ?? {};
  if (identifier) return { namespaceUri, identifier };
  context.addIssue('expected a node ID with its namespace URI, such as nsu=urn:oven;s=Zone1.Temperature');
  return z.NEVER;
});

export const opcuaConnectionSchema = z
  .strictObject({
    url: createUrlSchema(['opc.tcp:']),
    securityMode: z.enum(['SignAndEncrypt', 'Sign', 'None']).default('SignAndEncrypt'),
    securityPolicy: z
      .enum(['Basic256Sha256', 'Aes128_Sha256_RsaOaep', 'Aes256_Sha256_RsaPss'])
      .default('Basic256Sha256'),
    credentials: credentialsSchema,
    samplingIntervalSeconds: z.number().min(0.05).default(1),
    pollIntervalSeconds: z.number().min(0.05).default(5),
    requestTimeoutSeconds: z.number().positive().max(30).default(5),
  })
  .refine(({ credentials, securityMode }) => !credentials || securityMode !== 'None', {
    path: ['credentials'],
    error: 'expected securityMode Sign or SignAndEncrypt, so that the password goes to a trusted server',
  });

export const opcuaTagSchema = tagSchema.extend({ nodeId: nodeIdSchema });

export const opcuaActionSchema = actionSchema.extend({
  write: z.strictObject({ nodeId: nodeIdSchema, ...scalingShape }),
});

export type ConfiguredNodeId = z.infer<typeof nodeIdSchema>;
