import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../api/runs';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useRunProgress } from '../../hooks/workflows/useRunProgress';
import { useWorkflowTexts } from '../../hooks/workflows/useWorkflowTexts';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { countFlaggedSteps, isRunOpen } from '../../utils/workflows/runs';
import { Chip, IconCaption, statusIcons, Surface, Text } from '../ui';
import { RunStateChip } from './RunStateChip';
import { StepProgress } from './StepProgress';

function RunOrigin({ run: { alarmId, alarmTitle, sourceMessage, createdByName } }: { run: Run }) {
  const { t } = useTranslation('workflows');
  if (alarmId) {
    const text = alarmTitle ? t('origin.namedAlarm', { title: alarmTitle }) : t('origin.alarm');
    return <IconCaption icon="notifications-outline" text={text} />;
  }
  if (sourceMessage) {
    return (
      <IconCaption icon="chatbubble-outline" text={t('origin.message', { name: sourceMessage.senderName })} />
    );
  }
  return <IconCaption icon="person-outline" text={t('origin.creator', { name: createdByName })} />;
}

export function RunCard({ run }: { run: Run }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const { formatListTime } = useFormatter();
  const { getRunTitle } = useWorkflowTexts();
  const { validStepCount } = useRunProgress(run);
  const nowMs = useNow(millisecondsInMinute);
  const isOwn = run.assigneeId === useCurrentUser().id;
  const subtitle = [run.asset, isOwn ? null : run.assigneeName].filter(Boolean).join(' · ');
  const flaggedCount = countFlaggedSteps(run);
  const stepCount = run.steps.length;

  return (
    <Surface testID="run-card" onPress={() => navigation.navigate('Run', { runId: run.id })}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={3} style={styles.fill}>
            {getRunTitle(run)}
          </Text>
          <Text variant="caption" tone="tertiary" style={styles.time}>
            {formatListTime(run.completedAt ?? run.cancelledAt ?? run.createdAt, nowMs)}
          </Text>
        </View>
        {subtitle !== '' && <Text variant="small">{subtitle}</Text>}
        <RunOrigin run={run} />
      </View>
      {isRunOpen(run) && stepCount > 1 && (
        <View style={styles.progressRow}>
          <View style={styles.fill}>
            <StepProgress stepCount={stepCount} doneCount={validStepCount} />
          </View>
          <Text variant="caption" tone="secondary">
            {t('tasks.progress', { done: validStepCount, total: stepCount })}
          </Text>
        </View>
      )}
      <View style={styles.stateRow}>
        <RunStateChip run={run} />
        {flaggedCount > 0 && (
          <Chip
            label={t('tasks.flagged', { total: flaggedCount })}
            tone="critical"
            icon={statusIcons.critical}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  time: { marginTop: spacing.xs },
  stateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
