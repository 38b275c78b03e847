import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmDetail } from '../../api/alarms';
import { useTimelineRows } from '../../hooks/alarms/useTimelineRows';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { LineIcon, SectionLabel, Text } from '../ui';
import { RunLink } from '../workflows/RunLink';

interface AlarmTimelineProps {
  alarm: AlarmDetail;
}

export function AlarmTimeline({ alarm }: AlarmTimelineProps) {
  const { t } = useTranslation('alarms');
  const { formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const rows = useTimelineRows(alarm);

  return (
    <View style={styles.timeline}>
      <SectionLabel>{t('timeline.title')}</SectionLabel>
      {rows.map((row) => (
        <View key={row.key} accessible={!row.run} style={styles.row}>
          <LineIcon name={row.icon} tone={row.tone} />
          <View style={styles.texts}>
            <Text variant="small">{row.text}</Text>
            {row.comment && (
              <Text variant="small" tone="secondary" selectable>
                {t('quote', { comment: row.comment })}
              </Text>
            )}
            {row.run && <RunLink run={row.run} />}
          </View>
          <Text variant="caption" tone="tertiary" align="right" style={styles.time}>
            {formatDateTime(row.time, nowMs)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md, marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  time: { maxWidth: '30%', marginTop: spacing.xxs },
});
