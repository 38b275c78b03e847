import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useLayoutWidth } from '../../hooks/cards/useLayoutWidth';
import { useTheme, type TextTone } from '../../theme';
import { getValueExtent, type Series } from '../../utils/cards/series';
import { END_DOT_RADIUS, SeriesPaths } from './SeriesPaths';

interface SparklineProps {
  series: Series | undefined;
  tone: TextTone;
  height: number;
}

const INSET = END_DOT_RADIUS + 1;
/** The vertical range spans at least this share of the value, so that noise is not magnified. */
const MIN_RELATIVE_SPAN = 0.08;

function getDomain(values: number[]): [number, number] {
  const [min, max] = getValueExtent(values);
  const margin = Math.max(0, Math.abs(max) * MIN_RELATIVE_SPAN - (max - min)) / 2;
  return [min - margin, max + margin];
}

export function Sparkline({ series, tone, height }: SparklineProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const points = series?.segments.flat() ?? [];
  const [firstPoint] = points;
  const middleY = height / 2;

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {series && firstPoint && points.length > 1 ? (
            <SeriesPaths
              segments={series.segments}
              getX={scaleLinear([firstPoint.time, series.to], [INSET, width - INSET])}
              getY={scaleLinear(getDomain(points.map(({ average }) => average)), [height - INSET, INSET])}
              bottom={height}
              color={colors.text[tone]}
            />
          ) : (
            <Line
              x1={0}
              x2={width}
              y1={middleY}
              y2={middleY}
              stroke={colors.border}
              strokeWidth={2}
              strokeDasharray="2 5"
            />
          )}
        </Svg>
      )}
    </View>
  );
}
