import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../api/runs';
import { useRunProgress } from '../../hooks/workflows/useRunProgress';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { spacing } from '../../theme';
import { EMPTY_ANSWER, toStepAnswer } from '../../utils/workflows/answers';
import { ScreenScrollView, SectionLabel, Surface, Text } from '../ui';
import { RecordedAnswer } from './RecordedAnswer';
import { RunMetadata } from './RunMetadata';
import { RunRequest } from './RunRequest';
import { RunStateChip } from './RunStateChip';
import { SyncStatus } from './SyncStatus';

/** The read-only view of a run: every answer with its photos, its author and its time. */
export function RunRecord({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const { getSteps, getTemplateName } = useWorkflowTexts();
  const { answers, isWaitingToSync } = useRunProgress(run);
  const steps = getSteps(run);
  const version = run.isQuickTask ? null : t('record.version', { version: run.templateVersion });

  return (
    <ScreenScrollView>
      <View style={styles.section}>
        <Text role="heading" variant="title">
          {getTemplateName(run)}
        </Text>
        <View style={styles.stateRow}>
          <RunStateChip run={run} />
          <Text variant="small" tone="secondary" style={styles.subtitle}>
            {[run.asset, version].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <SyncStatus run={run} />
      <RunRequest run={run} />
      <RunMetadata run={run} />
      <View style={styles.section}>
        <SectionLabel>{t('record.steps')}</SectionLabel>
        <Surface isPadded={false}>
          {steps.map((step) => (
            <RecordedAnswer
              key={step.id}
              step={step}
              answer={answers[step.id] ?? EMPTY_ANSWER}
              author={isWaitingToSync ? undefined : run.answers[step.id]}
            />
          ))}
        </Surface>
      </View>
      {run.lateAnswers.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>{t('record.lateAnswers')}</SectionLabel>
          <Text variant="small" tone="secondary">
            {t('record.lateAnswersHint')}
          </Text>
          <Surface isPadded={false}>
            {steps.flatMap((step) =>
              run.lateAnswers
                .filter(({ stepId }) => stepId === step.id)
                .map((late) => (
                  <RecordedAnswer
                    key={`${step.id}/${late.answeredBy}`}
                    step={step}
                    answer={toStepAnswer(late)}
                    author={late}
                  />
                )),
            )}
          </Surface>
        </View>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  stateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
});
