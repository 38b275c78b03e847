import type { Answer, AnswerValue, Run } from './run-schemas.js';
import type { Step } from './template-schemas.js';

const MIN_OPTION_COUNT = 2;
const MAX_PHOTO_COUNT = 10;

/** Names the property that keeps the step from being published, if any. */
export function findMissingProperty(step: Step): 'label' | 'items' | 'options' | null {
  if (step.label === '') return 'label';
  if (step.type === 'checklist' && step.items.length === 0) return 'items';
  if (step.type === 'choice' && step.options.length < MIN_OPTION_COUNT) return 'options';
  return null;
}

/** Describes the expected value if `value` cannot answer the step. A partial answer and null can be stored. */
export function findValueMismatch(step: Step, value: AnswerValue): string | null {
  if (value === null) return null;
  switch (step.type) {
    case 'instruction':
      return typeof value === 'boolean' ? null : 'a boolean';
    case 'checklist':
      return Array.isArray(value) && value.every((item) => step.items.includes(item))
        ? null
        : "a list of the step's items";
    case 'numeric':
      return typeof value === 'number' ? null : 'a number';
    case 'photo':
      return Array.isArray(value) && value.length <= MAX_PHOTO_COUNT
        ? null
        : `a list of at most ${MAX_PHOTO_COUNT} media IDs`;
    case 'choice':
      return typeof value === 'string' && step.options.includes(value) ? null : "one of the step's options";
  }
}

export function isOutOfRange({ min, max }: Step, value: AnswerValue): boolean {
  return typeof value === 'number' && (value < (min ?? -Infinity) || value > (max ?? Infinity));
}

function isValidAnswer(step: Step, { value, comment, photos }: Answer): boolean {
  switch (step.type) {
    case 'instruction':
      return value === true;
    case 'checklist':
      return Array.isArray(value) && step.items.every((item) => value.includes(item));
    case 'numeric':
      return value !== null && (comment !== null || !isOutOfRange(step, value));
    case 'photo':
      return photos.length > 0;
    case 'choice':
      return value !== null;
  }
}

/** Returns the step count if every step has a valid answer. */
export function findFirstInvalidStepIndex(steps: Step[], answers: Run['answers']): number {
  const index = steps.findIndex((step) => {
    const answer = answers[step.id];
    return !answer || !isValidAnswer(step, answer);
  });
  return index < 0 ? steps.length : index;
}
