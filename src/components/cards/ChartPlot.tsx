import { millisecondsInDay } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import {
  CHART_HEIGHT,
  CHART_LABEL_HEIGHT,
  listTimeTicks,
  positionLimitLabels,
  type ChartLayout,
} from '../../utils/cards/chartLayout';
import type { Series } from '../../utils/cards/series';
import { useFormatter } from '../../utils/formatter';
import { ChartLabel } from './ChartLabel';
import { SeriesPaths } from './SeriesPaths';

interface ChartPlotProps {
  series: Series;
  layout: ChartLayout;
  color: string;
  unit?: string | null;
  /** Epoch milliseconds of a vertical marker. */
  markedTime?: number;
  endsNow: boolean;
}

const TICK_LABEL_WIDTH = 64;
const MAX_CLOCK_AXIS_SPAN_MS = 2 * millisecondsInDay;

function ChartPlotContent({ series, layout, color, unit, markedTime, endsNow }: ChartPlotProps) {
  const { t } = useTranslation('cards');
  const { colors } = useTheme();
  const { formatNumber, formatValue, formatTime, formatWeekday } = useFormatter();
  const { width, box, domain, limits, getX, getY } = layout;
  const formatTick = series.to - series.from > MAX_CLOCK_AXIS_SPAN_MS ? formatWeekday : formatTime;
  const tickTop = box.bottom + spacing.sm;
  const horizontalSpan = { x1: box.left, x2: box.right };
  const limitLabels = positionLimitLabels(limits);
  // A grid line behind a limit's label would strike it through.
  const gridLineYs = [box.top, box.bottom].filter(
    (y) => !limitLabels.some(({ top }) => y > top && y < top + CHART_LABEL_HEIGHT),
  );

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT} style={styles.svg}>
        {gridLineYs.map((y) => (
          <Line key={y} {...horizontalSpan} y1={y} y2={y} stroke={colors.border} />
        ))}
        {markedTime !== undefined && (
          <Line
            x1={getX(markedTime)}
            x2={getX(markedTime)}
            y1={box.top}
            y2={box.bottom}
            stroke={color}
            strokeDasharray="2 3"
          />
        )}
        <SeriesPaths
          segments={series.segments}
          getX={getX}
          getY={getY}
          bottom={box.bottom}
          color={color}
          hasRangeBand
        />
        {limits.map(({ threshold, y }) => (
          <Line
            key={threshold}
            {...horizontalSpan}
            y1={y}
            y2={y}
            stroke={colors.text.tertiary}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
      {domain.map((value, index) => (
        <ChartLabel key={index} style={{ top: getY(value) - CHART_LABEL_HEIGHT / 2 }}>
          {formatNumber(value)}
        </ChartLabel>
      ))}
      {limitLabels.map(({ threshold, top }) => (
        <ChartLabel
          key={threshold}
          tone="secondary"
          allowFontScaling={false}
          style={{ top, left: box.left + spacing.xxs }}
        >
          {t('chart.limit', { value: formatValue(threshold, { unit }) })}
        </ChartLabel>
      ))}
      {listTimeTicks(series, box).map(({ time, x }) => (
        <ChartLabel
          key={time}
          align="center"
          style={{ top: tickTop, left: x - TICK_LABEL_WIDTH / 2, width: TICK_LABEL_WIDTH }}
        >
          {formatTick(time)}
        </ChartLabel>
      ))}
      <ChartLabel style={{ top: tickTop, right: 0 }}>
        {endsNow ? t('chart.now') : formatTick(series.to)}
      </ChartLabel>
    </>
  );
}

/** Everything of a chart that does not change while it is scrubbed. */
export const ChartPlot = memo(ChartPlotContent);

const styles = StyleSheet.create({ svg: { position: 'absolute' } });
