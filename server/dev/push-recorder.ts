import { Router } from 'express';
import type { Logger } from 'pino';
import type { Platform } from '../src/features/push/schemas.js';
import type { PushNotification, PushSender } from '../src/features/push/sender.js';

const MAX_RECORDED_PUSHES = 1_000;

/** Stands in for FCM and APNs: logs each push, and lists the latest at `GET /dev/pushes`. */
export function createPushRecorder(logger: Logger) {
  const pushes: (PushNotification & { platform: Platform; pushToken: string; sentAt: string })[] = [];

  const createSender = (platform: Platform): PushSender => ({
    send(pushToken, notification) {
      logger.info({ platform, userId: notification.data.userId }, `Push: ${notification.title}`);
      pushes.push({ ...notification, platform, pushToken, sentAt: new Date().toISOString() });
      if (pushes.length > MAX_RECORDED_PUSHES) pushes.shift();
      return Promise.resolve({ outcome: 'sent' });
    },
  });

  return {
    pushSenders: { android: createSender('android'), ios: createSender('ios') },
    router: Router().get('/dev/pushes', (_request, response) => void response.json({ items: pushes })),
  };
}
