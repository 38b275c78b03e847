import type { Media } from '../../api/media';
import type { Answer, AnswerInput, Run } from '../../api/runs';
import type { Step } from '../../api/workflowTemplates';
import type { LocalMedia, PickedMedia } from '../localMedia';

export interface StepPhoto {
  /** What the screen shows: the phone's own copy if there is one. */
  media: Media | LocalMedia | PickedMedia;
  mediaId: string | null;
  /** True if the server refused the file, or the phone's copy is gone. */
  isRefused: boolean;
  /** True once the daily upload limit has delayed this photo's upload. */
  isOverUploadLimit?: boolean;
}

/** The content of a step's inputs. */
export interface StepAnswer {
  /** Null for a photo step, and while a reading's text is not a number. */
  value: Answer['value'];
  /** A reading as it was typed on this phone. */
  text?: string;
  comment: string;
  photos: StepPhoto[];
}

export interface LocalAnswer extends StepAnswer {
  answeredAt: string;
  isSynced: boolean;
}

export type StepAnswers = Record<string, StepAnswer>;

export type AnswerError =
  'unconfirmed' | 'unticked' | 'noReading' | 'noComment' | 'noPhoto' | 'refusedPhoto' | 'noChoice';

export const EMPTY_ANSWER: StepAnswer = { value: null, comment: '', photos: [] };

export function toStepAnswer({ value, comment, photos }: Answer): StepAnswer {
  return {
    value,
    comment: comment ?? '',
    photos: photos.map((media) => ({ media, mediaId: media.id, isRefused: false })),
  };
}

/** The local answer takes precedence, unless it was delivered and the server has a later one. */
export function mergeAnswers(run: Run, localAnswers: Record<string, LocalAnswer> = {}): StepAnswers {
  const answers: StepAnswers = { ...localAnswers };
  for (const stored of Object.values(run.answers)) {
    const local = localAnswers[stored.stepId];
    if (!local || (local.isSynced && stored.answeredAt > local.answeredAt)) {
      answers[stored.stepId] = toStepAnswer(stored);
    }
  }
  return answers;
}

export function toAnswerInput({ value, comment, photos, answeredAt }: LocalAnswer): AnswerInput {
  const mediaIds = photos.flatMap(({ mediaId }) => mediaId ?? []);
  return { value: mediaIds.length > 0 ? mediaIds : value, comment, answeredAt };
}

export function getLocalMedia({ media }: StepPhoto): LocalMedia | null {
  return 'fileName' in media ? media : null;
}

export function needsUpload({ mediaId, isRefused }: StepPhoto): boolean {
  return mediaId === null && !isRefused;
}

export function getCheckedItems({ value }: StepAnswer): string[] {
  return Array.isArray(value) ? value : [];
}

export function isOutOfRange({ min, max }: Step, { value }: Pick<StepAnswer, 'value'>): boolean {
  return typeof value === 'number' && (value < (min ?? -Infinity) || value > (max ?? Infinity));
}

/** Returns null if `answer` is valid for `step`. */
export function findAnswerError(step: Step, answer = EMPTY_ANSWER): AnswerError | null {
  switch (step.type) {
    case 'instruction':
      return answer.value === true ? null : 'unconfirmed';
    case 'checklist':
      return step.items.every((item) => getCheckedItems(answer).includes(item)) ? null : 'unticked';
    case 'numeric':
      if (answer.value === null) return 'noReading';
      return isOutOfRange(step, answer) && answer.comment.trim() === '' ? 'noComment' : null;
    case 'photo':
      if (answer.photos.some(({ isRefused }) => isRefused)) return 'refusedPhoto';
      return answer.photos.length > 0 ? null : 'noPhoto';
    case 'choice':
      return answer.value === null ? 'noChoice' : null;
  }
}

/** Returns the step count if every step has a valid answer. */
export function findFirstInvalidStepIndex(steps: Step[], answers: StepAnswers): number {
  const index = steps.findIndex((step) => findAnswerError(step, answers[step.id]) !== null);
  return index < 0 ? steps.length : index;
}
