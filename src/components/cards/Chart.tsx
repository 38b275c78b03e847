import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutWidth } from '../../hooks/cards/useLayoutWidth';
import { useScrubGesture } from '../../hooks/cards/useScrubGesture';
import { useNow } from '../../hooks/useNow';
import { useTheme, type TextTone } from '../../theme';
import { CHART_HEIGHT, createChartLayout, findNearestPoint } from '../../utils/cards/chartLayout';
import type { Series, SeriesPoint } from '../../utils/cards/series';
import { useFormatter } from '../../utils/formatter';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

export interface ChartProps {
  /** Has at least one point. */
  series: Series;
  limits: readonly { threshold: number }[];
  tone: TextTone;
  unit?: string | null;
  decimalPlaces?: number | null;
  /** Epoch milliseconds of a vertical marker. */
  markedTime?: number;
}

/** An average can have any number of decimals; without `decimalPlaces` it keeps this many significant digits. */
const AVERAGE_PRECISION = 4;

/** A time series with limit lines and gaps. A tap or a drag reads out the nearest point. */
export function Chart({ series, limits, tone, unit, decimalPlaces, markedTime }: ChartProps) {
  const { t } = useTranslation('cards');
  const { formatNumber, formatValue, formatDateTime } = useFormatter();
  const color = useTheme().colors.text[tone];
  const nowMs = useNow(millisecondsInMinute);
  const { width, onLayout } = useLayoutWidth();
  const { gesture, scrubX } = useScrubGesture();
  const layout = useMemo(
    () => createChartLayout(series, limits, width, formatNumber),
    [series, limits, width, formatNumber],
  );
  const points = series.segments.flat();
  const cursorPoint = scrubX === undefined ? undefined : findNearestPoint(points, layout.getX.invert(scrubX));

  function formatRange(min: number, max: number) {
    return { min: formatNumber(min, decimalPlaces), max: formatValue(max, { unit, decimalPlaces }) };
  }

  function formatAverage({ min, max, average }: SeriesPoint) {
    const isExact = min === max || typeof decimalPlaces === 'number';
    const rounded =
      Math.abs(average) >= 10 ** AVERAGE_PRECISION
        ? Math.round(average)
        : Number(average.toPrecision(AVERAGE_PRECISION));
    return formatValue(isExact ? average : rounded, { unit, decimalPlaces });
  }

  const overallRange = formatRange(
    Math.min(...points.map(({ min }) => min)),
    Math.max(...points.map(({ max }) => max)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('chart.summary', overallRange)}
        onLayout={onLayout}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <ChartPlot
            series={series}
            layout={layout}
            color={color}
            unit={unit}
            markedTime={markedTime}
            endsNow={series.to > nowMs - millisecondsInMinute}
          />
        )}
        {cursorPoint && (
          <ChartCursor
            x={layout.getX(cursorPoint.time)}
            y={layout.getY(cursorPoint.average)}
            box={layout.box}
            color={color}
            value={formatAverage(cursorPoint)}
            details={[
              ...(cursorPoint.min < cursorPoint.max
                ? [t('action.range', formatRange(cursorPoint.min, cursorPoint.max))]
                : []),
              formatDateTime(cursorPoint.time, nowMs),
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}
