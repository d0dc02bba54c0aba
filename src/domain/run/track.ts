import type { TrackPoint } from '../session';
import { calculateSpeedKmh } from '../units';
import type { Coordinates } from './fix';

export const TRACK_INTERVAL_S = 5;
/** A shorter last split has no meaningful pace. */
const MIN_SPLIT_M = 50;

/** The active time and cumulative distance of a track point. */
export type TrackSample = readonly [activeS: number, distanceM: number, ...rest: unknown[]];

const TIME_INDEX = 0;
const DISTANCE_INDEX = 1;
type Axis = typeof TIME_INDEX | typeof DISTANCE_INDEX;

/** Rounds to about 0.1 m, which keeps stored tracks and backups small. */
export function createTrackPoint(
  activeS: number,
  distanceM: number,
  position: Coordinates,
): TrackPoint {
  const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  const roundedM = Math.round(distanceM * 10) / 10;
  return [activeS, roundedM, roundDegrees(position.latitude), roundDegrees(position.longitude)];
}

/** Returns the other axis's value where `axis` first reaches `value`, clamped to `samples`. */
function interpolateSamples(samples: readonly TrackSample[], axis: Axis, value: number): number {
  const otherAxis = axis === TIME_INDEX ? DISTANCE_INDEX : TIME_INDEX;
  let low = 0;
  let high = samples.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((samples[middle]?.[axis] ?? 0) < value) low = middle + 1;
    else high = middle;
  }
  const before = samples[low - 1];
  const after = samples[low];
  if (!after) return 0;
  if (!before || after[axis] <= value) return after[otherAxis];
  const ratio = (value - before[axis]) / (after[axis] - before[axis]);
  return before[otherAxis] + ratio * (after[otherAxis] - before[otherAxis]);
}

export function findDistanceM(samples: readonly TrackSample[], activeS: number): number {
  return interpolateSamples(samples, TIME_INDEX, activeS);
}

/** Returns `track` with the run's start and end, which need not fall on a track point. */
export function completeTrack(
  track: readonly TrackPoint[],
  durationS: number,
  distanceM: number,
): TrackSample[] {
  const innerPoints = track.filter(([activeS]) => activeS > 0 && activeS < durationS);
  return [[0, 0], ...innerPoints, [durationS, distanceM]];
}

export interface Split {
  distanceM: number;
  durationS: number;
}

/** Returns one split per `splitM` of a completed track. The last one can be shorter. */
export function calculateSplits(samples: readonly TrackSample[], splitM: number): Split[] {
  const [totalS, totalM] = samples.at(-1) ?? [0, 0];
  const splits: Split[] = [];
  for (let startM = 0; totalM - startM >= MIN_SPLIT_M; startM += splitM) {
    const endM = Math.min(startM + splitM, totalM);
    const startS = interpolateSamples(samples, DISTANCE_INDEX, startM);
    const endS = endM === totalM ? totalS : interpolateSamples(samples, DISTANCE_INDEX, endM);
    splits.push({ distanceM: endM - startM, durationS: endS - startS });
  }
  return splits;
}

export interface SpeedSample {
  activeS: number;
  speedKmh: number;
}

/** Returns the mean speed in each of at most `maxCount` equal parts of a completed track. */
export function calculateSpeedSeries(
  samples: readonly TrackSample[],
  maxCount: number,
): SpeedSample[] {
  const [totalS] = samples.at(-1) ?? [0];
  const count = Math.min(maxCount, Math.floor(totalS / (2 * TRACK_INTERVAL_S)));
  const partS = totalS / count;
  return Array.from({ length: count }, (_, index) => {
    const startS = index * partS;
    const distanceM = findDistanceM(samples, startS + partS) - findDistanceM(samples, startS);
    return { activeS: startS + partS / 2, speedKmh: calculateSpeedKmh(distanceM, partS) };
  });
}
