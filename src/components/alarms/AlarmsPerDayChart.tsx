import { millisecondsInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlarmReport } from '../../api/alarmReport';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, maxFontScales, opacities, sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Icon, SectionLabel, statusIcons, Surface, Text } from '../ui';

const PLOT_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
/** With more days the bars are too narrow for a label each. */
const MAX_LABELED_DAY_COUNT = 7;
const CAPTION_PROPS = {
  variant: 'caption',
  tone: 'secondary',
  maxFontSizeMultiplier: maxFontScales.fixed,
} as const;

interface AlarmsPerDayChartProps {
  days: AlarmReport['days'];
}

export function AlarmsPerDayChart({ days }: AlarmsPerDayChartProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const styles = useStyles();
  const { formatDate, formatWeekday, formatNumber } = useFormatter();
  const nowMs = useNow(millisecondsInHour);
  const isLabeled = days.length <= MAX_LABELED_DAY_COUNT;
  const maxCount = Math.max(1, ...days.map((day) => day.alarmCount));
  const axisDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  const formatDay = (date: string) => formatDate(parseISO(date), nowMs);
  const getBarSize = (count: number) => ({
    height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * PLOT_HEIGHT),
  });

  return (
    <Surface>
      <View style={styles.captionRow}>
        <SectionLabel>{t('report.perDay')}</SectionLabel>
        <View style={styles.legend}>
          <Icon name={statusIcons.critical} size="xs" tone="critical" />
          <Text {...CAPTION_PROPS}>{t('common:severities.critical')}</Text>
        </View>
      </View>
      {!isLabeled && <Text {...CAPTION_PROPS}>{t('report.peak', { total: formatNumber(maxCount) })}</Text>}
      <View style={[styles.plot, isLabeled && styles.labeledPlot]}>
        {days.map(({ date, alarmCount, criticalCount }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('report.dayLabel', { date: formatDay(date), alarmCount, criticalCount })}
            style={styles.column}
          >
            {isLabeled && (
              <Text {...CAPTION_PROPS} align="center">
                {formatNumber(alarmCount)}
              </Text>
            )}
            {criticalCount > 0 && (
              <View style={[styles.bar, styles.criticalBar, getBarSize(criticalCount)]} />
            )}
            {(alarmCount === 0 || alarmCount > criticalCount) && (
              <View
                style={[
                  styles.bar,
                  alarmCount > 0 && styles.otherBar,
                  getBarSize(alarmCount - criticalCount),
                ]}
              />
            )}
            {isLabeled && (
              <Text {...CAPTION_PROPS} align="center" numberOfLines={1} style={styles.weekday}>
                {formatWeekday(parseISO(date))}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!isLabeled && (
        <View aria-hidden style={styles.captionRow}>
          {axisDays.map(
            (day) =>
              day && (
                <Text {...CAPTION_PROPS} key={day.date}>
                  {formatDay(day.date)}
                </Text>
              ),
          )}
        </View>
      )}
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: sizes.border, minHeight: PLOT_HEIGHT },
  labeledPlot: { gap: spacing.sm },
  column: { flex: 1, gap: spacing.xxs },
  bar: { borderRadius: spacing.xs, backgroundColor: colors.border },
  otherBar: { backgroundColor: colors.text.tertiary, opacity: opacities.pressed },
  criticalBar: { backgroundColor: colors.text.critical },
  weekday: { marginTop: spacing.xs },
}));
