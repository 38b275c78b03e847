import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { idSchema } from '../../http/schemas.js';
import { createInputError } from '../../http/validation.js';
import type { MemberCaller } from '../ecosystems/access.js';
import { attachMedia } from '../media/attachment.js';
import type { Media } from '../media/schemas.js';
import { assertIsAssignee, isRunOpen } from './run-access.js';
import { saveRun } from './run-changes.js';
import { lockRun, type RunRecord } from './run-queries.js';
import type { Answer, AnswerInput, Run } from './run-schemas.js';
import { findFirstInvalidStepIndex, findValueMismatch } from './step-rules.js';

const mediaIdsSchema = z.array(idSchema).nullable();

/** Photos that the step already holds may be a former assignee's; the others must be the caller's uploads. */
async function attachPhotos(
  transaction: Transaction,
  caller: MemberCaller,
  run: Run,
  stepId: string,
  value: unknown,
): Promise<Media[]> {
  const parameterName = `answers.${stepId}.value`;
  const result = mediaIdsSchema.safeParse(value);
  if (!result.success) throw createInputError(parameterName, 'expected a list of media IDs');
  const mediaIds = [...new Set(result.data)];

  const storedPhotos = run.answers[stepId]?.photos ?? [];
  const newIds = mediaIds.filter((mediaId) => !storedPhotos.some(({ id }) => id === mediaId));
  const uploader = { ecosystemId: caller.ecosystemId, type: 'user', id: caller.userId } as const;
  const newPhotos = await attachMedia(transaction, uploader, newIds, { type: 'run', id: run.id });
  const video = newPhotos.find(({ mime }) => !mime.startsWith('image/'));
  if (video) throw createInputError(parameterName, `expected images, received ${video.mime}`);

  const photos = [...storedPhotos, ...newPhotos];
  return mediaIds.flatMap((mediaId) => photos.filter(({ id }) => id === mediaId));
}

/** Limits the time that the phone states to the lifetime of the run. */
function getAnswerTime(run: Run, { answeredAt = new Date() }: AnswerInput): string {
  const timeMs = Math.min(Math.max(answeredAt.getTime(), Date.parse(run.createdAt)), Date.now());
  return new Date(timeMs).toISOString();
}

async function buildAnswer(
  transaction: Transaction,
  caller: MemberCaller,
  run: Run,
  [stepId, input]: [string, AnswerInput],
): Promise<Answer> {
  const { value, comment } = input;
  const step = run.steps.find(({ id }) => id === stepId);
  if (!step) throw createInputError('answers', `the run has no step ${JSON.stringify(stepId)}`);
  const expected = findValueMismatch(step, value);
  if (expected) {
    throw createInputError(
      `answers.${stepId}.value`,
      `expected ${expected}, received ${JSON.stringify(value)}`,
    );
  }

  return {
    stepId,
    value,
    comment,
    photos: step.type === 'photo' ? await attachPhotos(transaction, caller, run, stepId, value) : [],
    answeredBy: caller.userId,
    answeredByName: caller.displayName,
    answeredAt: getAnswerTime(run, input),
  };
}

function repeatsStoredAnswer(run: Run, { stepId, value, comment }: Answer): boolean {
  const stored = run.answers[stepId];
  return stored?.comment === comment && isDeepStrictEqual(stored.value, value);
}

function predatesStoredAnswer(run: Run, { stepId, answeredAt }: Answer): boolean {
  const stored = run.answers[stepId];
  return stored !== undefined && answeredAt < stored.answeredAt;
}

function mergeAnswers(run: RunRecord, newAnswers: Answer[]): Partial<RunRecord> {
  if (newAnswers.length === 0) return {};
  const answers = {
    ...run.answers,
    ...Object.fromEntries(newAnswers.map((answer) => [answer.stepId, answer])),
  };
  // A run that was opened offline starts on the server only after its first answers were given.
  const [startedAt] = [...newAnswers.map(({ answeredAt }) => answeredAt), run.startedAt ?? []].flat().sort();
  return {
    state: 'in_progress',
    startedAt,
    answers,
    currentStep: findFirstInvalidStepIndex(run.steps, answers),
  };
}

/** Keeps one late answer per step and person. */
function mergeLateAnswers(run: RunRecord, newAnswers: Answer[]): Partial<RunRecord> {
  const retainedAnswers = run.lateAnswers.filter(
    (late) =>
      !newAnswers.some(({ stepId, answeredBy }) => stepId === late.stepId && answeredBy === late.answeredBy),
  );
  return { lateAnswers: [...retainedAnswers, ...newAnswers] };
}

/** An answer that arrives after a reassignment, the run's end or a newer answer is kept as a late answer. */
export function saveAnswers(
  context: ServerContext,
  caller: MemberCaller,
  runId: string,
  inputs: Record<string, AnswerInput>,
): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const run = await lockRun(transaction, runId);
    if (!run.formerAssigneeIds.includes(caller.userId)) assertIsAssignee(run, caller);

    const newAnswers: Answer[] = [];
    for (const entry of Object.entries(inputs)) {
      const answer = await buildAnswer(transaction, caller, run, entry);
      if (!repeatsStoredAnswer(run, answer)) newAnswers.push(answer);
    }
    if (newAnswers.length === 0) return run;

    const canAnswer = isRunOpen(run) && run.assigneeId === caller.userId;
    const lateAnswers = newAnswers.filter((answer) => !canAnswer || predatesStoredAnswer(run, answer));
    const currentAnswers = newAnswers.filter((answer) => !lateAnswers.includes(answer));
    return saveRun(transaction, run, {
      ...mergeAnswers(run, currentAnswers),
      ...mergeLateAnswers(run, lateAnswers),
    });
  });
}
