import { useEffect } from 'react';

import type { Run } from '../../api/runs';
import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { reportError } from '../../services/reportError';
import {
  addPhotos,
  editAnswer,
  editDraft,
  finishDraft,
  openDraft,
  removePhoto,
} from '../../sync/workflows/draftEdits';
import type { PickedMedia } from '../../utils/localMedia';
import type { StepAnswer, StepAnswers, StepPhoto } from '../../utils/workflows/answers';
import { useRunProgress } from './useRun';

/** The state and the actions behind the steps of a run or of a preview. */
export interface StepEditor {
  answers: StepAnswers;
  /** The step count stands for the review. */
  stepIndex: number;
  showStep: (stepIndex: number) => void;
  changeAnswer: (stepId: string, changes: Partial<StepAnswer>) => void;
  addPhotos: (stepId: string, pickPhotos: () => Promise<PickedMedia[]>) => Promise<void>;
  removePhoto: (stepId: string, photo: StepPhoto) => void;
  finish: () => void;
}

export function showSaveFailure(error: unknown): void {
  reportError(error, 'Storing the draft of a run');
  showToast(i18n.t('workflows:run.saveFailed'), { tone: 'critical' });
}

function reportSaveFailure(save: Promise<void>): void {
  save.catch(showSaveFailure);
}

async function pickAndAddPhotos(run: Run, stepId: string, pickPhotos: () => Promise<PickedMedia[]>) {
  try {
    await editDraft(run, { pickerStepId: stepId });
    await addPhotos(run, stepId, await pickPhotos());
  } finally {
    await editDraft(run, { pickerStepId: null });
  }
}

/** Opening the editor starts the run. Every change is stored on the phone before it is sent. */
export function useRunEditor(run: Run): StepEditor {
  const { draft, answers, validStepCount } = useRunProgress(run);
  // A step can turn invalid behind the user, as when the server refuses a photo.
  const stepIndex = Math.min(draft?.stepIndex ?? run.currentStep, validStepCount);
  const storedStepIndex = draft?.stepIndex;

  useEffect(() => {
    if (storedStepIndex === undefined) reportSaveFailure(openDraft(run));
    else if (storedStepIndex !== stepIndex) reportSaveFailure(editDraft(run, { stepIndex }));
  }, [run, storedStepIndex, stepIndex]);

  return {
    answers,
    stepIndex,
    showStep: (index) => reportSaveFailure(editDraft(run, { stepIndex: index })),
    changeAnswer: (stepId, changes) => reportSaveFailure(editAnswer(run, stepId, changes)),
    addPhotos: (stepId, pickPhotos) => pickAndAddPhotos(run, stepId, pickPhotos).catch(showSaveFailure),
    removePhoto: (stepId, photo) => reportSaveFailure(removePhoto(run, stepId, photo)),
    finish: () => reportSaveFailure(finishDraft(run)),
  };
}
