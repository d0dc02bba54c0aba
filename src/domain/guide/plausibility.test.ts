import { hasCadenceDrop, isCadenceLow, isOffTargetSpeed } from './plausibility';

describe('isCadenceLow', () => {
  it('flags a count of one foot at a running speed', () => {
    expect(isCadenceLow({ speedKmh: 10, cadenceSpm: 84 })).toBe(true);
  });

  it('accepts a walking cadence at a walking speed', () => {
    expect(isCadenceLow({ speedKmh: 4, cadenceSpm: 96 })).toBe(false);
  });
});

describe('hasCadenceDrop', () => {
  it.each([
    [180, false],
    [166, false],
    [164, true],
  ])('with 170 and then %d steps per minute is %s', (fasterCadenceSpm, expected) => {
    const points = [
      { speedKmh: 12, cadenceSpm: fasterCadenceSpm },
      { speedKmh: 9, cadenceSpm: 170 },
    ];
    expect(hasCadenceDrop(points)).toBe(expected);
  });
});

describe('isOffTargetSpeed', () => {
  it.each([
    [9.2, true],
    [9.5, false],
    [10.5, false],
    [10.8, true],
  ])('at %d km/h for a target of 10 km/h is %s', (speedKmh, expected) => {
    expect(isOffTargetSpeed(speedKmh, 10)).toBe(expected);
  });
});
