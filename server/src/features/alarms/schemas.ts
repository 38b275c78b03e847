import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { severitySchema } from './severity.js';

export const resolutionSchema = z
  .enum(['bot', 'run', 'closed'])
  .describe('The fault cleared, a workflow run was completed, or a supervisor closed the alarm');

export const alarmSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    botId: z.string(),
    botName: z.string(),
    conversationId: z.string().describe("The bot's own chat"),
    asset: z.string(),
    code: z.string().nullable(),
    title: z.string().nullable(),
    severity: severitySchema,
    peakSeverity: severitySchema,
    value: z.number().nullable(),
    threshold: z.number().nullable(),
    peakValue: z.number().nullable().describe('The value farthest past the threshold at `peakSeverity`'),
    peakThreshold: z.number().nullable().describe('The threshold that applied to `peakValue`'),
    unit: z.string().nullable(),
    state: z.enum(['active', 'acknowledged', 'escalated', 'resolved']),
    occurrenceCount: z.number().describe('1, plus the number of repeats'),
    cardId: z.string().nullable(),
    fieldKey: z.string().nullable(),
    workflowTemplateId: z.string().nullable(),
    runId: z.string().nullable().describe('The workflow run started from the alarm, unless it was cancelled'),
    isRecurrence: z.boolean().describe('Raised within an hour after a run resolved the same fault'),
    raisedAt: timestampSchema,
    lastSeenAt: timestampSchema,
    remindedAt: timestampSchema.nullable().describe('The last reminder to acknowledge the alarm'),
    acknowledgedBy: z.string().nullable(),
    acknowledgedByName: z.string().nullable(),
    acknowledgedAt: timestampSchema.nullable(),
    firstAcknowledgedAt: timestampSchema.nullable(),
    shelvedUntil: timestampSchema.nullable(),
    shelveReason: z.string().nullable(),
    resolution: resolutionSchema.nullable(),
    resolvedBy: z.string().nullable(),
    resolvedByName: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
    revision: z.number(),
  })
  .meta({ id: 'Alarm' });
export type Alarm = z.output<typeof alarmSchema>;

export const notificationReasonSchema = z.enum(['severity_increased', 'reminder', 'escalated']);
export type NotificationReason = z.output<typeof notificationReasonSchema>;

export const alarmUpdateSchema = alarmSchema
  .extend({
    notificationReason: notificationReasonSchema.optional().describe('Set if this change notifies people'),
  })
  .meta({ id: 'AlarmUpdate' });

export const alarmPageSchema = z
  .object({ items: z.array(alarmSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AlarmPage' });
export type AlarmPage = z.output<typeof alarmPageSchema>;

const runReferenceSchema = z.object({ id: z.string(), name: z.string() }).nullable();

export const timelineEntrySchema = z
  .object({
    id: z.number(),
    kind: z.enum([
      'raised',
      'severity_increased',
      'acknowledged',
      'escalated',
      'shelved',
      'unshelved',
      'commented',
      'run_started',
      'run_cancelled',
      'run_completed',
      'resolved',
      'closed',
    ]),
    userId: z.string().nullable().describe('Null if the bot or a timer caused the entry'),
    userName: z.string().nullable(),
    comment: z.string().nullable(),
    run: runReferenceSchema,
    severity: severitySchema,
    value: z.number().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AlarmTimelineEntry' });
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const previousOccurrenceSchema = z
  .object({
    alarmId: z.string(),
    raisedAt: timestampSchema,
    resolvedAt: timestampSchema,
    durationSeconds: z.number(),
    resolution: resolutionSchema,
    handledByName: z.string().nullable(),
    comment: z.string().nullable().describe('The last comment on that alarm'),
    commentAuthorName: z.string().nullable(),
    run: runReferenceSchema,
  })
  .meta({ id: 'PreviousOccurrence' });
