/** Pulse `index` is due at `originMs + index × intervalMs`, so timer lateness never accumulates. */
export interface PulseSchedule {
  originMs: number;
  intervalMs: number;
  nextIndex: number;
}

/** A pulse later than this would be felt off the beat, so it is skipped. */
const MAX_LATENESS_MS = 50;

/** Returns a schedule whose first pulse is due at `originMs`. */
export function createPulseSchedule(originMs: number, cadenceSpm: number): PulseSchedule {
  return { originMs, intervalMs: 60_000 / cadenceSpm, nextIndex: 0 };
}

export function getNextDeadlineMs({ originMs, intervalMs, nextIndex }: PulseSchedule): number {
  return originMs + nextIndex * intervalMs;
}

/**
 * Consumes the next deadline and every other that has passed by `nowMs`. `isOnTime` says whether
 * the last of them may still be played; the earlier ones never are.
 */
export function advancePulseSchedule(
  schedule: PulseSchedule,
  nowMs: number,
): { schedule: PulseSchedule; isOnTime: boolean } {
  const { originMs, intervalMs, nextIndex } = schedule;
  const dueIndex = Math.max(nextIndex, Math.floor((nowMs - originMs) / intervalMs));
  const latenessMs = nowMs - (originMs + dueIndex * intervalMs);
  return {
    schedule: { ...schedule, nextIndex: dueIndex + 1 },
    isOnTime: latenessMs <= MAX_LATENESS_MS,
  };
}

/** Keeps the phase: the remaining fraction of the current step is played at `cadenceSpm`. */
export function changeCadence(
  schedule: PulseSchedule,
  nowMs: number,
  cadenceSpm: number,
): PulseSchedule {
  const remainingFraction = (getNextDeadlineMs(schedule) - nowMs) / schedule.intervalMs;
  return createPulseSchedule(nowMs + (remainingFraction * 60_000) / cadenceSpm, cadenceSpm);
}
