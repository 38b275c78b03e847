import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../api/runs';
import { useConversations } from '../../hooks/conversations/useConversations';
import { useOpenConversation } from '../../hooks/conversations/useOpenConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Divider, ListRow, Surface, Text } from '../ui';

function useMetadataEntries({
  answers,
  assigneeName,
  startedAt,
  completedAt,
  cancelledAt,
  cancelledByName,
}: Run) {
  const { t } = useTranslation('workflows');
  const { formatDateTime, formatAge } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  // A run that was finished offline is completed only when it syncs, so the work ends at its last answer.
  const lastAnsweredAt = Object.values(answers)
    .map(({ answeredAt }) => answeredAt)
    .sort()
    .at(-1);

  const entries: [label: string, value: string | null][] = [
    [t('record.assignee'), assigneeName ?? t('record.nobody')],
    [t('record.started'), startedAt && formatDateTime(startedAt, nowMs)],
    [t('record.completed'), completedAt && formatDateTime(completedAt, nowMs)],
    [t('record.duration'), startedAt && completedAt && formatAge(startedAt, lastAnsweredAt ?? completedAt)],
    [t('record.cancelled'), cancelledAt && `${cancelledByName} · ${formatDateTime(cancelledAt, nowMs)}`],
  ];
  return entries.filter(([, value]) => value !== null);
}

/** The assignee and timestamps, with links to the run's alarm and conversation. */
export function RunMetadata({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const openConversation = useOpenConversation();
  const entries = useMetadataEntries(run);
  const conversation = useConversations(run.ecosystemId).data?.find(({ id }) => id === run.conversationId);
  const { alarmId } = run;

  return (
    <Surface isPadded={false}>
      <View style={styles.entries}>
        {entries.map(([label, value]) => (
          <View key={label} accessible style={styles.entry}>
            <Text variant="caption" tone="tertiary">
              {label}
            </Text>
            <Text weight="medium">{value}</Text>
          </View>
        ))}
      </View>
      {(alarmId ?? conversation) && <Divider />}
      {alarmId && (
        <ListRow
          icon="notifications-outline"
          title={run.alarmTitle ?? t('origin.openAlarm')}
          onPress={() => navigation.navigate('AlarmDetail', { alarmId }, { pop: true })}
        />
      )}
      {conversation && (
        <ListRow
          icon="chatbubbles-outline"
          title={conversation.title}
          onPress={() => openConversation(conversation)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.xl,
    padding: spacing.lg,
  },
  entry: { flexGrow: 1, flexBasis: '40%' },
});
