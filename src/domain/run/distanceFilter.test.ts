import * as fc from 'fast-check';

import { generateTrack, MOVING_SCENARIOS } from '../../../benchmarks/tracks/syntheticTrack';
import { measureDistanceM } from '../../../benchmarks/tracks/trackFile';
import { createStraightTrack, removeFixes, shiftFixNorth } from '../../../dev/fakes/straightTrack';
import { METRES_PER_DEGREE, type Fix } from './fix';

const STEADY_TRACK = createStraightTrack([600, 3]);

function shiftFixes(fixes: Fix[], startIndex: number, endIndex: number, offsetM: number): Fix[] {
  return fixes.map((fix, index) =>
    index >= startIndex && index < endIndex ? shiftFixNorth(fix, offsetM) : fix,
  );
}

function setSpeed(fixes: Fix[], speedMps: number | null): Fix[] {
  return fixes.map((fix) => ({ ...fix, speedMps }));
}

function getErrorRatio(fixes: Fix[], expectedM: number): number {
  return Math.abs(measureDistanceM(fixes) / expectedM - 1);
}

describe('distance filter', () => {
  it('measures an exact track exactly', () => {
    expect(measureDistanceM(STEADY_TRACK)).toBeCloseTo(1800, 0);
  });

  it.each([1, 5])('ignores %i first fixes that are 2 km away', (count) => {
    expect(getErrorRatio(shiftFixes(STEADY_TRACK, 0, count, 2000), 1800)).toBeLessThan(0.02);
  });

  it('ignores the line from a stale first fix', () => {
    const staleFix = { ...shiftFixNorth(STEADY_TRACK[0], 300), timestampMs: -120_000 };
    expect(measureDistanceM([staleFix, ...STEADY_TRACK])).toBeCloseTo(1800, 0);
  });

  it.each([1, 3, 60])('ignores a jump that lasts %i s', (durationS) => {
    expect(measureDistanceM(shiftFixes(STEADY_TRACK, 100, 100 + durationS, 80))).toBeCloseTo(
      1800,
      0,
    );
  });

  it('ignores a short jump that is too sudden for a runner', () => {
    expect(measureDistanceM(shiftFixes(STEADY_TRACK, 100, 101, 8))).toBeCloseTo(1800, 0);
  });

  it('counts a sprint from a standstill without reported speed', () => {
    const fixes = setSpeed(createStraightTrack([60, 0], [20, 6.1]), null);
    expect(measureDistanceM(fixes)).toBeCloseTo(122, 0);
  });

  it('does not count a position that overshoots after a signal gap', () => {
    const fixes = removeFixes(shiftFixes(STEADY_TRACK, 112, 113, 40), 100, 112);
    expect(measureDistanceM(fixes)).toBeCloseTo(1800, 0);
  });

  it.each([
    [4, null],
    [20, 3],
  ])('loses nothing to a position that is stale for %i s, with speed %s', (staleS, speedMps) => {
    const { latitude, longitude } = STEADY_TRACK[100] ?? STEADY_TRACK[0];
    const fixes = STEADY_TRACK.map((fix, index) =>
      index > 100 && index <= 100 + staleS ? { ...fix, latitude, longitude } : fix,
    );
    expect(measureDistanceM(setSpeed(fixes, speedMps))).toBeCloseTo(1800, 0);
  });

  it('measures a track across the antimeridian', () => {
    const fixes = STEADY_TRACK.map((fix, index) => {
      const longitude = 179.99 + (3 * index) / METRES_PER_DEGREE;
      return { ...fix, latitude: 0, longitude: longitude > 180 ? longitude - 360 : longitude };
    });
    expect(measureDistanceM(fixes)).toBeCloseTo(1800, 0);
  });

  it('ignores fixes with an accuracy worse than 50 m', () => {
    const fixes = STEADY_TRACK.map((fix, index) =>
      index % 10 === 5 ? { ...shiftFixNorth(fix, 8), accuracyM: 65 } : fix,
    );
    expect(measureDistanceM(fixes)).toBeCloseTo(1800, 0);
  });

  it('ignores repeated and out-of-order fixes', () => {
    const fixes = STEADY_TRACK.flatMap((fix) => [fix, fix, STEADY_TRACK[0]]);
    expect(measureDistanceM(fixes)).toBeCloseTo(1800, 0);
  });

  it('counts the straight line across a signal gap', () => {
    expect(measureDistanceM(removeFixes(STEADY_TRACK, 100, 220))).toBeCloseTo(1800, 0);
  });

  it('stops counting at the speed of a car', () => {
    expect(measureDistanceM(createStraightTrack([100, 3], [300, 20]))).toBeLessThan(340);
  });

  it('counts no drift while standing', () => {
    const standing = createStraightTrack([200, 0]);
    const fixes = standing.map((fix, index) =>
      shiftFixNorth(fix, index * 0.03 + (index > 120 ? 5 : 0)),
    );
    expect(measureDistanceM(fixes)).toBe(0);
  });

  it('counts under 100 m in ten minutes of standing between tall buildings', () => {
    expect(measureDistanceM(generateTrack('stationary', 'urban', 1).fixes)).toBeLessThan(100);
  });

  it('is not misled by a reported speed that reads 12% low', () => {
    expect(getErrorRatio(setSpeed(STEADY_TRACK, 2.64), 1800)).toBeLessThan(0.001);
  });

  it('treats a speed stuck at 0 as unknown', () => {
    const { fixes } = generateTrack('cityBlocks', 'suburban', 1);
    expect(measureDistanceM(setSpeed(fixes, 0))).toBe(measureDistanceM(setSpeed(fixes, null)));
  });

  it('treats a reported speed that no runner reaches as unknown', () => {
    const { fixes } = generateTrack('oval', 'suburban', 1);
    const faultyFixes = fixes.map((fix, index) =>
      index >= 100 && index < 110 ? { ...fix, speedMps: index / 6 } : fix,
    );
    expect(getErrorRatio(faultyFixes, measureDistanceM(fixes))).toBeLessThan(0.005);
  });

  it.each([0.5, 6])('does not trust a speed stuck at %d m/s', (speedMps) => {
    const { fixes, referenceDistanceM } = generateTrack('cityBlocks', 'suburban', 1);
    expect(getErrorRatio(setSpeed(fixes, speedMps), referenceDistanceM)).toBeLessThan(0.025);
  });

  it.each(MOVING_SCENARIOS)('measures a noisy %s track within 2.5%%', (scenarioName) => {
    const { fixes, referenceDistanceM } = generateTrack(scenarioName, 'open', 1);
    expect(getErrorRatio(fixes, referenceDistanceM)).toBeLessThan(0.025);
  });

  it('gives a finite, non-negative distance for any fixes', () => {
    const fixArbitrary = fc.record({
      timestampMs: fc.integer({ min: 0, max: 60_000 }),
      latitude: fc.double({ min: -0.001, max: 0.001, noNaN: true }),
      longitude: fc.double({ min: -0.001, max: 0.001, noNaN: true }),
      accuracyM: fc.option(fc.integer({ min: 1, max: 100 })),
      speedMps: fc.option(fc.integer({ min: -1, max: 40 })),
    });
    fc.assert(
      fc.property(fc.array(fixArbitrary, { maxLength: 40, size: 'max' }), (fixes) => {
        const distanceM = measureDistanceM(fixes);
        return Number.isFinite(distanceM) && distanceM >= 0;
      }),
      { seed: 1 },
    );
  });
});
