import { readFileSync } from 'node:fs';
import type { Settings } from '../../settings.js';
import { serviceAccountSchema } from './fcm-access-token.js';
import { createFcmSender } from './fcm-sender.js';
import type { PushSender, PushSenders } from './sender.js';

function createAndroidSender({ FCM_CREDENTIALS_FILE, FCM_BASE_URL }: Settings): PushSender | undefined {
  if (!FCM_CREDENTIALS_FILE) return undefined;
  const account = serviceAccountSchema.safeParse(JSON.parse(readFileSync(FCM_CREDENTIALS_FILE, 'utf8')));
  if (!account.success) {
    throw new Error(`FCM_CREDENTIALS_FILE "${FCM_CREDENTIALS_FILE}" is not a service account key`);
  }
  return createFcmSender(account.data, FCM_BASE_URL);
}

async function createIosSender(settings: Settings): Promise<PushSender | undefined> {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_BUNDLE_ID } = settings;
  if (!APNS_KEY_FILE && !APNS_KEY_ID && !APNS_TEAM_ID && !APNS_BUNDLE_ID) return undefined;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_BUNDLE_ID) {
    throw new Error('Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID together');
  }
  // Imported on demand, so that a server without APNs credentials does not hold the library in memory.
  const { createApnsSender } = await import('./apns-sender.js');
  return createApnsSender({
    provider: {
      token: { key: readFileSync(APNS_KEY_FILE), keyId: APNS_KEY_ID, teamId: APNS_TEAM_ID },
      address: settings.APNS_HOST,
    },
    bundleId: APNS_BUNDLE_ID,
    hasCriticalAlerts: settings.APNS_CRITICAL_ALERTS,
  });
}

/** Creates a sender for each platform whose credentials are set. */
export async function createConfiguredSenders(settings: Settings): Promise<PushSenders> {
  return { android: createAndroidSender(settings), ios: await createIosSender(settings) };
}
