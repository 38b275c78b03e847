import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Step } from '../../api/workflowTemplates';
import { opacities, sizes, spacing } from '../../theme';
import { EMPTY_ANSWER, type StepAnswers } from '../../utils/workflows/answers';
import { SectionLabel, Surface, Text } from '../ui';
import { AnswerRow } from './AnswerRow';

interface ReviewViewProps {
  steps: Step[];
  answers: StepAnswers;
  resolvesAlarm: boolean;
  /** Shown above the answers, so that a long list cannot hide a refusal. */
  status: ReactNode;
  onSelectStep: (stepIndex: number) => void;
}

export function ReviewView({ steps, answers, resolvesAlarm, status, onSelectStep }: ReviewViewProps) {
  const { t } = useTranslation('workflows');
  return (
    <>
      <View style={styles.heading}>
        <SectionLabel>{t('run.review')}</SectionLabel>
        <Text role="heading" variant="title">
          {t('run.reviewTitle')}
        </Text>
        <Text tone="secondary">{t(resolvesAlarm ? 'run.reviewAlarmHint' : 'run.reviewHint')}</Text>
      </View>
      {status}
      <Surface isPadded={false}>
        {steps.map((step, index) => (
          <Pressable
            key={step.id}
            role="button"
            onPress={() => onSelectStep(index)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <AnswerRow step={step} answer={answers[step.id] ?? EMPTY_ANSWER} style={styles.row} />
          </Pressable>
        ))}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { minHeight: sizes.row, paddingVertical: spacing.lg },
  pressed: { opacity: opacities.pressed },
});
