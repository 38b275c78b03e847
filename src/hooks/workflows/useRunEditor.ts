import { useEffect } from 'react';

import type { Run } from '../../api/runs';
import {
  addPhotos,
  editAnswer,
  editDraft,
  finishDraft,
  openDraft,
  removePhoto,
} from '../../sync/workflows/draftEdits';
import type { PickedMedia } from '../../utils/localMedia';
import { showSaveFailure } from './showSaveFailure';
import type { StepEditor } from './stepEditor';
import { useRunProgress } from './useRunProgress';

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
  // An earlier step can become invalid, as when the server refuses a photo.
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
