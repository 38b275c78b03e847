import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorStatus } from '../../api/apiError';
import type { CardField, HistoryRange } from '../../api/cards';
import { useFieldSeries } from '../../hooks/cards/useFieldSeries';
import { opacities, spacing } from '../../theme';
import { CHART_HEIGHT } from '../../utils/cards/chartLayout';
import { Button, Icon, Skeleton, SkeletonGroup, Text } from '../ui';
import { Chart, type ChartProps } from './Chart';

interface FieldHistoryChartProps extends Omit<ChartProps, 'series' | 'markedTime'> {
  cardId: string;
  fieldKey: string;
  range?: HistoryRange;
  /** Centers the range on this time and marks it. Without it the range ends now. */
  around?: string;
  /** Extends the line to this field's current value between refreshes. */
  liveField?: CardField;
  staleAfterSeconds?: number;
}

/** Loads and charts the history of a card's field. */
export function FieldHistoryChart({
  cardId,
  fieldKey,
  range = '1h',
  around,
  liveField,
  staleAfterSeconds,
  ...chartProps
}: FieldHistoryChartProps) {
  const { t } = useTranslation(['cards', 'common']);
  const window = { fieldKey, range, around };
  const { series, isOutdated, error, refetch } = useFieldSeries(cardId, window, liveField, staleAfterSeconds);

  if (series && series.segments.length > 0) {
    return (
      <View style={isOutdated && styles.outdated}>
        <Chart {...chartProps} series={series} markedTime={around ? Date.parse(around) : undefined} />
      </View>
    );
  }
  if (!series && !error) {
    return (
      <SkeletonGroup>
        <Skeleton height={CHART_HEIGHT} />
      </SkeletonGroup>
    );
  }
  const isEmpty = series !== undefined || hasErrorStatus(error, 404);
  return (
    <View style={styles.notice}>
      <Icon name={isEmpty ? 'analytics-outline' : 'cloud-offline-outline'} size="lg" tone="tertiary" />
      <Text variant="small" tone="secondary" align="center">
        {t(isEmpty ? 'chart.empty' : 'chart.loadFailed')}
      </Text>
      {!isEmpty && <Button label={t('common:actions.retry')} variant="link" onPress={refetch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: opacities.disabled },
  notice: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
