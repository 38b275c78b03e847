import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ProgressBar } from '../ui';

interface StepProgressProps {
  stepCount: number;
  /** May be fractional, for a step that has been begun. */
  doneCount: number;
}

/** With more steps than this, segments would be too narrow to read. */
const MAX_SEGMENT_COUNT = 12;

export function StepProgress({ stepCount, doneCount }: StepProgressProps) {
  const { t } = useTranslation('workflows');
  const fractions =
    stepCount > MAX_SEGMENT_COUNT
      ? [doneCount / stepCount]
      : Array.from({ length: stepCount }, (_segment, index) => doneCount - index);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('run.progress')}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={Math.floor(doneCount)}
      style={styles.row}
    >
      {fractions.map((fraction, index) => (
        <ProgressBar key={index} fraction={fraction} tone="accent" style={styles.segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs }, segment: { flex: 1 } });
