import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing, type TextTone } from '../../theme';
import type { ActionEntry, ActionOutcome } from '../../utils/cards/actionEntries';
import { useFormatter } from '../../utils/formatter';
import { Button, LineIcon, Text, useIosAnnouncement, type IconName } from '../ui';

interface ActionEntryRowProps {
  entry: ActionEntry;
  nowMs: number;
  /** Makes VoiceOver read the outcome when it appears or changes. */
  isAnnounced?: boolean;
  onRetry?: () => void;
}

const MAX_REPLY_LINE_COUNT = 4;

const outcomeAppearances: Record<ActionOutcome, { icon: IconName; tone: TextTone }> = {
  pending: { icon: 'time-outline', tone: 'secondary' },
  done: { icon: 'checkmark-circle', tone: 'ok' },
  failed: { icon: 'close-circle', tone: 'critical' },
  noResponse: { icon: 'close-circle', tone: 'critical' },
  unconfirmed: { icon: 'help-circle', tone: 'warning' },
  notSent: { icon: 'alert-circle', tone: 'critical' },
};

export function ActionEntryRow({ entry, nowMs, isAnnounced = false, onRetry }: ActionEntryRowProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatValue, formatDateTime } = useFormatter();
  const { label, input, outcome, userName, reply, error } = entry;
  const { icon, tone } = outcomeAppearances[outcome];
  const title = input === null ? label : `${label}: ${formatValue(input)}`;
  const lateNotice = reply?.isLate && t(`action.lateReply.${reply.status}`);
  const details = [
    entry.mayHaveRun && t('action.mayHaveRun'),
    [lateNotice, reply?.body].filter(Boolean).join(': '),
    error !== undefined && getErrorMessage(error),
  ].filter(Boolean);
  const outcomeText = t(`action.outcome.${outcome}`);
  useIosAnnouncement(isAnnounced ? [title, outcomeText, ...details].join('. ') : undefined);

  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <LineIcon name={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="small">
            {`${title} · `}
            <Text variant="small" tone={tone}>
              {outcomeText}
            </Text>
          </Text>
          {details.length > 0 && (
            <Text variant="small" tone="secondary" numberOfLines={MAX_REPLY_LINE_COUNT}>
              {details.join('\n')}
            </Text>
          )}
          {userName !== null && (
            <Text variant="caption" tone="tertiary">
              {`${userName} · ${formatDateTime(entry.createdAt, nowMs)}`}
            </Text>
          )}
        </View>
      </View>
      {onRetry && <Button label={t('common:actions.retry')} variant="link" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
