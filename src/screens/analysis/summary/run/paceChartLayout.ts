import type { SpeedSample } from '../../../../domain/run/track';
import type { PhaseResult } from '../../../../domain/session';
import { SPEED_RANGE_KMH } from '../../../../domain/workout';

/** The axis extends this far beyond the data, so that small changes of pace look small. */
const AXIS_MARGIN_RATIO = 0.1;

interface PaceChartInput {
  series: SpeedSample[];
  phases: PhaseResult[];
  durationS: number;
  targetSpeedKmh: number | null;
  width: number;
  height: number;
}

interface PaceChartLayout {
  linePath: string;
  areaPath: string;
  /** From the top of the plot to its bottom. Faster is higher. */
  gridSpeedsKmh: number[];
  targetY: number | null;
  workBands: { x: number; width: number }[];
}

export function layOutPaceChart(input: PaceChartInput): PaceChartLayout {
  const { series, phases, durationS, targetSpeedKmh, width, height } = input;
  const speedsKmh = series.map(({ speedKmh }) => speedKmh).concat(targetSpeedKmh ?? []);
  // The pace of standing still is infinite, so the axis ends at walking speed.
  const slowestKmh = Math.max(SPEED_RANGE_KMH.min, Math.min(...speedsKmh));
  const minKmh = slowestKmh * (1 - AXIS_MARGIN_RATIO);
  const maxKmh = Math.max(slowestKmh, ...speedsKmh) * (1 + AXIS_MARGIN_RATIO);
  const getX = (activeS: number): number => (width * activeS) / durationS;
  const getY = (speedKmh: number): number =>
    (height * (maxKmh - Math.max(minKmh, speedKmh))) / (maxKmh - minKmh);

  const startY = getY(series[0]?.speedKmh ?? 0);
  const endY = getY(series.at(-1)?.speedKmh ?? 0);
  const points = series.map(({ activeS, speedKmh }) => `L${getX(activeS)},${getY(speedKmh)}`);
  const linePath = `M0,${startY}${points.join('')}L${width},${endY}`;

  const workBands: PaceChartLayout['workBands'] = [];
  let startS = 0;
  for (const phase of phases) {
    if (phase.type === 'work') workBands.push({ x: getX(startS), width: getX(phase.durationS) });
    startS += phase.durationS;
  }

  return {
    linePath,
    areaPath: `${linePath}V${height}H0Z`,
    gridSpeedsKmh: [maxKmh, (minKmh + maxKmh) / 2, minKmh],
    targetY: targetSpeedKmh === null ? null : getY(targetSpeedKmh),
    workBands,
  };
}
