import { z } from 'zod';

export const platformSchema = z.enum(['android', 'ios']).meta({ id: 'PushPlatform' });
export type Platform = z.output<typeof platformSchema>;

export const registerDeviceRequestSchema = z.object({
  // The APNs token becomes part of a request path.
  pushToken: z.string().regex(/^[\w:-]{1,1024}$/, 'expected a native FCM or APNs device token'),
  platform: platformSchema,
});
export type RegisterDeviceRequest = z.output<typeof registerDeviceRequestSchema>;

export const pushStatusSchema = z
  .object({
    platforms: z.array(platformSchema).describe('The platforms that this server has credentials for'),
  })
  .meta({ id: 'PushStatus' });
