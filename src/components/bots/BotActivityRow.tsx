import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BotActivity } from '../../api/bots';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Chip, Text } from '../ui';

/** With a large font, the row wraps instead of shrinking the description below this width. */
const MIN_DESCRIPTION_WIDTH = 120;

interface BotActivityRowProps {
  activity: BotActivity;
  /** Adds the number of repetitions and, for a refusal, the error that the bot received. */
  showsDetails?: boolean;
}

function describeActivity({ kind, subject, refusal }: BotActivity, t: TFunction<'bots'>): string {
  if (refusal) return t(`refusals.${refusal.reason}`, { parameter: refusal.parameter });
  if (kind === 'command_answered') return t('activity.kinds.command_answered', { command: subject });
  const description = t(`activity.kinds.${kind}`);
  return subject ? `${description} · ${subject}` : description;
}

export function BotActivityRow({ activity, showsDetails = false }: BotActivityRowProps) {
  const { t } = useTranslation('bots');
  const { formatListTime, formatDateTime, formatValue } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const { refusal, count, lastOccurredAt } = activity;

  return (
    <View accessible style={styles.entry}>
      <View style={styles.summary}>
        <Chip
          tone={refusal ? 'critical' : 'ok'}
          label={t(refusal ? 'activity.refused' : 'activity.accepted')}
        />
        <Text variant="small" numberOfLines={showsDetails ? undefined : 3} style={styles.description}>
          {describeActivity(activity, t)}
        </Text>
        <Text variant="caption" tone="tertiary">
          {formatListTime(lastOccurredAt, nowMs)}
        </Text>
      </View>
      {showsDetails && refusal && (
        <Text variant="code" tone="secondary" selectable>
          {`${refusal.route}\n${refusal.message}`}
        </Text>
      )}
      {showsDetails && count > 1 && (
        <Text variant="caption" tone="tertiary">
          {t('activity.repetitions', {
            total: formatValue(count),
            time: formatDateTime(lastOccurredAt, nowMs),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH },
});
