import { area, curveMonotoneX, line } from 'd3-shape';
import { Fragment, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { SeriesPoint } from '../../utils/cards/series';

interface SeriesPathsProps {
  segments: SeriesPoint[][];
  getX: (time: number) => number;
  getY: (value: number) => number;
  /** The y of the area's lower edge. */
  bottom: number;
  color: string;
  /** Draws the band between each bucket's minimum and maximum, in which spikes show. */
  hasRangeBand?: boolean;
}

export const END_DOT_RADIUS = 3.5;
const LINE_WIDTH = 2;
const AREA_OPACITIES = { top: 0.22, bottom: 0.02 };
const BAND_OPACITY = 0.3;

/** The children of an Svg: per segment a line over a fading area, and a dot on the last point. */
export function SeriesPaths({ segments, getX, getY, bottom, color, hasRangeBand }: SeriesPathsProps) {
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  const getPointX = ({ time }: SeriesPoint) => getX(time);
  const getAverageY = ({ average }: SeriesPoint) => getY(average);
  const drawLine = line(getPointX, getAverageY).curve(curveMonotoneX);
  const drawArea = area(getPointX, bottom, getAverageY).curve(curveMonotoneX);
  const drawBand = area<SeriesPoint>(
    getPointX,
    ({ min }) => getY(min),
    ({ max }) => getY(max),
  );
  const lastPoint = segments.at(-1)?.at(-1);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={bottom}>
          <Stop offset={0} stopColor={color} stopOpacity={AREA_OPACITIES.top} />
          <Stop offset={1} stopColor={color} stopOpacity={AREA_OPACITIES.bottom} />
        </LinearGradient>
      </Defs>
      {segments.map((points, index) => (
        <Fragment key={index}>
          <Path d={drawArea(points) ?? ''} fill={`url(#${gradientId})`} />
          {hasRangeBand && (
            <Path
              d={drawBand(points) ?? ''}
              fill={color}
              stroke={color}
              opacity={BAND_OPACITY}
              strokeLinejoin="round"
            />
          )}
          <Path
            d={drawLine(points) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      {lastPoint && (
        <Circle cx={getPointX(lastPoint)} cy={getAverageY(lastPoint)} r={END_DOT_RADIUS} fill={color} />
      )}
    </>
  );
}
