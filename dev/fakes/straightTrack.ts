import { METRES_PER_DEGREE, type Fix } from '../../src/domain/run/fix';

export type Leg = [durationS: number, speedMps: number];

/** Returns an exact fix per second along the equator, from `timestampMs` 0 to the end of `legs`. */
export function createStraightTrack(...legs: Leg[]): Fix[] {
  const speedsMps = legs.flatMap(([durationS, speedMps]) =>
    Array<number>(durationS).fill(speedMps),
  );
  let eastM = 0;
  return [speedsMps[0] ?? 0, ...speedsMps].map((speedMps, timeS) => {
    if (timeS > 0) eastM += speedMps;
    const longitude = eastM / METRES_PER_DEGREE;
    return { timestampMs: timeS * 1000, latitude: 0, longitude, accuracyM: 5, speedMps };
  });
}

export function shiftFixNorth(fix: Fix, offsetM: number): Fix {
  return { ...fix, latitude: fix.latitude + offsetM / METRES_PER_DEGREE };
}

/** Removes the fixes after `startS` and before `endS`. */
export function removeFixes(fixes: Fix[], startS: number, endS: number): Fix[] {
  return fixes.filter((fix) => fix.timestampMs <= startS * 1000 || fix.timestampMs >= endS * 1000);
}
