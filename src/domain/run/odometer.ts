import { z } from 'zod';

import { SUSTAINED_WINDOW_S } from '../eligibility';
import type { TrackPoint } from '../session';
import { calculateSpeedKmh } from '../units';
import type { RunWorkout } from '../workout';
import type { Coordinates } from './fix';
import { getPhase } from './phases';
import { createTrackPoint, findDistanceM, TRACK_INTERVAL_S, type TrackSample } from './track';

const RECENT_SAMPLE_COUNT = SUSTAINED_WINDOW_S / TRACK_INTERVAL_S + 2;

/** The part of the odometer that a checkpoint keeps. */
export const odometerTotalsSchema = z.object({
  /** The active time up to which distance has been measured. */
  measuredS: z.number().nonnegative(),
  distanceM: z.number().nonnegative(),
  /** The cumulative distance at the end of each phase before `measuredS`. */
  phaseEndsM: z.array(z.number().nonnegative()),
  bestSustainedSpeedKmh: z.number().nonnegative().nullable(),
});
export type OdometerTotals = z.infer<typeof odometerTotalsSchema>;

/** Assigns distance to active time. Its size does not grow with the run. */
export interface Odometer extends OdometerTotals {
  /** The active time since which there has been no pause, recovery phase or fix gap. */
  continuousSinceS: number;
  /** The last `SUSTAINED_WINDOW_S` of the track. */
  recentSamples: TrackSample[];
}

/** Returns an odometer whose sustained window starts at `activeS`. */
export function startOdometer(totals: OdometerTotals, activeS: number): Odometer {
  return { ...totals, continuousSinceS: activeS, recentSamples: [[activeS, totals.distanceM]] };
}

/** Returns the best sustained speed, including the window that ends at `endS`. */
export function findBestSustainedSpeedKmh(
  odometer: Odometer,
  workout: RunWorkout,
  endS: number,
): number | null {
  const phase = getPhase(workout, odometer.phaseEndsM.length);
  const isRecovery = phase.type === 'recovery';
  const startS = endS - SUSTAINED_WINDOW_S;
  if (isRecovery || startS < odometer.continuousSinceS) return odometer.bestSustainedSpeedKmh;
  const windowM = odometer.distanceM - findDistanceM(odometer.recentSamples, startS);
  const speedKmh = calculateSpeedKmh(windowM, SUSTAINED_WINDOW_S);
  return Math.max(speedKmh, odometer.bestSustainedSpeedKmh ?? 0);
}

/**
 * Spreads `stepM` evenly over the active time from `measuredS` to `endS`, stopping at each track
 * point and phase boundary on the way. Returns the new track points, which carry `position`.
 */
export function advanceOdometer(
  previous: Odometer,
  workout: RunWorkout,
  { endS, stepM, position }: { endS: number; stepM: number; position: Coordinates },
): { odometer: Odometer; points: TrackPoint[] } {
  const odometer = { ...previous };
  const points: TrackPoint[] = [];
  while (odometer.measuredS < endS) {
    const phase = getPhase(workout, odometer.phaseEndsM.length);
    const pointS = (Math.floor(odometer.measuredS / TRACK_INTERVAL_S) + 1) * TRACK_INTERVAL_S;
    const timeS = Math.min(endS, pointS, phase.endS);
    const ratio = (timeS - previous.measuredS) / (endS - previous.measuredS);
    odometer.measuredS = timeS;
    odometer.distanceM = previous.distanceM + ratio * stepM;
    odometer.bestSustainedSpeedKmh = findBestSustainedSpeedKmh(odometer, workout, timeS);

    if (timeS === pointS) {
      points.push(createTrackPoint(timeS, odometer.distanceM, position));
      odometer.recentSamples = [
        ...odometer.recentSamples.slice(1 - RECENT_SAMPLE_COUNT),
        [timeS, odometer.distanceM],
      ];
    }
    if (timeS === phase.endS) {
      odometer.phaseEndsM = [...odometer.phaseEndsM, odometer.distanceM];
      if (phase.type === 'recovery') {
        odometer.continuousSinceS = Math.max(odometer.continuousSinceS, timeS);
      }
    }
  }
  return { odometer, points };
}
