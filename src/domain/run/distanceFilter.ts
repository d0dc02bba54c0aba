import { MAX_FIX_GAP_S } from '../eligibility';
import { calculateDistanceM, interpolateCoordinates, type Coordinates, type Fix } from './fix';

// docs/runs.md explains the method. `noiseM` is the position error that one second adds.
const MAX_ACCURACY_M = 50;
const MIN_FIX_INTERVAL_S = 0.5;
const MAX_SPEED_MPS = 9;
const MAX_SPEED_INCREASE_MPS = 3.5;
const MIN_EXPECTED_SPEED_MPS = 3;
const MIN_POSITION_SPEED_MPS = 0.6;
const MIN_REPORTED_SPEED_MPS = 0.8;
const MIN_GAP_DISTANCE_M = 25;
const REST_DRIFT_TIME_CONSTANT_S = 60;
const SPEED_SAMPLE_COUNT = 5;
const NOISE_SAMPLE_COUNT = 60;
const MAX_NOISE_M = 5;
/** The median absolute value of a standard normal variable. */
const MEDIAN_TO_SIGMA_RATIO = 0.6745;
/** The noise at which positions and reported speed have equal weight, at one fix per second. */
const EQUAL_WEIGHT_NOISE_M = 0.3;

const getJumpToleranceM = (noiseM: number): number => 4 * noiseM;
const getRestRadiusM = (noiseM: number): number => 8 + 12 * noiseM;
const getChordDurationS = (noiseM: number): number => Math.min(12, 6 * noiseM);
/** The distance after which the measured scale of reported speed has half of the weight. */
const getScalePriorM = (noiseM: number): number => 300 + 200 * noiseM ** 2;

export interface DistanceFilter {
  /** The fixes of the current chord, oldest first. */
  chord: Fix[];
  /** The time of the latest accepted step, and the speeds of the last few. */
  acceptedAtMs: number;
  speedSamplesMps: number[];
  rawStep: { speedMps: number; durationS: number } | null;
  noiseSamplesM: number[];
  /** Where the runner stands, or null while moving. */
  restPosition: Coordinates | null;
  /** Movement measured both ways, in units of `getScalePriorM`. Their ratio is the scale. */
  positionTotal: number;
  reportedTotal: number;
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
  acceptedAtMs: 0,
  speedSamplesMps: [],
  rawStep: null,
  noiseSamplesM: [],
  restPosition: null,
  positionTotal: 1,
  reportedTotal: 1,
};

/** Returns the step that ends at `fix`, or null for an inaccurate, stale or out-of-order fix. */
export function filterFix(state: DistanceFilter, fix: Fix): FilterResult | null {
  if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M) return null;
  const previous = state.chord.at(-1);
  if (!previous) return skipJump(state, fix, 0);
  const durationS = getIntervalS(previous, fix);
  const rawM = calculateDistanceM(previous, fix);
  const reportedMps = fix.speedMps ?? 0;
  // A repeated position is stale, unless the runner stands; then enough are kept to avoid a gap.
  const canBeStanding = reportedMps < MIN_REPORTED_SPEED_MPS && durationS >= MAX_FIX_GAP_S / 2;
  if (durationS < MIN_FIX_INTERVAL_S || (rawM === 0 && !canBeStanding)) return null;

  const filter = sampleNoise(state, rawM / durationS, durationS);
  const noiseM = Math.min(MAX_NOISE_M, getMedian(filter.noiseSamplesM) / MEDIAN_TO_SIGMA_RATIO);
  const recentMps = getMedian(filter.speedSamplesMps);
  const expectedMps = Math.max(MIN_EXPECTED_SPEED_MPS, recentMps, reportedMps);
  const maxSpeedMps = Math.min(MAX_SPEED_MPS, expectedMps + MAX_SPEED_INCREASE_MPS);
  if (rawM > maxSpeedMps * durationS + getJumpToleranceM(noiseM)) {
    return skipJump(filter, fix, durationS);
  }
  const { filter: next, step } =
    durationS > MAX_FIX_GAP_S
      ? crossGap(filter, previous, fix, expectedMps)
      : blendReportedSpeed(measureChord(filter, previous, fix, noiseM), fix, noiseM);
  const speedSamplesMps = [...next.speedSamplesMps.slice(1 - SPEED_SAMPLE_COUNT), step.speedMps];
  return { filter: { ...next, acceptedAtMs: fix.timestampMs, speedSamplesMps }, step };
}

