import * as fc from 'fast-check';

import { cadenceQuick, interpolateCadence } from './cadence';

describe('cadenceQuick', () => {
  it.each([
    [4, 162],
    [10, 180],
    [16.5, 199.5],
    [16.67, 200],
    [25, 200],
  ])('gives %d km/h a cadence of %d', (speedKmh, expectedSpm) => {
    expect(cadenceQuick(speedKmh)).toBe(expectedSpm);
  });
});

describe('interpolateCadence', () => {
  const points = [
    { speedKmh: 9, cadenceSpm: 160 },
    { speedKmh: 10, cadenceSpm: 166 },
    { speedKmh: 12, cadenceSpm: 171 },
  ];

  it.each(points)('returns the measured cadence at $speedKmh km/h', ({ speedKmh, cadenceSpm }) => {
    expect(interpolateCadence(points, speedKmh)).toBe(cadenceSpm);
  });

  it.each([
    [9.5, 163],
    [11, 168.5],
  ])('is linear between the two points around %d km/h', (speedKmh, expectedSpm) => {
    expect(interpolateCadence(points, speedKmh)).toBe(expectedSpm);
  });

  it.each([8.99, 12.01, 14, NaN])('returns null at %d km/h, outside the points', (speedKmh) => {
    expect(interpolateCadence(points, speedKmh)).toBeNull();
  });

  it('returns null without points', () => {
    expect(interpolateCadence([], 10)).toBeNull();
  });

  it('accepts a speed that exceeds the range only by floating-point error', () => {
    expect(interpolateCadence(points, 12 + 1e-12)).toBe(171);
  });

  it('gives the same cadence for any order of the points', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(points, { minLength: points.length }),
        fc.double({ min: 8, max: 13, noNaN: true }),
        (shuffledPoints, speedKmh) => {
          expect(interpolateCadence(shuffledPoints, speedKmh)).toBe(
            interpolateCadence(points, speedKmh),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
