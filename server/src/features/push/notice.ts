import { z } from 'zod';

const alarmNoticeSchema = z.object({
  kind: z.literal('alarm'),
  ecosystemId: z.string(),
  alarmId: z.string(),
  reason: z.enum(['raised', 'severity_increased', 'reminder', 'escalated']),
  severity: z.enum(['warning', 'critical']),
  asset: z.string(),
  title: z.string().nullable(),
  code: z.string().nullable(),
  value: z.number().nullable(),
  threshold: z.number().nullable(),
  unit: z.string().nullable(),
});
export type AlarmNotice = z.output<typeof alarmNoticeSchema>;

/** The content of a push. It is rendered as text only when it is sent, in each recipient's language. */
export const noticeSchema = z.discriminatedUnion('kind', [
  alarmNoticeSchema,
  z.object({
    kind: z.literal('alarm_summary'),
    ecosystemId: z.string(),
    ecosystemName: z.string(),
    warningCount: z.number(),
  }),
  z.object({
    kind: z.literal('message'),
    ecosystemId: z.string(),
    conversationId: z.string(),
    conversationKind: z.enum(['chat', 'topic']),
    messageId: z.string(),
    senderName: z.string(),
    excerpt: z.string(),
  }),
  z.object({
    kind: z.literal('run'),
    ecosystemId: z.string(),
    runId: z.string(),
    name: z.string(),
    asset: z.string().nullable(),
  }),
  z.object({ kind: z.literal('test') }),
]);
export type Notice = z.output<typeof noticeSchema>;
