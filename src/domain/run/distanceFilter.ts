import { MAX_FIX_GAP_S } from '../eligibility';
import { calculateDistanceM, interpolateCoordinates, type Coordinates, type Fix } from './fix';

// docs/runs.md explains the method. `noiseM` is the position error that one second adds.
const MAX_ACCURACY_M = 50;
const MIN_FIX_INTERVAL_S = 0.5;
const MAX_SPEED_MPS = 9;
const MIN_POSITION_SPEED_MPS = 0.6;
const MIN_REPORTED_SPEED_MPS = 0.8;
const MIN_GAP_DISTANCE_M = 25;
const REST_DRIFT_TIME_CONSTANT_S = 60;
const NOISE_SAMPLE_COUNT = 60;
const MAX_NOISE_M = 5;
/** The median absolute value of a standard normal variable. */
const MEDIAN_TO_SIGMA_RATIO = 0.6745;
/** The noise at which positions and reported speed have equal weight, at one fix per second. */
const EQUAL_WEIGHT_NOISE_M = 0.3;

const getJumpToleranceM = (noiseM: number): number => 3 + 4 * noiseM;
const getRestRadiusM = (noiseM: number): number => 8 + 12 * noiseM;
const getChordDurationS = (noiseM: number): number => Math.min(12, 5 * noiseM);
/** The distance after which the measured scale of reported speed has half of the weight. */
const getScalePriorM = (noiseM: number): number => 50 + 300 * noiseM ** 2;

export interface DistanceFilter {
  /** The fixes of the current chord, oldest first. */
  chord: Fix[];
  /** The latest step that was not a jump. */
  measured: { timestampMs: number; speedMps: number } | null;
  rawStep: { speedMps: number; durationS: number } | null;
  noiseSamplesM: number[];
  /** Where the runner stands, or null while moving. */
  restPosition: Coordinates | null;
  /** The same movement measured both ways. The ratio calibrates reported speed. */
  positionTotalM: number;
  reportedTotalM: number;
}

/** The movement between two consecutive fixes. */
export interface Step {
  distanceM: number;
  durationS: number;
  speedMps: number;
  /** False when no earlier fix agrees with this one; `distanceM` is then 0 or extrapolated. */
  isAccepted: boolean;
}

interface FilterResult {
  filter: DistanceFilter;
  step: Step;
}

export const INITIAL_DISTANCE_FILTER: DistanceFilter = {
  chord: [],
  measured: null,
  rawStep: null,
  noiseSamplesM: [],
  restPosition: null,
  positionTotalM: 0,
  reportedTotalM: 0,
};

/** Returns the step that ends at `fix`, or null for an inaccurate, repeated or out-of-order fix. */
export function filterFix(state: DistanceFilter, fix: Fix): FilterResult | null {
  if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M) return null;
  const previous = state.chord.at(-1);
  if (!previous) return skipJump(state, fix, 0);
  const durationS = getIntervalS(previous, fix);
  if (durationS < MIN_FIX_INTERVAL_S) return null;

  const rawM = calculateDistanceM(previous, fix);
  const filter = sampleNoise(state, rawM / durationS, durationS);
  const noiseM = estimateNoiseM(filter);
  if (rawM > MAX_SPEED_MPS * durationS + getJumpToleranceM(noiseM)) {
    return skipJump(filter, fix, durationS);
  }
  if (durationS > MAX_FIX_GAP_S) return crossGap(filter, previous, fix);
  return blendReportedSpeed(measureChord(filter, previous, fix, noiseM), fix, noiseM);
}

