import { COUNTDOWN_S } from '../audio/cueTrack';
import type { BeepState } from './beepMachine';
import { getBeepPosition, type BeepPosition } from './schedule';

/** What the live screen shows: the schedule's position, with the countdown as a phase. */
export interface BeepDisplay extends Omit<BeepPosition, 'phase'> {
  phase: BeepPosition['phase'] | 'countdown';
  /** Time until the next beep. */
  remainingS: number;
}

export function getBeepDisplay({ schedule, positionS, startS }: BeepState): BeepDisplay {
  const position = getBeepPosition(schedule, Math.max(positionS, startS));
  if (positionS >= startS) {
    return { ...position, remainingS: Math.max(0, position.nextBeepS - positionS) };
  }
  return {
    ...position,
    phase: 'countdown',
    previousBeepS: startS - COUNTDOWN_S,
    nextBeepS: startS,
    remainingS: startS - positionS,
  };
}

/** Returns the fraction of the time between two beeps that has passed `aheadS` from now. */
export function getBeepProgress(display: BeepDisplay, aheadS = 0): number {
  if (display.phase === 'complete') return 1;
  return 1 - (display.remainingS - aheadS) / (display.nextBeepS - display.previousBeepS);
}
