import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../api/runs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRun } from '../../hooks/workflows/useRun';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme';
import { EMPTY_ANSWER, isOutOfRange, mergeAnswers } from '../../utils/workflows/answers';
import { Banner, CardSkeleton, Icon, Surface, Text } from '../ui';
import { AnswerRow } from './AnswerRow';
import { RunStateChip } from './RunStateChip';

interface RunSummaryCardProps {
  runId: string;
  onLongPress?: () => void;
}

/** Flagged steps are listed beyond this count too. */
const LEADING_STEP_COUNT = 6;

function SummaryContent({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const { getRunTitle, getSteps } = useWorkflowTexts();
  const answers = mergeAnswers(run);
  const rows = getSteps(run)
    .map((step) => ({ step, answer: answers[step.id] ?? EMPTY_ANSWER }))
    .filter(({ step, answer }, index) => index < LEADING_STEP_COUNT || isOutOfRange(step, answer));
  const hiddenStepCount = run.steps.length - rows.length;

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semibold" numberOfLines={3}>
            {getRunTitle(run)}
          </Text>
          {run.asset && (
            <Text variant="small" tone="secondary">
              {run.asset}
            </Text>
          )}
        </View>
        <RunStateChip run={run} />
      </View>
      {rows.map(({ step, answer }) => (
        <AnswerRow key={step.id} step={step} answer={answer} />
      ))}
      <View style={styles.footer}>
        <Text variant="small" weight="medium" tone="accent">
          {hiddenStepCount > 0 ? t('summary.moreSteps', { count: hiddenStepCount }) : t('summary.open')}
        </Text>
        <Icon name="chevron-forward" size="sm" tone="accent" />
      </View>
    </>
  );
}

/** The card that a completed run posts in its conversation. It opens the full record. */
export function RunSummaryCard({ runId, onLongPress }: RunSummaryCardProps) {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  const { data: run, error, refetch } = useRun(runId);

  if (!run && error) {
    const action = { label: t('actions.retry'), onPress: () => void refetch() };
    return <Banner icon="clipboard-outline" message={getErrorMessage(error)} action={action} />;
  }
  if (!run) return <CardSkeleton cardCount={1} style={styles.skeleton} />;
  return (
    <Surface
      isPadded={false}
      testID="run-summary"
      onPress={() => navigation.navigate('Run', { runId })}
      onLongPress={onLongPress}
    >
      <SummaryContent run={run} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  skeleton: { padding: 0 },
});
