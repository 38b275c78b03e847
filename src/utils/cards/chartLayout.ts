import { scaleLinear, scaleTime } from 'd3-scale';

import { getValueExtent, type Series, type SeriesPoint } from './series';

export const CHART_HEIGHT = 152;
export const CHART_LABEL_HEIGHT = 16;
/** Space for the upper value label, the dot on the last point, and the time labels. */
const PLOT_INSETS = { top: 10, right: 5, bottom: 26 };
const VALUE_LABEL_CHARACTER_WIDTH = 8;
const VALUE_LABEL_GAP = 6;
const VALUE_MARGIN_FRACTION = 0.05;
const MIN_TICK_SPACING = 72;
/** Keeps the first and last tick clear of the edges and of the label "now". */
const TICK_MARGINS = { left: 16, right: 52 };

export interface PlotBox {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The rounded value range that holds every point and threshold. Whole values get whole bounds. */
function getValueDomain(points: SeriesPoint[], thresholds: number[]): [number, number] {
  const values = [...points.flatMap(({ min, max }) => [min, max]), ...thresholds];
  const extent = getValueExtent(values);
  // The margin keeps lines off the axes, but does not extend a non-negative range below zero.
  const margin = (extent[1] - extent[0]) * VALUE_MARGIN_FRACTION;
  const paddedMin = extent[0] >= 0 ? Math.max(0, extent[0] - margin) : extent[0] - margin;
  const paddedMax = extent[1] + margin;
  const [min = paddedMin, max = paddedMax] = scaleLinear().domain([paddedMin, paddedMax]).nice(8).domain();
  return values.every(Number.isInteger) ? [Math.floor(min), Math.ceil(max)] : [min, max];
}

export type ChartLayout = ReturnType<typeof createChartLayout>;

export function createChartLayout(
  series: Series,
  limits: readonly { threshold: number }[],
  width: number,
  formatNumber: (value: number) => string,
) {
  const thresholds = [...new Set(limits.map(({ threshold }) => threshold))];
  const domain = getValueDomain(series.segments.flat(), thresholds);
  const labelLength = Math.max(...domain.map((value) => formatNumber(value).length));
  const box: PlotBox = {
    left: labelLength * VALUE_LABEL_CHARACTER_WIDTH + VALUE_LABEL_GAP,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  };
  const getX = scaleLinear([series.from, series.to], [box.left, box.right]).clamp(true);
  const getY = scaleLinear(domain, [box.bottom, box.top]);
  return {
    width,
    box,
    domain,
    getX,
    getY,
    limits: thresholds.map((threshold) => ({ threshold, y: getY(threshold) })),
  };
}

/** Round times in the local time zone, far enough apart for their labels. */
export function listTimeTicks({ from, to }: Series, box: PlotBox): { time: number; x: number }[] {
  const scale = scaleTime([from, to], [box.left, box.right]);
  const ticks = scale
    .ticks(Math.max(2, Math.round((box.right - box.left) / MIN_TICK_SPACING)))
    .map((date) => ({ time: date.getTime(), x: scale(date) }))
    .filter(({ x }) => x >= box.left + TICK_MARGINS.left && x <= box.right - TICK_MARGINS.right);
  const [first, second] = ticks;
  const isCrowded = first && second && second.x - first.x < MIN_TICK_SPACING * 0.7;
  return isCrowded ? ticks.filter((_tick, index) => index % 2 === 0) : ticks;
}

/** Positions each label above its line, or below it if it would overlap. Omits it if both overlap. */
export function positionLimitLabels<Limit extends { y: number }>(
  limits: Limit[],
): (Limit & { top: number })[] {
  const labels: (Limit & { top: number })[] = [];
  let freeFromY = -Infinity;
  for (const limit of [...limits].sort((first, second) => first.y - second.y)) {
    const top = [limit.y - CHART_LABEL_HEIGHT - 1, limit.y + 1].find((candidate) => candidate >= freeFromY);
    if (top === undefined) continue;
    labels.push({ ...limit, top });
    freeFromY = Math.max(top + CHART_LABEL_HEIGHT, limit.y);
  }
  return labels;
}

export function findNearestPoint(points: SeriesPoint[], time: number): SeriesPoint | undefined {
  return points.reduce<SeriesPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.time - time) <= Math.abs(point.time - time) ? nearest : point,
    undefined,
  );
}
