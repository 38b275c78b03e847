import { useState, type ReactNode } from 'react';

import type { Step } from '../../api/workflowTemplates';
import type { StepEditor } from '../../hooks/workflows/stepEditor';
import { AppScreen } from '../layout/AppScreen';
import { ScreenScrollView, type HeaderAction } from '../ui';
import { ReviewView } from './ReviewView';
import { StepNavigationBar } from './StepNavigationBar';
import { StepProgress } from './StepProgress';
import { StepView } from './StepView';

interface StepperScreenProps {
  title: string;
  subtitle?: string;
  actions?: HeaderAction[];
  steps: Step[];
  editor: StepEditor;
  resolvesAlarm?: boolean;
  /** For a preview, in which a step without a valid answer can be skipped. */
  allowsSkipping?: boolean;
  /** Shown above the first step. */
  introduction?: ReactNode;
  /** Shown under every step and on the review. */
  status: ReactNode;
}

const CURRENT_STEP_FRACTION = 0.5;
/** Space above the keyboard for the bar with its hint line, and for the focused field's error. */
const FOCUSED_FIELD_OFFSET = 160;

/** One step a screen, then the review. It serves both a run and a template's preview. */
export function StepperScreen({
  steps,
  editor,
  resolvesAlarm = false,
  allowsSkipping = false,
  introduction,
  status,
  ...headerProps
}: StepperScreenProps) {
  const { stepIndex } = editor;
  const step = steps[stepIndex];
  // A lone instruction, as in a quick task, has no answer to check. The review also warns of resolving an alarm.
  const skipsReview = steps.length === 1 && step?.type === 'instruction' && !resolvesAlarm;
  const [hasLeftReview, setHasLeftReview] = useState(false);

  function correctStep(index: number) {
    setHasLeftReview(true);
    editor.showStep(index);
  }

  return (
    <AppScreen
      {...headerProps}
      dismissIcon="close"
      footer={
        <StepNavigationBar
          steps={steps}
          editor={editor}
          returnsToReview={hasLeftReview}
          skipsReview={skipsReview}
          allowsSkipping={allowsSkipping}
        />
      }
    >
      {/* The key returns the scroll position to the top for each step. */}
      <ScreenScrollView key={stepIndex} bottomOffset={FOCUSED_FIELD_OFFSET}>
        {!skipsReview && (
          <StepProgress
            stepCount={steps.length}
            doneCount={step ? stepIndex + CURRENT_STEP_FRACTION : stepIndex}
          />
        )}
        {stepIndex === 0 && introduction}
        {step ? (
          <StepView step={step} stepCount={steps.length} editor={editor} />
        ) : (
          <ReviewView
            steps={steps}
            answers={editor.answers}
            resolvesAlarm={resolvesAlarm}
            status={status}
            onSelectStep={correctStep}
          />
        )}
        {step && status}
      </ScreenScrollView>
    </AppScreen>
  );
}
