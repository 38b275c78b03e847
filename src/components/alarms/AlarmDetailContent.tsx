import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alarm, AlarmDetail } from '../../api/alarms';
import { useAlarmStatus } from '../../hooks/alarms/useAlarmStatus';
import { useAlarmTexts } from '../../hooks/alarms/useAlarmTexts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { getDisplayedReading, getDisplayedSeverity } from '../../utils/alarmRules';
import { CardSnapshot } from '../cards/CardSnapshot';
import { FieldHistoryChart } from '../cards/FieldHistoryChart';
import { Banner, ScreenScrollView, SectionLabel, Skeleton, SkeletonGroup, Surface, Text } from '../ui';
import { AlarmSource } from './AlarmSource';
import { AlarmTimeline } from './AlarmTimeline';
import { PreviousOccurrenceCard } from './PreviousOccurrenceCard';

/** The header may cut a longer name, so it is repeated in full. */
const MAX_HEADER_NAME_LENGTH = 50;

interface AlarmDetailContentProps {
  alarm: Alarm;
  detailQuery: UseQueryResult<AlarmDetail>;
}

export function AlarmDetailContent({ alarm, detailQuery }: AlarmDetailContentProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const navigation = useAppNavigation();
  const status = useAlarmStatus(alarm);
  const name = useAlarmTexts().getName(alarm);
  const { data: detail, isError, refetch } = detailQuery;
  const { cardId, fieldKey } = alarm;
  const { threshold } = getDisplayedReading(alarm);
  const previousOccurrence = detail?.previousOccurrence;

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {name.length > MAX_HEADER_NAME_LENGTH && <Text variant="small">{name}</Text>}
      {status && <Banner tone={status.tone} icon={status.icon} message={status.text} />}
      {alarm.isRecurrence && <Banner tone="warning" icon="repeat" message={t('recurrence')} />}
      {cardId && fieldKey && alarm.value !== null && (
        <FieldHistoryChart
          cardId={cardId}
          fieldKey={fieldKey}
          around={alarm.raisedAt}
          limits={threshold === null ? [] : [{ threshold }]}
          tone={getDisplayedSeverity(alarm)}
          unit={alarm.unit}
        />
      )}
      <AlarmSource alarm={alarm} cardTitle={detail?.cardSnapshot?.title} />
      {previousOccurrence && (
        <PreviousOccurrenceCard
          occurrence={previousOccurrence}
          onPress={() =>
            previousOccurrence.run
              ? navigation.push('Run', { runId: previousOccurrence.run.id })
              : navigation.push('AlarmDetail', { alarmId: previousOccurrence.alarmId })
          }
        />
      )}
      {detail && <AlarmTimeline alarm={detail} />}
      {detail?.cardSnapshot && (
        <Surface style={styles.snapshot}>
          <SectionLabel>{t('detail.snapshot')}</SectionLabel>
          <CardSnapshot fields={detail.cardSnapshot.fields} />
        </Surface>
      )}
      {!detail && isError && (
        <Banner
          message={t('timeline.failed')}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {!detail && !isError && (
        <SkeletonGroup style={styles.content}>
          <Skeleton width="30%" />
          <Skeleton width="70%" />
        </SkeletonGroup>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md }, snapshot: { marginTop: spacing.sm } });
