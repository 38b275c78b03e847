import { queryClient } from '../../api/queryClient';
import { getRunQuery, type Run } from '../../api/runs';
import { getServerNow } from '../../api/serverClock';
import { workflowLimits } from '../../api/workflowTemplates';
import { ensureRunDraft, findRunDraft, updateRunDraft, type RunDraft } from '../../stores/runDraftStore';
import { deleteLocalMedia, storeMedia, type PickedMedia } from '../../utils/localMedia';
import { consumeInterruptedPick } from '../../utils/mediaPicker';
import {
  EMPTY_ANSWER,
  getLocalMedia,
  mergeAnswers,
  type StepAnswer,
  type StepPhoto,
} from '../../utils/workflows/answers';
import { scheduleDelivery } from './draftWorker';

/** Typing is stored on the phone at every key press, and sent after a pause. */
const DELIVERY_DEBOUNCE_MS = 600;

export async function openDraft(run: Run): Promise<void> {
  await ensureRunDraft(run);
  scheduleDelivery(run.id);
}

export async function editDraft(run: Run, changes: Partial<RunDraft>): Promise<void> {
  await Promise.all([ensureRunDraft(run), updateRunDraft(run.id, () => changes)]);
}

function getCurrentAnswer(run: Run, stepId: string): StepAnswer {
  return mergeAnswers(run, findRunDraft(run.id)?.answers)[stepId] ?? EMPTY_ANSWER;
}

/**
 * The server keeps the newer of two answers, so an edit must postdate what it replaces even if the clock is
 * slow.
 */
function getAnswerTime(run: Run, stepId: string): string {
  const replacedAnswers = [run.answers[stepId], findRunDraft(run.id)?.answers[stepId]];
  const minimumTimesMs = replacedAnswers.flatMap((answer) =>
    answer ? Date.parse(answer.answeredAt) + 1 : [],
  );
  return new Date(Math.max(getServerNow(), ...minimumTimesMs)).toISOString();
}

/** An edit withdraws a completion that the server has refused, so that the review precedes the next one. */
export async function editAnswer(run: Run, stepId: string, changes: Partial<StepAnswer>): Promise<void> {
  const answeredAt = getAnswerTime(run, stepId);
  const answer = { ...getCurrentAnswer(run, stepId), ...changes, answeredAt, isSynced: false };
  const answers = { ...findRunDraft(run.id)?.answers, [stepId]: answer };
  await editDraft(run, { answers, needsCompletion: false, error: null }).finally(() =>
    scheduleDelivery(run.id, DELIVERY_DEBOUNCE_MS),
  );
}

/** Copies each file first, because the system may delete what the picker returned. */
export async function addPhotos(run: Run, stepId: string, pickedMedia: PickedMedia[]): Promise<void> {
  for (const picked of pickedMedia) {
    const photo = { media: await storeMedia(picked), mediaId: null, isRefused: false };
    await editAnswer(run, stepId, { value: null, photos: [...getCurrentAnswer(run, stepId).photos, photo] });
  }
}

/** Adds what the camera took while the app was being killed. */
export async function recoverInterruptedPick({ runId, pickerStepId }: RunDraft): Promise<void> {
  if (pickerStepId === null) return;
  await updateRunDraft(runId, () => ({ pickerStepId: null }));
  const run = await queryClient.ensureQueryData(getRunQuery(runId));
  const maxCount = workflowLimits.photoCount - getCurrentAnswer(run, pickerStepId).photos.length;
  await addPhotos(run, pickerStepId, await consumeInterruptedPick(maxCount));
}

export async function removePhoto(run: Run, stepId: string, photo: StepPhoto): Promise<void> {
  const photos = getCurrentAnswer(run, stepId).photos.filter(({ media }) => media !== photo.media);
  await editAnswer(run, stepId, { value: null, photos });
  const localMedia = getLocalMedia(photo);
  if (localMedia) await deleteLocalMedia(localMedia);
}

export async function finishDraft(run: Run): Promise<void> {
  await editDraft(run, { needsCompletion: true, error: null }).finally(() => scheduleDelivery(run.id));
}
