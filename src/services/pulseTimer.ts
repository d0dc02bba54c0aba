import {
  advancePulseSchedule,
  changeCadence,
  createPulseSchedule,
  getNextDeadlineMs,
  type PulseSchedule,
} from '../domain/guide/pulseSchedule';
import type { CancelTimer, Clock } from './clock';

export interface PulseTimer {
  /** Starts pulses at once, changes their rate without losing the phase, or stops them (null). */
  setCadence(cadenceSpm: number | null): void;
}

/** Returns a stopped, drift-corrected timer that calls `onPulse` once per step. */
export function createPulseTimer(clock: Clock, onPulse: () => void): PulseTimer {
  let running: { cadenceSpm: number; schedule: PulseSchedule; cancel: CancelTimer } | null = null;

  function schedulePulse(cadenceSpm: number, schedule: PulseSchedule): void {
    const delayMs = Math.max(getNextDeadlineMs(schedule) - clock.getMonotonicTimeMs(), 0);
    const cancel = clock.startTimer(() => handleDeadline(cadenceSpm, schedule), delayMs);
    running = { cadenceSpm, schedule, cancel };
  }

  function handleDeadline(cadenceSpm: number, schedule: PulseSchedule): void {
    const result = advancePulseSchedule(schedule, clock.getMonotonicTimeMs());
    schedulePulse(cadenceSpm, result.schedule);
    if (result.isOnTime) onPulse();
  }

  return {
    setCadence(cadenceSpm) {
      if (cadenceSpm === running?.cadenceSpm) return;
      const nowMs = clock.getMonotonicTimeMs();
      running?.cancel();
      if (cadenceSpm === null) running = null;
      else if (running)
        schedulePulse(cadenceSpm, changeCadence(running.schedule, nowMs, cadenceSpm));
      else handleDeadline(cadenceSpm, createPulseSchedule(nowMs, cadenceSpm));
    },
  };
}
