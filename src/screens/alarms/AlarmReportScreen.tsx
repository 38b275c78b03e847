import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmReport } from '../../api/alarmReport';
import { AlarmRanking } from '../../components/alarms/AlarmRanking';
import { AlarmsPerDayChart } from '../../components/alarms/AlarmsPerDayChart';
import { ReportTotals } from '../../components/alarms/ReportTotals';
import { AppScreen } from '../../components/layout/AppScreen';
import {
  CardSkeleton,
  EmptyState,
  QueryBoundary,
  ScreenScrollView,
  SegmentedControl,
} from '../../components/ui';
import { useAlarmReport } from '../../hooks/alarms/useAlarmReport';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { spacing } from '../../theme';

const DEFAULT_DAY_COUNT = 7;
const DAY_COUNTS = [DEFAULT_DAY_COUNT, 30, 90];

function ReportContent({ report }: { report: AlarmReport }) {
  const { t } = useTranslation('alarms');
  if (report.alarmCount === 0) {
    return (
      <EmptyState icon="stats-chart-outline" title={t('report.empty')} message={t('report.emptyHint')} />
    );
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ReportTotals report={report} />
      <AlarmsPerDayChart days={report.days} />
      <AlarmRanking title={t('report.mostFrequent')} alarms={report.mostFrequent} countKey="alarmCount" />
      {report.chattering.length > 0 && (
        <AlarmRanking
          title={t('report.chattering')}
          description={t('report.chatteringHint')}
          alarms={report.chattering}
          countKey="quickReturnCount"
        />
      )}
    </ScreenScrollView>
  );
}

export function AlarmReportScreen() {
  const { t } = useTranslation('alarms');
  const ecosystem = useCurrentEcosystem();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { reportQuery, shareCsv } = useAlarmReport(dayCount);

  return (
    <AppScreen
      title={t('report.title')}
      subtitle={t('report.subtitle', { name: ecosystem.name })}
      actions={[
        {
          icon: 'share-outline',
          label: t('report.export'),
          isDisabled: !reportQuery.data?.alarmCount,
          onPress: shareCsv,
        },
      ]}
    >
      <SegmentedControl
        label={t('report.period')}
        options={DAY_COUNTS.map((value) => ({ value, label: t('report.days', { dayCount: value }) }))}
        value={dayCount}
        onChange={setDayCount}
        style={styles.periods}
      />
      <QueryBoundary query={reportQuery} skeleton={<CardSkeleton style={styles.content} />}>
        {(report) => <ReportContent report={report} />}
      </QueryBoundary>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  periods: { margin: spacing.gutter, marginBottom: spacing.md },
  content: { gap: spacing.md, paddingTop: 0 },
});
