import { z } from 'zod';
import { createAccessTokenCache, type ServiceAccount } from './fcm-access-token.js';
import {
  isRetryableStatus,
  PUSH_LIFETIME_SECONDS,
  PUSH_REQUEST_TIMEOUT_MS,
  type PushNotification,
  type PushResult,
  type PushSender,
} from './sender.js';

const errorResponseSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .default([]),
  }),
});

function buildMessage(token: string, { title, body, channel, collapseKey, data }: PushNotification) {
  return {
    token,
    notification: { title, body },
    // expo-notifications reads custom data from this JSON string.
    data: { body: JSON.stringify(data) },
    android: {
      priority: 'HIGH',
      ttl: `${PUSH_LIFETIME_SECONDS}s`,
      notification: { channel_id: channel, tag: collapseKey },
    },
  };
}

/** `Retry-After` holds either seconds or a date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) return undefined;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()) || undefined;
}

async function classifyFailure(response: Response): Promise<PushResult> {
  const { status } = response;
  if (isRetryableStatus(status) || status === 401) {
    await response.body?.cancel();
    const retryAfterMs = parseRetryAfterMs(response.headers.get('Retry-After'));
    return { outcome: 'retry', reason: `FCM answered ${status}`, retryAfterMs };
  }

  const { message, details } = errorResponseSchema.parse(await response.json()).error;
  const isUnregistered = details.some((detail) => detail.errorCode === 'UNREGISTERED');
  // INVALID_ARGUMENT is also the answer to a bad payload, which must not delete the device's token.
  const isTokenError =
    message.includes('registration token') ||
    details.some((detail) => detail.fieldViolations.some(({ field }) => field === 'message.token'));
  if (isUnregistered || (status === 400 && isTokenError)) return { outcome: 'token_invalid' };
  return { outcome: 'rejected', reason: `FCM answered ${status}: ${message}` };
}

/** Sends through the FCM HTTP v1 API. */
export function createFcmSender(account: ServiceAccount, baseUrl: string): PushSender {
  const tokenCache = createAccessTokenCache(account);
  const sendUrl = new URL(`/v1/projects/${account.project_id}/messages:send`, baseUrl);

  return {
    async send(pushToken, notification) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await tokenCache.getAccessToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ message: buildMessage(pushToken, notification) }),
        signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS),
      });
      if (response.status === 401) tokenCache.invalidateAccessToken();
      if (!response.ok) return classifyFailure(response);
      await response.arrayBuffer();
      return { outcome: 'sent' };
    },
  };
}
