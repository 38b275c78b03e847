import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DEPLOYMENT: z.enum(['cloud', 'onprem']).default('onprem'),
  MEDIA_DIRECTORY: z.string().default('media'),
  TRUST_PROXY: z.string().optional(),
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_BASE_URL: z.url().default('https://fcm.googleapis.com'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_HOST: z.string().default('api.push.apple.com'),
  APNS_CRITICAL_ALERTS: z.stringbool().default(false),
  BOT_RATE_LIMIT_PER_SECOND: z.coerce.number().int().positive().default(100),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Validates the environment. An empty variable counts as unset. Error messages hold no values. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
