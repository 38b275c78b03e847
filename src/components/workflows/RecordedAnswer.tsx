import { millisecondsInMinute } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import type { Answer } from '../../api/runs';
import type { Step } from '../../api/workflowTemplates';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { getCheckedItems, type StepAnswer } from '../../utils/workflows/answers';
import { IconCaption, Text } from '../ui';
import { AnswerRow } from './AnswerRow';
import { PhotoGrid } from './PhotoGrid';

interface RecordedAnswerProps {
  step: Step;
  answer: StepAnswer;
  /** Absent until the server has the answer. */
  author: Pick<Answer, 'answeredByName' | 'answeredAt'> | undefined;
}

export function RecordedAnswer({ step, answer, author }: RecordedAnswerProps) {
  const { formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const checkedItems = getCheckedItems(answer);

  return (
    <AnswerRow step={step} answer={answer} style={styles.row}>
      {step.type === 'checklist' &&
        step.items.map((item) => (
          <IconCaption
            key={item}
            icon={checkedItems.includes(item) ? 'checkbox-outline' : 'square-outline'}
            text={item}
          />
        ))}
      <PhotoGrid photos={answer.photos} />
      {author && (
        <Text variant="caption" tone="tertiary">
          {`${author.answeredByName} · ${formatDateTime(author.answeredAt, nowMs)}`}
        </Text>
      )}
    </AnswerRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
