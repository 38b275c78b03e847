import { z } from 'zod';

/** Leaves room for the largest video, which would otherwise be retried forever. */
const MIN_UPLOAD_LIMIT_MEGABYTES = 256;
/** The counter is a 32-bit number of kilobytes. */
const MAX_UPLOAD_LIMIT_MEGABYTES = 1_000_000;

const portSchema = z.coerce.number().int().min(0).max(65_535);

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** Trusting every address would let a client choose its own, and so evade the sign-in limit. */
function isProxyAddress(text: string): boolean {
  return proxyAddressSchema.safeParse(text).success && !text.endsWith('/0');
}

/** Express takes a hop count only as a number: it would read the string "1" as an address. */
const trustProxySchema = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/)))
  .refine(
    (proxies) => typeof proxies === 'number' || proxies.every(isProxyAddress),
    'expected the number of proxies, or their addresses or subnets separated by commas',
  );

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  DEPLOYMENT: z.enum(['cloud', 'onprem']).default('onprem'),
  MEDIA_DIRECTORY: z.string().default('media'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: trustProxySchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_BASE_URL: z.url().default('https://fcm.googleapis.com'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_HOST: z.string().default('api.push.apple.com'),
  APNS_CRITICAL_ALERTS: z.stringbool().default(false),
  BOT_RATE_LIMIT_PER_SECOND: z.coerce.number().int().positive().default(100),
  USER_WRITE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  UPLOAD_LIMIT_MEGABYTES_PER_DAY: z.coerce
    .number()
    .int()
    .min(MIN_UPLOAD_LIMIT_MEGABYTES)
    .max(MAX_UPLOAD_LIMIT_MEGABYTES)
    .default(5_120),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A partial configuration would silently serve plain HTTP, or store media on the local disk. */
const SETTING_DEPENDENCIES: [keyof Settings, keyof Settings][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['S3_SECRET_ACCESS_KEY', 'S3_ACCESS_KEY_ID'],
];

function checkDependencies(settings: Settings, context: z.RefinementCtx): void {
  for (const [name, requiredName] of SETTING_DEPENDENCIES) {
    if (settings[name] !== undefined && settings[requiredName] === undefined) {
      context.addIssue({ code: 'custom', path: [requiredName], message: `required when ${name} is set` });
    }
  }
}

/** Validates the environment. An empty variable counts as unset. Error messages hold no values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.superRefine(checkDependencies).safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
