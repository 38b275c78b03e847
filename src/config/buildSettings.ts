import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  /** The cloud server that the sign-in screen offers. Empty in a build for on-premise use. */
  defaultServerAddress: z.string().default(''),
  isCrashReportingEnabled: z.boolean().default(false),
  hasCriticalAlerts: z.boolean().default(false),
});

/** The `extra` values of `app.config.ts`. */
export const buildSettings = buildSettingsSchema.parse(Constants.expoConfig?.extra ?? {});
