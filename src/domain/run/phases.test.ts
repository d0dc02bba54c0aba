import type { RunWorkout } from '../workout';
import { findPhase, getPlannedDurationS } from './phases';

const INTERVALS: RunWorkout = {
  mode: 'intervals',
  targetSpeedKmh: 12,
  workS: 60,
  recoveryS: 30,
  repeats: 2,
};

describe('findPhase', () => {
  it.each([
    [0, { index: 0, type: 'work', startS: 0, endS: 60 }],
    [60, { index: 1, type: 'recovery', startS: 60, endS: 90 }],
    [149.9, { index: 2, type: 'work', startS: 90, endS: 150 }],
    [150, { index: 3, type: 'free', startS: 150, endS: Infinity }],
  ])('at %d s gives %j', (activeS, expected) => {
    expect(findPhase(INTERVALS, activeS)).toEqual(expected);
  });

  it('gives one endless phase for an open run', () => {
    expect(findPhase({ mode: 'open' }, 500)).toMatchObject({ type: 'free', startS: 0 });
  });
});

it('plans no recovery after the last repeat', () => {
  expect(getPlannedDurationS(INTERVALS)).toBe(150);
});
