import { z } from 'zod';
import {
  clientIdSchema,
  createOptionalTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userIdSchema } from '../accounts/schemas.js';
import { mediaSchema } from '../media/schemas.js';
import { MAX_ENTRY_COUNT, stepSchema } from './template-schemas.js';

const answerValueSchema = z
  .union([z.boolean(), z.number(), z.string(), z.array(z.string()).max(MAX_ENTRY_COUNT), z.null()])
  .describe(
    'instruction: true; checklist: the ticked items; numeric: a number; photo: media IDs; choice: an option',
  )
  .meta({ id: 'WorkflowAnswerValue' });
export type AnswerValue = z.output<typeof answerValueSchema>;

const answerSchema = z
  .object({
    stepId: z.string(),
    value: answerValueSchema,
    comment: z.string().nullable(),
    photos: z.array(mediaSchema),
    answeredBy: z.string(),
    answeredByName: z.string(),
    answeredAt: timestampSchema,
  })
  .meta({ id: 'WorkflowAnswer' });
export type Answer = z.output<typeof answerSchema>;

export const runSchema = z
  .object({
    id: z.string(),
    ecosystemId: z.string(),
    templateId: z.string(),
    templateVersion: z.number(),
    name: z.string(),
    isQuickTask: z.boolean(),
    steps: z.array(stepSchema),
    asset: z.string().nullable(),
    note: z.string().nullable(),
    assigneeId: z.string().nullable().describe('Null while the run waits for reassignment'),
    assigneeName: z.string().nullable(),
    conversationId: z.string().nullable(),
    alarmId: z.string().nullable(),
    alarmTitle: z.string().nullable(),
    sourceMessage: z.object({ id: z.string(), senderName: z.string(), body: z.string() }).nullable(),
    state: z.enum(['assigned', 'in_progress', 'completed', 'cancelled']),
    currentStep: z.number().describe('The index of the first step without a valid answer, or the step count'),
    answers: z.record(z.string(), answerSchema).describe('By step ID'),
    lateAnswers: z
      .array(answerSchema)
      .describe('Arrived after a reassignment, the end of the run or a newer answer'),
    createdBy: z.string(),
    createdByName: z.string(),
    createdAt: timestampSchema,
    startedAt: timestampSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    cancelledAt: timestampSchema.nullable(),
    cancelledByName: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'WorkflowRun' });
export type Run = z.output<typeof runSchema>;

export const runPageSchema = z
  .object({ items: z.array(runSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'WorkflowRunPage' });

export const runListQuerySchema = z.object({
  stateFilter: z.enum(['open', 'finished']).default('open'),
  cursor: idSchema.optional().describe('The nextCursor of the previous page of finished runs'),
});
export type RunListQuery = z.output<typeof runListQuerySchema>;

export const createRunRequestSchema = z.object({
  templateId: idSchema,
  asset: createOptionalTextSchema(120).describe("Default: the alarm's asset"),
  note: createOptionalTextSchema(1000),
  assigneeId: userIdSchema.nullish().describe('Default: the caller. Another member needs a supervisor.'),
  alarmId: idSchema.nullish(),
  conversationId: idSchema.nullish().describe("Receives the summary. With alarmId, it is the bot's chat."),
  sourceMessageId: idSchema.nullish().describe('Needs a supervisor'),
  clientId: clientIdSchema.optional().describe('A repeated request returns the run that the first created'),
});
export type CreateRunRequest = z.output<typeof createRunRequestSchema>;

const answerInputSchema = z
  .object({
    value: answerValueSchema,
    comment: createOptionalTextSchema(1000),
    answeredAt: timestampInputSchema.optional().describe('For an answer given offline. Default: now'),
  })
  .meta({ id: 'WorkflowAnswerInput' });
export type AnswerInput = z.output<typeof answerInputSchema>;

export const saveAnswersRequestSchema = z.object({ answers: z.record(z.string(), answerInputSchema) });

export const reassignRunRequestSchema = z.object({ assigneeId: userIdSchema });
