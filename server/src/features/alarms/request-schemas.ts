import { z } from 'zod';
import { acceptAnyCase, acceptNumericString } from '../../http/lenient-schemas.js';
import { clientIdSchema, createTextSchema, idSchema, pageSizeSchema } from '../../http/schemas.js';
import { isReservedCode } from './alarm-key.js';
import { severitySchema } from './severity.js';

const MAX_COMMENT_LENGTH = 1000;
const MAX_SHELVE_MINUTES = 8 * 60;

/** Devices fill every field of a fixed template, so null and blank text count as absent. */
function acceptBlank<Schema extends z.ZodType>(schema: Schema) {
  const isBlank = (input: unknown) => input === null || (typeof input === 'string' && input.trim() === '');
  return z.preprocess((input) => (isBlank(input) ? undefined : input), schema.optional()).optional();
}

/** Fault codes and machine names are often integers. */
function acceptInteger<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess((input) => (Number.isSafeInteger(input) ? String(input) : input), schema);
}

const codeSchema = createTextSchema(1, 100).refine(
  (code) => !isReservedCode(code),
  '"heartbeat_timeout" and codes that start with "rule:" are reserved for the server',
);

export const botAlarmRequestSchema = z
  .object({
    state: acceptBlank(acceptAnyCase(z.enum(['active', 'resolved']))),
    severity: acceptBlank(acceptAnyCase(severitySchema)).describe('Required unless state is "resolved"'),
    asset: acceptBlank(acceptInteger(createTextSchema(1, 100))).describe("Default: the bot's name"),
    code: acceptBlank(acceptInteger(codeSchema)),
    title: acceptBlank(createTextSchema(1, 200)),
    value: acceptBlank(acceptNumericString()),
    threshold: acceptBlank(acceptNumericString()),
    unit: acceptBlank(createTextSchema(1, 20)),
    cardKey: acceptBlank(createTextSchema(1, 200)),
    fieldKey: acceptBlank(createTextSchema(1, 200)),
    workflowTemplateId: acceptBlank(idSchema),
    clientId: acceptBlank(acceptInteger(clientIdSchema)),
  })
  .transform(({ state, severity, ...request }, validation) => {
    if (state === 'resolved') return { ...request, state };
    if (severity) return { ...request, severity, state: 'active' as const };
    validation.addIssue({
      code: 'custom',
      path: ['severity'],
      message: 'expected "info", "warning" or "critical", unless state is "resolved"',
    });
    return z.NEVER;
  });
export type BotAlarmRequest = z.output<typeof botAlarmRequestSchema>;

export const listAlarmsQuerySchema = z.object({
  stateFilter: z.enum(['open', 'shelved', 'history']).default('open'),
  severity: severitySchema.optional().describe('History only: the highest severity that the alarm reached'),
  asset: createTextSchema(1, 100).optional().describe('History only; ignores case'),
  cursor: idSchema.optional().describe('History only: `nextCursor` of the previous page'),
  limit: pageSizeSchema.describe('History only'),
});
export type ListAlarmsQuery = z.output<typeof listAlarmsQuerySchema>;

const commentSchema = createTextSchema(1, MAX_COMMENT_LENGTH);

export const optionalCommentRequestSchema = z.object({ comment: acceptBlank(commentSchema) });
export const commentRequestSchema = z.object({ comment: commentSchema });
export const closeAlarmRequestSchema = z.object({ reason: commentSchema });

export const shelveAlarmRequestSchema = z.object({
  durationMinutes: z.number().int().min(1).max(MAX_SHELVE_MINUTES),
  reason: commentSchema,
});
export type ShelveAlarmRequest = z.output<typeof shelveAlarmRequestSchema>;
