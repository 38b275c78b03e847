import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { workflowLimits, type Step } from '../../api/workflowTemplates';
import type { StepEditor } from '../../hooks/workflows/stepEditor';
import { spacing } from '../../theme';
import { EMPTY_ANSWER, isOutOfRange } from '../../utils/workflows/answers';
import { Button, SectionLabel, Text, TextField } from '../ui';
import { StepInput } from './StepInput';

interface StepViewProps {
  step: Step;
  stepCount: number;
  editor: StepEditor;
}

export function StepView({ step, stepCount, editor }: StepViewProps) {
  const { t } = useTranslation('workflows');
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  const answer = editor.answers[step.id] ?? EMPTY_ANSWER;
  const needsComment = isOutOfRange(step, answer);
  const title = step.label || t('editor.untitled');

  // A screen reader's focus stays on the Next button when the step changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <View style={styles.group}>
        <SectionLabel>
          {t('run.stepLabel', {
            number: editor.stepIndex + 1,
            total: stepCount,
            type: t(`types.${step.type}`),
          })}
        </SectionLabel>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {step.description && <Text tone="secondary">{step.description}</Text>}
      </View>
      <View style={styles.group}>
        <StepInput step={step} answer={answer} editor={editor} />
      </View>
      {needsComment || isCommentOpen || answer.comment !== '' ? (
        <TextField
          label={t(needsComment ? 'run.commentRequired' : 'run.comment')}
          placeholder={t('run.commentPlaceholder')}
          multiline
          autoFocus={isCommentOpen}
          maxLength={workflowLimits.textLength}
          value={answer.comment}
          onFocus={() => setIsCommentOpen(true)}
          onChangeText={(comment) => editor.changeAnswer(step.id, { comment })}
        />
      ) : (
        <Button
          label={t('run.addComment')}
          icon="chatbox-outline"
          variant="link"
          size="regular"
          onPress={() => setIsCommentOpen(true)}
          style={styles.commentButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  commentButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
