import type { Fix } from '../../domain/run/fix';
import type { Services } from '../../services/services';

/** A smaller difference between the two clocks is rounding. */
const MIN_CLOCK_SHIFT_MS = 100;

/** Monotonic time that includes device sleep, which a run without GPS or audio can go through. */
export interface RunClock {
  getTimeMs(): number;
  /** Returns `fix` with its wall-clock timestamp converted to this clock. */
  convertFix(fix: Fix): Fix;
}

export function createRunClock({
  clock,
  appState,
}: Pick<Services, 'clock' | 'appState'>): RunClock {
  let wallOffsetMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  let wasForeground = appState.isForeground();
  let sleepMs = 0;

  function getTimeMs(): number {
    const monotonicMs = clock.getMonotonicTimeMs();
    const shiftMs = clock.getWallTimeMs() - monotonicMs - wallOffsetMs;
    if (Math.abs(shiftMs) >= MIN_CLOCK_SHIFT_MS) {
      wallOffsetMs += shiftMs;
      // In the foreground, or backwards, a shift can only be an adjustment of the wall clock.
      if (shiftMs > 0 && !wasForeground) sleepMs += shiftMs;
    }
    wasForeground = appState.isForeground();
    return monotonicMs + sleepMs;
  }

  return {
    getTimeMs,
    convertFix(fix) {
      const ageMs = Math.max(0, clock.getWallTimeMs() - fix.timestampMs);
      return { ...fix, timestampMs: getTimeMs() - ageMs };
    },
  };
}
