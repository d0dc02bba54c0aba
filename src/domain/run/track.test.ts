import type { TrackPoint } from '../session';
import { calculateSpeedSeries, calculateSplits, completeTrack, createTrackPoint } from './track';

const TRACK: TrackPoint[] = [
  [250, 1000, null, null],
  [750, 2000, null, null],
];

it('rounds a track point to a tenth of a metre', () => {
  const position = { latitude: 55.95123456, longitude: -3.19123456 };
  expect(createTrackPoint(5, 16.666, position)).toEqual([5, 16.7, 55.951235, -3.191235]);
});

describe('calculateSplits', () => {
  it('gives a split per unit and a shorter last one', () => {
    expect(calculateSplits(completeTrack(TRACK, 850, 2400), 1000)).toEqual([
      { distanceM: 1000, durationS: 250 },
      { distanceM: 1000, durationS: 500 },
      { distanceM: 400, durationS: 100 },
    ]);
  });

  it('interpolates a boundary between track points', () => {
    expect(calculateSplits(completeTrack(TRACK, 850, 2400), 1500)[0].durationS).toBe(500);
  });

  it('omits a last split that is too short to have a pace', () => {
    expect(calculateSplits(completeTrack(TRACK, 755, 2020), 1000)).toHaveLength(2);
  });

  it('gives no split for a run without movement', () => {
    expect(calculateSplits(completeTrack([], 60, 0), 1000)).toEqual([]);
  });
});

describe('calculateSpeedSeries', () => {
  it('gives the mean speed of each equal part', () => {
    expect(calculateSpeedSeries(completeTrack(TRACK, 750, 2000), 3)).toEqual([
      { activeS: 125, speedKmh: 14.4 },
      { activeS: 375, speedKmh: 7.2 },
      { activeS: 625, speedKmh: 7.2 },
    ]);
  });

  it('is empty for a run of a few seconds', () => {
    expect(calculateSpeedSeries(completeTrack([], 4, 10), 100)).toEqual([]);
  });
});
