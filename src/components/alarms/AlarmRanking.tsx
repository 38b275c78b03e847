import { StyleSheet, View } from 'react-native';

import type { RankedAlarm } from '../../api/alarmReport';
import { useAlarmTexts } from '../../hooks/alarms/useAlarmTexts';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { ProgressBar, SectionLabel, Surface, Text } from '../ui';

interface AlarmRankingProps {
  title: string;
  description?: string;
  alarms: RankedAlarm[];
  countKey: 'alarmCount' | 'quickReturnCount';
}

export function AlarmRanking({ title, description, alarms, countKey }: AlarmRankingProps) {
  const { getName } = useAlarmTexts();
  const { formatNumber } = useFormatter();
  const maxCount = Math.max(...alarms.map((alarm) => alarm[countKey]));

  return (
    <Surface>
      <View style={styles.group}>
        <SectionLabel>{title}</SectionLabel>
        {description && (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      {alarms.map((alarm) => (
        <View key={[alarm.botId, alarm.asset, alarm.code].join()} accessible style={styles.group}>
          <View style={styles.row}>
            <Text variant="small" numberOfLines={2} style={styles.name}>
              {getName(alarm)}
            </Text>
            <Text variant="small" weight="semibold">
              {formatNumber(alarm[countKey])}
            </Text>
          </View>
          <ProgressBar tone="neutral" fraction={alarm[countKey] / maxCount} />
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  name: { flex: 1 },
});
