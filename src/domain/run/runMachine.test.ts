import * as fc from 'fast-check';

import { createStraightTrack, removeFixes, type Leg } from '../../../dev/fakes/straightTrack';
import type { TrackPoint } from '../session';
import { calculatePaceS } from '../units';
import type { RunWorkout } from '../workout';
import type { Fix } from './fix';
import {
  applyRunEvent,
  getCurrentSpeedKmh,
  getRunProgress,
  restoreRun,
  startRun,
  type RunEvent,
  type RunState,
} from './runMachine';
import { getRunResult, type RunResult } from './runResult';

const OPEN: RunWorkout = { mode: 'open' };

function createIntervals(workS: number, recoveryS: number, repeats: number): RunWorkout {
  return { mode: 'intervals', targetSpeedKmh: 14, workS, recoveryS, repeats };
}

function createPause(startS: number, endS: number): RunEvent[] {
  return [
    { type: 'pause', timeMs: startS * 1000 },
    { type: 'resume', timeMs: endS * 1000 },
  ];
}

function getTimeMs(event: RunEvent): number {
  return event.type === 'fix' ? event.fix.timestampMs : event.timeMs;
}

function replayEvents(
  initialState: RunState,
  fixes: Fix[],
  otherEvents: RunEvent[] = [],
): { state: RunState; track: TrackPoint[] } {
  const events = [...fixes.map((fix) => ({ type: 'fix' as const, fix })), ...otherEvents];
  let state = initialState;
  const track: TrackPoint[] = [];
  for (const event of events.sort((first, second) => getTimeMs(first) - getTimeMs(second))) {
    const transition = applyRunEvent(state, event);
    state = transition.state;
    track.push(...transition.points);
  }
  return { state, track };
}

function recordRun(fixes: Fix[], workout = OPEN, otherEvents: RunEvent[] = []): RunResult {
  const { state } = replayEvents(startRun(workout, 0), fixes, otherEvents);
  return getRunResult(state, fixes.at(-1)?.timestampMs ?? 0);
}

describe('pause', () => {
  const fixes = createStraightTrack([100, 3.2], [60, 1.5], [100, 3.2]);

  it('excludes paused time and paused movement', () => {
    const result = recordRun(fixes, OPEN, createPause(100, 160));
    expect(result).toMatchObject({ distanceM: 640, durationS: 200 });
  });

  it('excludes paused movement when the signal was lost during the pause', () => {
    const result = recordRun(removeFixes(fixes, 100, 170), OPEN, createPause(100, 160));
    expect(result.distanceM).toBe(608);
  });

  it('counts a fix from before the pause that arrives after it', () => {
    const { state } = replayEvents(
      startRun(OPEN, 0),
      fixes.slice(0, 96),
      createPause(100, 160).slice(0, 1),
    );
    const lateState = replayEvents(state, fixes.slice(96, 110)).state;
    expect(getRunResult(lateState, 110_000).distanceM).toBe(320);
  });
});

describe('start', () => {
  it('excludes movement during the countdown', () => {
    const { state } = replayEvents(startRun(OPEN, 5000), createStraightTrack([105, 3]));
    expect(getRunResult(state, 105_000)).toMatchObject({ distanceM: 300, durationS: 100 });
  });

  it('continues a restored run without the time or distance in between', () => {
    const fixes = createStraightTrack([500, 3]);
    const { state } = replayEvents(startRun(OPEN, 0), fixes.slice(0, 101));
    const restored = restoreRun(OPEN, getRunProgress(state, 100_000), 390_000);
    const resumed = replayEvents(restored, fixes.slice(390), [{ type: 'resume', timeMs: 400_000 }]);
    expect(getRunResult(resumed.state, 500_000)).toMatchObject({ distanceM: 600, durationS: 200 });
  });
});

describe('current pace', () => {
  const unevenLegs = Array.from({ length: 60 }, (_, index): Leg => [1, index % 2 ? 3.83 : 2.83]);
  const fixes = createStraightTrack(...unevenLegs, [40, 4]);

  function getMaxPaceErrorS(startS: number, endS: number, expectedPaceS: number): number {
    const errorsS = fixes.slice(startS, endS + 1).map(({ timestampMs }) => {
      const { state } = replayEvents(startRun(OPEN, 0), fixes.slice(0, timestampMs / 1000 + 1));
      const paceS = calculatePaceS(getCurrentSpeedKmh(state, timestampMs) ?? 0, 'metric');
      return Math.abs(paceS - expectedPaceS);
    });
    return Math.max(...errorsS);
  }

  it('stays steady while the measured speed alternates', () => {
    expect(getMaxPaceErrorS(15, 60, 300)).toBeLessThan(10);
  });

  it('follows a change of speed within 20 s', () => {
    expect(getMaxPaceErrorS(80, 100, 250)).toBeLessThan(10);
  });

  it('does not carry the recovery pace into a work phase', () => {
    const track = createStraightTrack([60, 4], [60, 2], [5, 4]);
    const { state } = replayEvents(startRun(createIntervals(60, 60, 2), 0), track);
    expect(getCurrentSpeedKmh(state, 125_000)).toBeCloseTo(14.4, 1);
  });

  it('is unknown once the signal is lost', () => {
    const { state } = replayEvents(startRun(OPEN, 0), createStraightTrack([60, 3]));
    expect(getCurrentSpeedKmh(state, 71_000)).toBeNull();
  });
});

