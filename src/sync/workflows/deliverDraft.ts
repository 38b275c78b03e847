import { hasErrorCode, isRefusal } from '../../api/apiError';
import { uploadMedia } from '../../api/media';
import { completeRun, fetchRun, saveAnswers, startRun, type Run } from '../../api/runs';
import { updateRunDraft, type RunDraft } from '../../stores/runDraftStore';
import type { LocalMedia } from '../../utils/localMedia';
import {
  getLocalMedia,
  needsUpload,
  toAnswerInput,
  type LocalAnswer,
  type StepPhoto,
} from '../../utils/workflows/answers';
import { cacheRun } from './runCache';

/** With these codes the run's state has changed on the server, and replaces the local state. */
const SUPERSEDED_CODES = ['run_cancelled', 'run_completed', 'run_not_assignee', 'run_incomplete'];
const REFUSED_FILE_CODES = ['file_missing', 'media_too_large', 'media_unsupported'];

function updateAnswers(runId: string, update: (answer: LocalAnswer) => LocalAnswer) {
  return updateRunDraft(runId, ({ answers }) => ({
    answers: Object.fromEntries(Object.entries(answers).map(([stepId, answer]) => [stepId, update(answer)])),
  }));
}

function updatePhoto(runId: string, { fileName }: LocalMedia, changes: Partial<StepPhoto>) {
  return updateAnswers(runId, (answer) => ({
    ...answer,
    photos: answer.photos.map((photo) =>
      getLocalMedia(photo)?.fileName === fileName ? { ...photo, ...changes } : photo,
    ),
  }));
}

async function uploadPhoto({ runId, ecosystemId }: RunDraft, media: LocalMedia): Promise<void> {
  try {
    const { id } = await uploadMedia(ecosystemId, media);
    await updatePhoto(runId, media, { mediaId: id });
  } catch (error) {
    // This wait can last for hours, so the run shows its reason.
    if (hasErrorCode(error, 'upload_limit_reached'))
      await updatePhoto(runId, media, { isOverUploadLimit: true });
    if (!isRefusal(error) || !REFUSED_FILE_CODES.includes(error.code)) throw error;
    // The run reopens at the photo's step, so that it is never completed with a photo missing.
    await updateRunDraft(runId, ({ answers, needsCompletion }) => ({
      needsCompletion: needsCompletion && !listPhotos(answers).some((photo) => photo.media === media),
    }));
    await updatePhoto(runId, media, { isRefused: true });
  }
}

function listPhotos(answers: RunDraft['answers']): StepPhoto[] {
  return Object.values(answers).flatMap(({ photos }) => photos);
}

/** The server deletes uploads that stay unattached, so the phone's copy is uploaded again. */
function clearUploadedMediaId(runId: string, mediaId: unknown) {
  return updateAnswers(runId, (answer) => ({
    ...answer,
    photos: answer.photos.map((photo) =>
      photo.mediaId === mediaId ? { ...photo, mediaId: null, isRefused: !getLocalMedia(photo) } : photo,
    ),
  }));
}

async function sendAnswers(runId: string, entries: [string, LocalAnswer][]): Promise<void> {
  const inputs = Object.fromEntries(entries.map(([stepId, answer]) => [stepId, toAnswerInput(answer)]));
  try {
    const run = await saveAnswers(runId, inputs);
    // An answer that was edited during the request is another object, and stays unsynced.
    await updateAnswers(runId, (answer) =>
      entries.some(([, sent]) => sent === answer) ? { ...answer, isSynced: true } : answer,
    );
    cacheRun(run);
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) throw error;
    await clearUploadedMediaId(runId, error.details.mediaId);
  }
}

async function sendStateChange(runId: string, request: Promise<Run>, changes: Partial<RunDraft>) {
  const run = await request.catch((error: unknown) => {
    if (isRefusal(error) && SUPERSEDED_CODES.includes(error.code)) return fetchRun(runId);
    throw error;
  });
  // Both change before the next render, which would otherwise show a completed run as open again.
  const update = updateRunDraft(runId, () => changes);
  cacheRun(run);
  await update;
}

/** Sends the next part of a draft. Completion comes last, after every photo and answer. */
export function deliverNextPart(draft: RunDraft): Promise<void> {
  const { runId, answers } = draft;
  if (draft.needsStart) return sendStateChange(runId, startRun(runId), { needsStart: false });

  const readyEntries = Object.entries(answers).filter(
    ([, { isSynced, photos }]) => !isSynced && !photos.some(needsUpload),
  );
  if (readyEntries.length > 0) return sendAnswers(runId, readyEntries);

  const [media] = listPhotos(answers)
    .filter(needsUpload)
    .flatMap((photo) => getLocalMedia(photo) ?? []);
  if (media) return uploadPhoto(draft, media);

  return sendStateChange(runId, completeRun(runId), { needsCompletion: false });
}
