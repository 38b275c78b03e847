import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Step } from '../../api/workflowTemplates';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { createThemedStyles, spacing } from '../../theme';
import { findAnswerError, isOutOfRange, type StepAnswer } from '../../utils/workflows/answers';
import { LineIcon, statusIcons, Text } from '../ui';

interface AnswerRowProps {
  step: Step;
  answer: StepAnswer;
  /** Shown under the answer, such as its photos or its author. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One step with its answer. A reading outside its range is red. */
export function AnswerRow({ step, answer, children, style }: AnswerRowProps) {
  const { t } = useTranslation('workflows');
  const styles = useStyles();
  const { describeAnswer, getRange } = useWorkflowTexts();
  const isFlagged = isOutOfRange(step, answer);
  const validTone = findAnswerError(step, answer) ? 'neutral' : 'ok';
  const tone = isFlagged ? 'critical' : validTone;
  const comment = answer.comment.trim();

  return (
    <View
      testID={isFlagged ? 'flagged-step' : undefined}
      style={[styles.row, isFlagged && styles.flaggedRow, style]}
    >
      <LineIcon name={statusIcons[tone]} tone={tone} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="small" tone="secondary" style={styles.label}>
            {step.label}
          </Text>
          <Text
            variant="small"
            weight="semibold"
            tone={isFlagged ? 'critical' : 'primary'}
            align="right"
            style={styles.answer}
          >
            {describeAnswer(step, answer)}
          </Text>
        </View>
        {isFlagged && (
          <Text variant="small" tone="critical">
            {t('range.outside', { range: getRange(step) })}
          </Text>
        )}
        {comment !== '' && <Text variant="small">{t('quote', { text: comment })}</Text>}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  flaggedRow: { backgroundColor: colors.tint.critical },
  content: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  answer: { maxWidth: '100%', marginLeft: 'auto' },
}));