function getIntervalS(from: { timestampMs: number }, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** Android reports an unknown speed as 0, so only a positive speed is a measurement. */
function getReportedSpeedMps(fix: Fix): number | null {
  return fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : null;
}

/** A runner's speed changes slowly, so the change between consecutive steps is mostly noise. */
function sampleNoise(filter: DistanceFilter, speedMps: number, durationS: number): DistanceFilter {
  const rawStep = durationS > MAX_FIX_GAP_S ? null : { speedMps, durationS };
  if (!filter.rawStep || !rawStep) return { ...filter, rawStep };
  const changeMps = Math.abs(speedMps - filter.rawStep.speedMps);
  const sampleM = changeMps / Math.sqrt(1 / durationS + 1 / filter.rawStep.durationS);
  const noiseSamplesM = [...filter.noiseSamplesM.slice(1 - NOISE_SAMPLE_COUNT), sampleM];
  return { ...filter, rawStep, noiseSamplesM };
}

/** Uses the median, which jumps and real changes of pace do not move. */
function estimateNoiseM({ noiseSamplesM }: DistanceFilter): number {
  const medianM = Float64Array.from(noiseSamplesM).sort()[Math.floor(noiseSamplesM.length / 2)];
  return Math.min(MAX_NOISE_M, (medianM ?? 0) / MEDIAN_TO_SIGMA_RATIO);
}

/** Restarts at `fix`, and replaces the impossible step with speed × time. */
function skipJump(filter: DistanceFilter, fix: Fix, durationS: number): FilterResult {
  const { measured } = filter;
  const isRecent = measured !== null && getIntervalS(measured, fix) <= MAX_FIX_GAP_S;
  const speedMps = isRecent && !filter.restPosition ? measured.speedMps : 0;
  return {
    filter: { ...filter, chord: [fix], restPosition: speedMps > 0 ? null : fix },
    step: { distanceM: speedMps * durationS, durationS, speedMps, isAccepted: false },
  };
}

/** Counts the straight line, unless it is drift or starts at a fix that nothing has confirmed. */
function crossGap(filter: DistanceFilter, previous: Fix, fix: Fix): FilterResult {
  const durationS = getIntervalS(previous, fix);
  const lineM = calculateDistanceM(previous, fix);
  const isMovement = lineM > Math.min(MIN_GAP_DISTANCE_M, MIN_POSITION_SPEED_MPS * durationS);
  const distanceM = isMovement && filter.chord.length > 1 ? lineM : 0;
  return acceptStep(
    { ...filter, chord: [previous, fix], restPosition: distanceM > 0 ? null : fix },
    fix,
    { distanceM, durationS, speedMps: distanceM / durationS },
  );
}

/** Measures speed over a chord that lengthens with noise, so that clean tracks keep their bends. */
function measureChord(
  filter: DistanceFilter,
  previous: Fix,
  fix: Fix,
  noiseM: number,
): FilterResult {
  const chord = [...filter.chord, fix].filter(
    (other) => other === previous || getIntervalS(other, fix) <= getChordDurationS(noiseM),
  );
  const [start = previous] = chord;
  const speedMps = calculateDistanceM(start, fix) / getIntervalS(start, fix);
  const durationS = getIntervalS(previous, fix);

  let { restPosition } = filter;
  let distanceM = 0;
  if (!restPosition) {
    if (speedMps >= MIN_POSITION_SPEED_MPS) distanceM = speedMps * durationS;
    else restPosition = fix;
  } else if (calculateDistanceM(restPosition, fix) > getRestRadiusM(noiseM)) {
    distanceM = calculateDistanceM(restPosition, fix);
    restPosition = null;
  } else if (speedMps < MIN_POSITION_SPEED_MPS + noiseM) {
    // The rest position follows slow drift, so that drift never leaves the radius.
    const driftRatio = durationS / REST_DRIFT_TIME_CONSTANT_S;
    restPosition = interpolateCoordinates(restPosition, fix, driftRatio);
  }
  return acceptStep({ ...filter, chord, restPosition }, fix, { distanceM, durationS, speedMps });
}

/** Moves from positions to calibrated reported speed as the positions get noisier. */
function blendReportedSpeed(result: FilterResult, fix: Fix, noiseM: number): FilterResult {
  const reportedMps = getReportedSpeedMps(fix);
  if (reportedMps === null) return result;
  const { filter, step } = result;
  const isMoving = reportedMps >= MIN_REPORTED_SPEED_MPS;
  const positionTotalM = filter.positionTotalM + (isMoving ? step.distanceM : 0);
  const reportedTotalM = filter.reportedTotalM + (isMoving ? reportedMps * step.durationS : 0);
  const priorM = getScalePriorM(noiseM);
  const scale = (positionTotalM + priorM) / (reportedTotalM + priorM);
  const calibratedMps = isMoving ? reportedMps * scale : 0;

  const noiseRatio = (noiseM / EQUAL_WEIGHT_NOISE_M) ** 4 / step.durationS ** 2;
  const weight = noiseRatio / (1 + noiseRatio);
  return acceptStep({ ...filter, positionTotalM, reportedTotalM }, fix, {
    distanceM: weight * calibratedMps * step.durationS + (1 - weight) * step.distanceM,
    durationS: step.durationS,
    speedMps: weight * calibratedMps + (1 - weight) * step.speedMps,
  });
}

function acceptStep(
  filter: DistanceFilter,
  { timestampMs }: Fix,
  step: Omit<Step, 'isAccepted'>,
): FilterResult {
  return {
    filter: { ...filter, measured: { timestampMs, speedMps: step.speedMps } },
    step: { ...step, isAccepted: true },
  };
}