function getIntervalS(from: Fix, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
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

/** Restarts at `fix`, and replaces the impossible step with speed × time. */
function skipJump(filter: DistanceFilter, fix: Fix, durationS: number): FilterResult {
  const isRecent = fix.timestampMs - filter.acceptedAtMs <= MAX_FIX_GAP_S * 1000;
  const speedMps = isRecent && !filter.restPosition ? getMedian(filter.speedSamplesMps) : 0;
  return {
    filter: { ...filter, chord: [fix], restPosition: speedMps > 0 ? null : fix },
    step: { distanceM: speedMps * durationS, durationS, speedMps, isAccepted: false },
  };
}

/** Counts the straight line up to `maxMps`, unless it is drift or starts at an unconfirmed fix. */
function crossGap(filter: DistanceFilter, previous: Fix, fix: Fix, maxMps: number): FilterResult {
  const durationS = getIntervalS(previous, fix);
  const lineM = calculateDistanceM(previous, fix);
  const isMovement = lineM > Math.min(MIN_GAP_DISTANCE_M, MIN_POSITION_SPEED_MPS * durationS);
  const distanceM = isMovement && filter.chord.length > 1 ? Math.min(lineM, maxMps * durationS) : 0;
  return {
    filter: { ...filter, chord: [previous, fix], restPosition: distanceM > 0 ? null : fix },
    step: { distanceM, durationS, speedMps: distanceM / durationS, isAccepted: true },
  };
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

  let restPosition = filter.restPosition ?? (speedMps < MIN_POSITION_SPEED_MPS ? previous : null);
  let distanceM = 0;
  if (!restPosition) {
    distanceM = speedMps * durationS;
  } else if (calculateDistanceM(restPosition, fix) > getRestRadiusM(noiseM)) {
    distanceM = calculateDistanceM(restPosition, fix);
    restPosition = null;
  } else if (speedMps < MIN_POSITION_SPEED_MPS + noiseM / durationS) {
    // The rest position follows slow drift, so that drift never leaves the radius.
    const driftRatio = durationS / REST_DRIFT_TIME_CONSTANT_S;
    restPosition = interpolateCoordinates(restPosition, fix, driftRatio);
  }
  const step = { distanceM, durationS, speedMps, isAccepted: true };
  return { filter: { ...filter, chord, restPosition }, step };
}

/** Moves from positions to calibrated reported speed as the positions get noisier. */
function blendReportedSpeed(result: FilterResult, fix: Fix, noiseM: number): FilterResult {
  const { filter, step } = result;
  const reportedMps = fix.speedMps ?? 0;
  // Android reports an unknown speed as 0, and a speed that never changes is not being measured.
  const isStuck = filter.chord.every((other) => other.speedMps === reportedMps);
  if (reportedMps <= 0 || reportedMps > MAX_SPEED_MPS || isStuck) return result;
  const isMoving = reportedMps >= MIN_REPORTED_SPEED_MPS;
  const weightPerM = isMoving ? 1 / getScalePriorM(noiseM) : 0;
  const positionTotal = filter.positionTotal + weightPerM * step.speedMps * step.durationS;
  const reportedTotal = filter.reportedTotal + weightPerM * reportedMps * step.durationS;
  const calibratedMps = isMoving ? (reportedMps * positionTotal) / reportedTotal : 0;

  const noiseRatio = (noiseM / EQUAL_WEIGHT_NOISE_M) ** 4 / step.durationS ** 2;
  const weight = noiseRatio / (1 + noiseRatio);
  const distanceM = weight * calibratedMps * step.durationS + (1 - weight) * step.distanceM;
  const speedMps = weight * calibratedMps + (1 - weight) * step.speedMps;
  return {
    filter: { ...filter, positionTotal, reportedTotal },
    step: { ...step, distanceM, speedMps },
  };
}
