import * as fc from 'fast-check';

import { createManualClock } from '../../dev/fakes/manualClock';
import { cadenceQuick } from '../domain/cadence';
import { HOUR_MS } from '../domain/calendar';
import { createPulseTimer } from './pulseTimer';

function setUpTimer(latenciesMs = [0]) {
  let timerCount = 0;
  const clock = createManualClock(0, () => latenciesMs[timerCount++ % latenciesMs.length]);
  const pulseTimesMs: number[] = [];
  const timer = createPulseTimer(clock, () => pulseTimesMs.push(clock.getMonotonicTimeMs()));
  return { clock, timer, pulseTimesMs };
}

function getWorstErrorMs(pulseTimesMs: number[], cadenceSpm: number): number {
  const errorsMs = pulseTimesMs.map((timeMs, index) => timeMs - (index * 60_000) / cadenceSpm);
  return Math.max(...errorsMs.map(Math.abs));
}

function getIntervalsMs(timesMs: number[]): number[] {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

describe('with callbacks 0 to 15 ms late', () => {
  const latenciesMs = fc.sample(fc.noBias(fc.integer({ min: 0, max: 15 })), {
    seed: 1,
    numRuns: 997,
  });

  it('plays 180 pulses in the first minute of the Quick Guide at 10 km/h', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer(latenciesMs);
    timer.setCadence(cadenceQuick(10));
    clock.advance(59_999);
    expect(pulseTimesMs).toHaveLength(180);
  });

  it.each([60, 171, 180, 260])('loses no pulse in an hour at %d steps per minute', (cadenceSpm) => {
    const { clock, timer, pulseTimesMs } = setUpTimer(latenciesMs);
    timer.setCadence(cadenceSpm);
    clock.advance(HOUR_MS - 1);
    expect(pulseTimesMs).toHaveLength(cadenceSpm * 60);
  });

  it.each([60, 171, 180, 260])(
    'keeps every pulse of an hour within 20 ms of its deadline at %d steps per minute',
    (cadenceSpm) => {
      const { clock, timer, pulseTimesMs } = setUpTimer(latenciesMs);
      timer.setCadence(cadenceSpm);
      clock.advance(HOUR_MS);
      expect(getWorstErrorMs(pulseTimesMs, cadenceSpm)).toBeLessThanOrEqual(20);
    },
  );

  it('neither doubles nor drops a step when the cadence changes at any moment', () => {
    const change = fc.record({
      cadenceSpm: fc.integer({ min: 150, max: 200 }),
      durationMs: fc.integer({ min: 50, max: 3000 }),
    });
    fc.assert(
      fc.property(fc.array(change, { minLength: 2, maxLength: 30 }), (changes) => {
        const { clock, timer, pulseTimesMs } = setUpTimer(latenciesMs);
        for (const { cadenceSpm, durationMs } of changes) {
          timer.setCadence(cadenceSpm);
          clock.advance(durationMs);
        }
        // Steps last 300 to 400 ms; a change can restart one late timer, adding 15 ms to 15 ms.
        return getIntervalsMs(pulseTimesMs).every((ms) => ms >= 300 - 35 && ms <= 400 + 35);
      }),
      { seed: 1 },
    );
  });
});

describe('createPulseTimer', () => {
  it('gives the first interval its full length', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer();
    timer.setCadence(180);
    clock.advance(400);
    expect(pulseTimesMs.map(Math.round)).toEqual([0, 333]);
  });

  it('skips the pulses missed while the thread was blocked, and resumes on the beat', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer();
    timer.setCadence(180);
    clock.advance(1100);
    clock.suspend(1000);
    clock.advance(300);
    expect(pulseTimesMs.map(Math.round)).toEqual([0, 333, 667, 1000, 2333]);
  });

  it('plays the rest of a step at the new cadence', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer();
    timer.setCadence(150);
    clock.advance(200);
    timer.setCadence(200);
    clock.advance(500);
    expect(pulseTimesMs).toEqual([0, 350, 650]);
  });

  it('plays one pulse per deadline when timers fire slightly early', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer([-1]);
    timer.setCadence(150);
    clock.advance(1000);
    expect(pulseTimesMs).toEqual([0, 399, 799]);
  });

  it('plays nothing after it is stopped', () => {
    const { clock, timer, pulseTimesMs } = setUpTimer();
    timer.setCadence(180);
    timer.setCadence(null);
    clock.advance(5000);
    expect(pulseTimesMs).toEqual([0]);
  });
});
