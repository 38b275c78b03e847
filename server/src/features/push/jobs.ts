import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';
import { noticeSchema, type Notice } from './notice.js';

const deliverySchema = z.object({
  notice: noticeSchema,
  sessionIds: z.array(z.string()),
  attempt: z.number(),
});
export type Delivery = z.output<typeof deliverySchema>;

/** Finds the devices of a notice's audience, outside the transaction that caused the notice. */
export const fanOutJob = defineJob(
  'fan_out_push',
  z.object({ notice: noticeSchema, userIds: z.array(z.string()).nullable() }),
);

export const summarizeWarningsJob = defineJob('summarize_warnings', z.object({ ecosystemId: z.string() }));

export const deliveryJobs = {
  android: defineJob('deliver_android_push', deliverySchema),
  ios: defineJob('deliver_ios_push', deliverySchema),
};

/** Critical alarms run before every other waiting job. */
export function getJobPriority(notice: Notice): number {
  return notice.kind === 'alarm' && notice.severity === 'critical' ? -1 : 0;
}