describe('phases', () => {
  it('measures work and jogged recovery separately', () => {
    const legs = Array.from({ length: 7 }, (_, index): Leg => [60, index % 2 ? 2 : 4]);
    const work = { type: 'work', durationS: 60, distanceM: 240 };
    const recovery = { type: 'recovery', durationS: 60, distanceM: 120 };
    expect(recordRun(createStraightTrack(...legs), createIntervals(60, 60, 4))).toMatchObject({
      distanceM: 1320,
      phases: [work, recovery, work, recovery, work, recovery, work],
    });
  });

  it('records a free phase after the end of a steady workout', () => {
    const workout: RunWorkout = { mode: 'steady', targetSpeedKmh: 11, workS: 62 };
    expect(recordRun(createStraightTrack([100, 3]), workout).phases).toEqual([
      { type: 'work', durationS: 62, distanceM: 186 },
      { type: 'free', durationS: 38, distanceM: 114 },
    ]);
  });

  it('adds up to the duration and distance of any run', () => {
    const durationS = fc.integer({ min: 10, max: 90 });
    fc.assert(
      fc.property(
        durationS,
        durationS,
        fc.integer({ min: 5, max: 300 }),
        (workS, recoveryS, totalS) => {
          const { phases } = recordRun(
            createStraightTrack([totalS, 3]),
            createIntervals(workS, recoveryS, 3),
          );
          expect(phases.reduce((sumS, phase) => sumS + phase.durationS, 0)).toBe(totalS);
          expect(phases.reduce((sumM, phase) => sumM + (phase.distanceM ?? 0), 0)).toBeCloseTo(
            3 * totalS,
            -0.3,
          );
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('best sustained speed', () => {
  it('is the speed of the fastest 360 s', () => {
    const result = recordRun(createStraightTrack([120, 2.5], [360, 3.5], [120, 2.5]));
    expect(result.bestSustainedSpeedKmh).toBeCloseTo(12.6, 2);
  });

  it('needs the full 360 s', () => {
    expect(recordRun(createStraightTrack([359, 3])).bestSustainedSpeedKmh).toBeNull();
  });

  it('exists for a run stopped at 6:00, just after its last fix', () => {
    const { state } = replayEvents(startRun(OPEN, 0), createStraightTrack([359, 3]));
    expect(getRunResult(state, 360_000).eligible).toBe(true);
  });

  it('does not span a pause', () => {
    const result = recordRun(createStraightTrack([600, 3]), OPEN, createPause(300, 302));
    expect(result.bestSustainedSpeedKmh).toBeNull();
  });

  it('can continue from the last work phase into the free phase', () => {
    const result = recordRun(createStraightTrack([700, 3]), createIntervals(300, 10, 2));
    expect(result.bestSustainedSpeedKmh).toBeCloseTo(10.8, 1);
  });

  it('does not span a recovery phase', () => {
    expect(recordRun(createStraightTrack([610, 3]), createIntervals(300, 10, 2)).eligible).toBe(
      false,
    );
  });

  it('does not come from a long recovery phase', () => {
    expect(recordRun(createStraightTrack([500, 3]), createIntervals(60, 400, 2)).eligible).toBe(
      false,
    );
  });

  it('comes from a later work phase of exactly 360 s', () => {
    const track = createStraightTrack([360, 3], [33, 2], [360, 4], [33, 2]);
    expect(recordRun(track, createIntervals(360, 33, 3)).bestSustainedSpeedKmh).toBeCloseTo(
      14.4,
      1,
    );
  });

  it.each([
    [10, true],
    [11, false],
  ])('with a fix gap of %i s, gives eligible = %s', (gapS, expected) => {
    const fixes = removeFixes(createStraightTrack([600, 3]), 300, 300 + gapS);
    expect(recordRun(fixes).eligible).toBe(expected);
  });
});

describe('GPS quality', () => {
  const fixes = createStraightTrack([600, 3]);

  it('is good with accurate fixes', () => {
    expect(recordRun(fixes).gpsQuality).toBe('good');
  });

  it('stays good while a standing phone repeats its position', () => {
    expect(recordRun(createStraightTrack([100, 3], [100, 0])).gpsQuality).toBe('good');
  });

  it('is poor when over 10% of the time has no fix', () => {
    expect(recordRun(removeFixes(fixes, 400, 470)).gpsQuality).toBe('poor');
  });

  it.each([{ accuracyM: 21 }, { accuracyM: null }, { mocked: true }])(
    'is poor with %j',
    (change) => {
      expect(recordRun(fixes.map((fix) => ({ ...fix, ...change }))).gpsQuality).toBe('poor');
    },
  );

  it('is none, with no distance, when no second fix confirms the first', () => {
    const { state } = replayEvents(startRun(OPEN, 0), fixes.slice(1, 2));
    expect(getRunResult(state, 600_000)).toMatchObject({
      durationS: 600,
      distanceM: null,
      gpsQuality: 'none',
      eligible: false,
    });
  });
});

describe('track', () => {
  it('has one point per 5 s of active time, across a gap too', () => {
    const { track } = replayEvents(
      startRun(OPEN, 0),
      removeFixes(createStraightTrack([27, 3]), 8, 22),
    );
    expect(track.map(([activeS, distanceM]) => [activeS, Math.round(distanceM)])).toEqual([
      [5, 15],
      [10, 30],
      [15, 45],
      [20, 60],
      [25, 75],
    ]);
  });

  it('stays out of the state, whose size does not grow with the run', () => {
    const getStateSize = (durationS: number): number =>
      JSON.stringify(replayEvents(startRun(OPEN, 0), createStraightTrack([durationS, 3])).state)
        .length;
    expect(getStateSize(3600)).toBeLessThan(1.2 * getStateSize(600));
  });
});
