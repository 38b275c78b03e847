import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmReport } from '../../api/alarmReport';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { MISSING_VALUE } from '../../utils/numberFormatter';
import { StatTile, statusIcons, Surface } from '../ui';
import { AlarmStatusLine } from './AlarmStatusLine';

interface ReportTotalsProps {
  report: AlarmReport;
}

export function ReportTotals({ report }: ReportTotalsProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const { formatNumber, getDurationParts } = useFormatter();
  const { criticalCount, clearedUnacknowledgedCount } = report;

  function getDurationProps(seconds: number | null) {
    return seconds === null ? { value: MISSING_VALUE } : getDurationParts(seconds * millisecondsInSecond);
  }

  return (
    <Surface>
      <View style={styles.row}>
        <StatTile
          label={t('report.timeToAcknowledge')}
          {...getDurationProps(report.medianSecondsToAcknowledge)}
          style={styles.tile}
        />
        <StatTile
          label={t('report.timeToResolve')}
          {...getDurationProps(report.medianSecondsToResolve)}
          style={styles.tile}
        />
      </View>
      <View style={styles.row}>
        <StatTile label={t('title')} value={formatNumber(report.alarmCount)} style={styles.tile} />
        <StatTile
          label={t('common:severities.critical')}
          value={formatNumber(criticalCount)}
          tone={criticalCount > 0 ? 'critical' : 'primary'}
          icon={criticalCount > 0 ? statusIcons.critical : undefined}
          style={styles.tile}
        />
      </View>
      {clearedUnacknowledgedCount > 0 && (
        <AlarmStatusLine
          status={{
            icon: 'eye-off-outline',
            tone: 'neutral',
            text: t('report.clearedUnacknowledged', { count: clearedUnacknowledgedCount }),
          }}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  tile: { flex: 1 },
});
