export type CancelTimer = () => void;

export interface Clock {
  /** Integer milliseconds since the Unix epoch. Follows adjustments of the device clock. */
  getWallTimeMs(): number;
  /** Milliseconds from an arbitrary origin. Never decreases, and excludes device sleep. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once, no earlier than `delayMs` from now. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export function createSystemClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}

/** Calls `callback` about every `intervalMs`. Callers derive time from the clock, not from calls. */
export function startInterval(clock: Clock, callback: () => void, intervalMs: number): CancelTimer {
  let cancelTimer = clock.startTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
