import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PreviousOccurrence } from '../../api/alarms';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { IconCaption, SectionLabel, Surface, Text } from '../ui';

interface PreviousOccurrenceCardProps {
  occurrence: PreviousOccurrence;
  onPress: () => void;
}

export function PreviousOccurrenceCard({ occurrence, onPress }: PreviousOccurrenceCardProps) {
  const { t } = useTranslation('alarms');
  const { formatAgo, formatDuration } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const { handledByName: name, comment, commentAuthorName, resolution } = occurrence;

  function describeOutcome(): string {
    const duration = formatDuration(occurrence.durationSeconds * millisecondsInSecond);
    if (!name) return t('status.clearedUnacknowledged', { duration });
    return t(resolution === 'closed' ? 'status.closed' : 'status.fixed', { duration, name });
  }

  return (
    <Surface onPress={onPress} style={styles.card}>
      <SectionLabel>{t('detail.lastTime', { ago: formatAgo(occurrence.raisedAt, nowMs) })}</SectionLabel>
      <Text variant="small">{describeOutcome()}</Text>
      {occurrence.run && <IconCaption icon="clipboard-outline" text={occurrence.run.name} />}
      {comment && (
        <Text variant="small" numberOfLines={6}>
          {commentAuthorName === name
            ? t('quote', { comment })
            : t('attributedQuote', { comment, name: commentAuthorName })}
        </Text>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.md } });
