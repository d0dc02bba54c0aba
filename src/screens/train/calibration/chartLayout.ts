import { createScale } from '../../../components/chart/scale';
import { sortBySpeed } from '../../../domain/cadence';
import type { CalibrationPoint } from '../../../domain/calibration';
import { getCalibratedRange } from '../../../domain/guide/guideStatus';

const SIDE_MARGIN = 24;
const TOP_MARGIN = 30;
const BOTTOM_MARGIN = 30;
const LABEL_WIDTH = 32;
/** Keeps a difference of a step or two from looking like a steep slope. */
const MIN_CADENCE_SPAN_SPM = 16;

interface ChartMarker extends CalibrationPoint {
  x: number;
  y: number;
  /** False for an inner marker whose label would overlap a neighbour's. */
  hasLabel: boolean;
  /** True for a marker lower than both neighbours, where the line would cross a label above. */
  isLocalMinimum: boolean;
}

/** Positions two or more `points` in a plot of `width` by `height`, slowest first. */
export function layOutChart(
  points: readonly CalibrationPoint[],
  width: number,
  height: number,
): ChartMarker[] {
  const { minKmh, maxKmh } = getCalibratedRange(points);
  const cadencesSpm = points.map((point) => point.cadenceSpm);
  const minSpm = Math.min(...cadencesSpm);
  const spanSpm = Math.max(Math.max(...cadencesSpm) - minSpm, MIN_CADENCE_SPAN_SPM);
  const plotWidth = Math.max(width - 2 * SIDE_MARGIN, 0);
  const scaleX = createScale([minKmh, maxKmh], [SIDE_MARGIN, SIDE_MARGIN + plotWidth]);
  const scaleY = createScale([minSpm, minSpm + spanSpm], [height - BOTTOM_MARGIN, TOP_MARGIN]);

  let previousLabelX = -Infinity;
  return sortBySpeed(points).map((point, index, sortedPoints) => {
    const x = scaleX(point.speedKmh);
    const y = scaleY(point.cadenceSpm);
    const clearance = Math.min(x - previousLabelX, SIDE_MARGIN + plotWidth - x);
    const hasLabel = point.speedKmh === maxKmh || clearance >= LABEL_WIDTH;
    if (hasLabel) previousLabelX = x;
    const isLocalMinimum = [sortedPoints[index - 1], sortedPoints[index + 1]].every(
      (neighbour) => neighbour !== undefined && neighbour.cadenceSpm > point.cadenceSpm,
    );
    return { ...point, x, y, hasLabel, isLocalMinimum };
  });
}
