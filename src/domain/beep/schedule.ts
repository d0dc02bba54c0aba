import { findStageForSpeed, getShuttleDurationS, type Protocol } from '../protocol';
import { compareScores, type Score } from '../score';
import type { RhythmWorkout } from '../workout';

/** Times are relative to the start of the repeat. */
interface ScheduledShuttle extends Score {
  /** The number of shuttles in this level, or in the repeat when the level is held. */
  shuttleCount: number;
  startS: number;
  endS: number;
}

/** When every beep of a session sounds. A rising schedule is one repeat with no recovery. */
export interface BeepSchedule {
  /** The shuttles of one repeat. Never empty. */
  shuttles: ScheduledShuttle[];
  workS: number;
  recoveryS: number;
  repeats: number;
  /** Time of the last beep. There is no recovery after the last repeat. */
  durationS: number;
}

/** Where a session is at one instant. Times are session time. */
export interface BeepPosition {
  phase: 'work' | 'recovery' | 'complete';
  repeatIndex: number;
  /** The shuttle being run; outside the work phase, the last one completed. */
  current: ScheduledShuttle;
  /** Counted from the start of the session, across repeats. */
  completedShuttleCount: number;
  previousBeepS: number;
  nextBeepS: number;
}

/** Absorbs floating-point error, so that a position computed for a beep is never before it. */
const TOLERANCE_S = 1e-6;

function listShuttles(
  protocol: Protocol,
  level: number,
  shuttleCount: number,
  levelStartS: number,
): ScheduledShuttle[] {
  const durationS = getShuttleDurationS(protocol, level);
  return Array.from({ length: shuttleCount }, (_, index) => ({
    level,
    shuttle: index + 1,
    shuttleCount,
    startS: levelStartS + index * durationS,
    endS: levelStartS + (index + 1) * durationS,
  }));
}

function createSchedule(
  shuttles: ScheduledShuttle[],
  recoveryS: number,
  repeats: number,
): BeepSchedule {
  const workS = getShuttle(shuttles, shuttles.length - 1).endS;
  const durationS = repeats * workS + (repeats - 1) * recoveryS;
  return { shuttles, workS, recoveryS, repeats, durationS };
}

function getShuttle(shuttles: ScheduledShuttle[], index: number): ScheduledShuttle {
  const shuttle = shuttles[index];
  if (!shuttle) throw new RangeError(`The schedule has no shuttle at index ${index}`);
  return shuttle;
}

/** Returns the protocol from `startLevel` to its end. From level 1, that is the Formal Test. */
export function createRisingSchedule(protocol: Protocol, startLevel = 1): BeepSchedule {
  const shuttles: ScheduledShuttle[] = [];
  for (const stage of protocol.stages.slice(startLevel - 1)) {
    const levelStartS = shuttles.at(-1)?.endS ?? 0;
    shuttles.push(...listShuttles(protocol, stage.level, stage.shuttles, levelStartS));
  }
  return createSchedule(shuttles, 0, 1);
}

export function createRhythmSchedule(protocol: Protocol, workout: RhythmWorkout): BeepSchedule {
  if (workout.mode === 'rising') return createRisingSchedule(protocol, workout.startLevel);
  const stage = findStageForSpeed(protocol, workout.targetSpeedKmh);
  if (!stage) {
    throw new RangeError(
      `targetSpeedKmh ${workout.targetSpeedKmh} is below level 1 of protocol ${protocol.id}`,
    );
  }
  const shuttleDurationS = getShuttleDurationS(protocol, stage.level);
  const shuttleCount = Math.ceil((workout.workS - TOLERANCE_S) / shuttleDurationS);
  const shuttles = listShuttles(protocol, stage.level, shuttleCount, 0);
  return createSchedule(shuttles, workout.repeats > 1 ? workout.recoveryS : 0, workout.repeats);
}

/** Returns the position at `positionS`. A shuttle is completed from the instant of its beep. */
export function getBeepPosition(schedule: BeepSchedule, positionS: number): BeepPosition {
  const { shuttles, workS, recoveryS, repeats } = schedule;
  const timeS = Math.max(0, positionS) + TOLERANCE_S;
  const repeatIndex = Math.min(Math.floor(timeS / (workS + recoveryS)), repeats - 1);
  const repeatStartS = repeatIndex * (workS + recoveryS);
  const index = shuttles.findIndex(({ endS }) => repeatStartS + endS > timeS);
  if (index >= 0) {
    const current = getShuttle(shuttles, index);
    return {
      phase: 'work',
      repeatIndex,
      current,
      completedShuttleCount: repeatIndex * shuttles.length + index,
      previousBeepS: repeatStartS + current.startS,
      nextBeepS: repeatStartS + current.endS,
    };
  }
  const isComplete = repeatIndex === repeats - 1;
  return {
    phase: isComplete ? 'complete' : 'recovery',
    repeatIndex,
    current: getShuttle(shuttles, shuttles.length - 1),
    completedShuttleCount: (repeatIndex + 1) * shuttles.length,
    previousBeepS: repeatStartS + workS,
    nextBeepS: repeatStartS + workS + (isComplete ? 0 : recoveryS),
  };
}

/** Returns the level and shuttle of the last of `completedShuttleCount` shuttles, or null for 0. */
export function findLastCompleted(
  schedule: BeepSchedule,
  completedShuttleCount: number,
): Score | null {
  if (completedShuttleCount === 0) return null;
  const index = (completedShuttleCount - 1) % schedule.shuttles.length;
  const { level, shuttle } = getShuttle(schedule.shuttles, index);
  return { level, shuttle };
}

/** Returns how many shuttles of a rising `schedule` are at or below `score`. */
export function countShuttlesTo(schedule: BeepSchedule, score: Score): number {
  return schedule.shuttles.filter((shuttle) => compareScores(shuttle, score) <= 0).length;
}

/** Returns the lowest and highest level among the first `playedShuttleCount` shuttles. */
export function getPlayedLevels(
  { shuttles }: BeepSchedule,
  playedShuttleCount: number,
): { startLevel: number; endLevel: number } {
  const lastIndex = Math.max(0, Math.min(playedShuttleCount, shuttles.length) - 1);
  return {
    startLevel: getShuttle(shuttles, 0).level,
    endLevel: getShuttle(shuttles, lastIndex).level,
  };
}
