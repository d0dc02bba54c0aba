import {
  COUNTDOWN_S,
  createRepeatTrack,
  createSingleTrack,
  type Cue,
  type CueTrack,
} from '../audio/cueTrack';
import { compareScores, type Score } from '../score';
import type { BeepSchedule } from './schedule';

/** The goal sound follows its beep, so that the beep itself sounds like any other. */
const GOAL_DELAY_S = 0.75;

/**
 * Returns the audio of `schedule`: `level` at the start and at each level change, `shuttle` at
 * every other turn, `goal` after the beep that completes `goal`, and `end` as the last beep.
 * Several repeats are one looped repeat, which has `work` and `recovery` instead.
 */
export function createBeepTrack(schedule: BeepSchedule, goal: Score | null = null): CueTrack {
  const turnCues = schedule.shuttles.slice(0, -1).flatMap((shuttle) => {
    const sound = shuttle.shuttle === shuttle.shuttleCount ? 'level' : 'shuttle';
    const cues: Cue[] = [{ sound, timeS: shuttle.endS }];
    if (goal && compareScores(shuttle, goal) === 0) {
      cues.push({ sound: 'goal', timeS: shuttle.endS + GOAL_DELAY_S });
    }
    return cues;
  });
  if (schedule.repeats > 1) return createRepeatTrack(schedule.workS, schedule.recoveryS, turnCues);
  return createSingleTrack([
    { sound: 'level', timeS: 0 },
    ...turnCues,
    { sound: 'end', timeS: schedule.workS },
  ]);
}

/**
 * Returns the latest cue in (`fromS`, `toS`], with its time in session time. Returns null when
 * there is none, or when it is more than `maxLatenessS` before `toS`: after JavaScript was
 * suspended, the cues that it missed are skipped.
 */
export function findDueCue(
  track: CueTrack,
  fromS: number,
  toS: number,
  maxLatenessS: number,
): Cue | null {
  const repeatIndex = track.isLooped ? Math.floor((toS + COUNTDOWN_S) / track.durationS) : 0;
  const repeatStartS = Math.max(0, repeatIndex) * track.durationS;
  const cue = track.cues.findLast(({ timeS }) => repeatStartS + timeS <= toS);
  if (!cue) return null;
  const timeS = repeatStartS + cue.timeS;
  return timeS > fromS && toS - timeS <= maxLatenessS ? { sound: cue.sound, timeS } : null;
}
