import type { Clock } from '../../src/services/clock';

export interface ManualClock extends Clock {
  /** Advances time, running each due timer at its own deadline. */
  advance(durationMs: number): void;
  /** Advances time with the JavaScript thread blocked; overdue timers run at the end. */
  suspend(durationMs: number): void;
  /** Changes wall time only, like a clock adjustment or device sleep. */
  shiftWallTime(offsetMs: number): void;
}

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

export const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 13, 9);

/** Returns a clock that moves only on request. `getLatencyMs` delays each timer's callback. */
export function createManualClock(
  startTimeMs = DEFAULT_START_TIME_MS,
  getLatencyMs = (): number => 0,
): ManualClock {
  const timers = new Set<Timer>();
  let monotonicTimeMs = 0;
  let wallOffsetMs = startTimeMs;

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.deadlineMs <= endMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs)[0];
  }

  function advance(durationMs: number): void {
    const endMs = monotonicTimeMs + durationMs;
    for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
      timers.delete(timer);
      monotonicTimeMs = Math.max(monotonicTimeMs, timer.deadlineMs);
      timer.callback();
    }
    monotonicTimeMs = Math.max(monotonicTimeMs, endMs);
  }

  return {
    getWallTimeMs: () => Math.round(wallOffsetMs + monotonicTimeMs),
    getMonotonicTimeMs: () => monotonicTimeMs,
    startTimer(callback, delayMs) {
      const timer = { deadlineMs: monotonicTimeMs + delayMs + getLatencyMs(), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance,
    suspend(durationMs) {
      monotonicTimeMs += durationMs;
      advance(0);
    },
    shiftWallTime(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
