import { useState } from 'react';

import { EMPTY_ANSWER, type StepAnswer, type StepAnswers } from '../../utils/workflows/answers';
import type { StepEditor } from './stepEditor';

/** Holds the answers of a template preview in memory. */
export function usePreviewEditor(onFinish: () => void): StepEditor {
  const [answers, setAnswers] = useState<StepAnswers>({});
  const [stepIndex, setStepIndex] = useState(0);

  function updateAnswer(stepId: string, getChanges: (answer: StepAnswer) => Partial<StepAnswer>) {
    setAnswers((current) => {
      const answer = current[stepId] ?? EMPTY_ANSWER;
      return { ...current, [stepId]: { ...answer, ...getChanges(answer) } };
    });
  }

  return {
    answers,
    stepIndex,
    showStep: setStepIndex,
    changeAnswer: (stepId, changes) => updateAnswer(stepId, () => changes),
    async addPhotos(stepId, pickPhotos) {
      const newPhotos = (await pickPhotos()).map((media) => ({ media, mediaId: null, isRefused: false }));
      updateAnswer(stepId, ({ photos }) => ({ photos: [...photos, ...newPhotos] }));
    },
    removePhoto: (stepId, photo) =>
      updateAnswer(stepId, ({ photos }) => ({ photos: photos.filter((other) => other !== photo) })),
    finish: onFinish,
  };
}
