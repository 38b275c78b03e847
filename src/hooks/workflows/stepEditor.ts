import type { PickedMedia } from '../../utils/localMedia';
import type { StepAnswer, StepAnswers, StepPhoto } from '../../utils/workflows/answers';

/** The state and the actions behind the steps of a run or of a preview. */
export interface StepEditor {
  answers: StepAnswers;
  /** An index equal to the step count selects the review. */
  stepIndex: number;
  showStep: (stepIndex: number) => void;
  changeAnswer: (stepId: string, changes: Partial<StepAnswer>) => void;
  addPhotos: (stepId: string, pickPhotos: () => Promise<PickedMedia[]>) => Promise<void>;
  removePhoto: (stepId: string, photo: StepPhoto) => void;
  finish: () => void;
}
