import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Step } from '../../api/workflowTemplates';
import type { StepEditor } from '../../hooks/workflows/stepEditor';
import { spacing } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { findAnswerError } from '../../utils/workflows/answers';
import { BottomBar, Button, Text, useIosAnnouncement } from '../ui';
import { FinishButton } from './FinishButton';

interface StepNavigationBarProps {
  steps: Step[];
  editor: StepEditor;
  /** Makes the main button lead to the review instead of the next step. */
  returnsToReview: boolean;
  /** Makes the main button finish the run. */
  skipsReview: boolean;
  allowsSkipping: boolean;
}

export function StepNavigationBar({
  steps,
  editor,
  returnsToReview,
  skipsReview,
  allowsSkipping,
}: StepNavigationBarProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const { stepIndex } = editor;
  const step = steps[stepIndex];
  const answerError = step && findAnswerError(step, editor.answers[step.id]);
  const errorMessage = answerError ? t(`run.problems.${answerError}`) : undefined;
  useIosAnnouncement(errorMessage);

  function showStep(index: number) {
    Keyboard.dismiss();
    editor.showStep(index);
  }

  function goForward() {
    playHaptic('success');
    if (step && !skipsReview) showStep(returnsToReview ? steps.length : stepIndex + 1);
    else editor.finish();
  }

  function renderMainButton() {
    if (!step) return <FinishButton onPress={goForward} style={styles.mainButton} />;
    if (answerError && allowsSkipping) {
      return (
        <Button
          label={t('editor.skip')}
          variant="secondary"
          onPress={() => showStep(stepIndex + 1)}
          style={styles.mainButton}
        />
      );
    }
    return (
      <Button
        label={skipsReview ? t('run.finish') : t(returnsToReview ? 'run.backToReview' : 'run.next')}
        isDisabled={Boolean(answerError)}
        onPress={goForward}
        style={styles.mainButton}
      />
    );
  }

  return (
    <BottomBar>
      {errorMessage && (
        <Text variant="small" tone="secondary" align="center" aria-live="polite">
          {errorMessage}
        </Text>
      )}
      <View style={styles.buttons}>
        {stepIndex > 0 && (
          <Button
            label={t('common:actions.back')}
            icon="chevron-back"
            variant="secondary"
            onPress={() => showStep(stepIndex - 1)}
          />
        )}
        {renderMainButton()}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
});
