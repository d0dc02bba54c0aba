import { createSystemClock, type Clock } from '../../src/services/clock';

/** Returns a clock that runs `speedFactor` times as fast as the system clock. */
export function createScaledClock(speedFactor: number): Clock {
  const systemClock = createSystemClock();
  const startWallTimeMs = systemClock.getWallTimeMs();
  const startMonotonicTimeMs = systemClock.getMonotonicTimeMs();
  const getElapsedMs = (): number =>
    (systemClock.getMonotonicTimeMs() - startMonotonicTimeMs) * speedFactor;
  return {
    getWallTimeMs: () => Math.round(startWallTimeMs + getElapsedMs()),
    getMonotonicTimeMs: getElapsedMs,
    startTimer: (callback, delayMs) => systemClock.startTimer(callback, delayMs / speedFactor),
  };
}
