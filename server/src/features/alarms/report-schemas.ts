import { z } from 'zod';
import { isTimeZone } from './local-time.js';

const MAX_DAY_COUNT = 90;

export const reportQuerySchema = z.object({
  days: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_DAY_COUNT)
    .default(7)
    .describe('Calendar days, today included'),
  timeZone: z
    .string()
    .refine(isTimeZone, 'expected an IANA time zone such as "Europe/Berlin"')
    .default('UTC'),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const exportQuerySchema = reportQuerySchema.extend({
  language: z.enum(['en', 'de', 'es']).default('en'),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

const rankedAlarmSchema = z
  .object({
    botId: z.string(),
    asset: z.string(),
    code: z.string().nullable(),
    title: z.string().nullable(),
    alarmCount: z.number(),
    quickReturnCount: z.number().describe('How often it returned within 5 minutes of being resolved'),
  })
  .meta({ id: 'RankedAlarm' });
export type RankedAlarm = z.output<typeof rankedAlarmSchema>;

export const alarmReportSchema = z
  .object({
    alarmCount: z.number(),
    criticalCount: z.number(),
    clearedUnacknowledgedCount: z.number(),
    medianSecondsToAcknowledge: z.number().nullable(),
    medianSecondsToResolve: z.number().nullable(),
    days: z.array(z.object({ date: z.iso.date(), alarmCount: z.number(), criticalCount: z.number() })),
    mostFrequent: z.array(rankedAlarmSchema),
    chattering: z.array(rankedAlarmSchema),
  })
  .meta({ id: 'AlarmReport' });
export type AlarmReport = z.output<typeof alarmReportSchema>;
