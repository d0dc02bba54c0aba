import { calculateReadinessSpeedKmh } from '../benchmark';
import { SUSTAINED_WINDOW_S } from '../eligibility';
import { getSessionExactness, type Goal } from '../goal';
import { getStage, type Protocol } from '../protocol';
import type { Score } from '../score';
import { SPEED_RANGE_KMH, type PracticeWorkout } from '../workout';
import type { ScheduledWeek } from './schedule';

export type Prescription =
  | { type: 'easyRun' | 'intervals' | 'beepRhythm' | 'sixMinuteRun'; workout: PracticeWorkout }
  | { type: 'formalTest'; workout: null };
export type WorkoutType = Prescription['type'];

export type WeekKind = 'baseline' | 'build' | 'taper';

interface Repeats {
  workS: number;
  recoveryS: number;
  repeats: number;
}

/** The easy speed while there is no baseline: a slow jog. */
export const INTRODUCTORY_SPEED_KMH = 7;
const INTRODUCTORY_LEVEL = 2;
const EASY_SPEED_RATIO = 2 / 3;
const LIGHT_RUN_S = 900;
const LIGHT_REPEATS: Repeats = { workS: 30, recoveryS: 60, repeats: 4 };
/** Up to this level, easy runs are shorter and recoveries longer. */
const MAX_NOVICE_LEVEL = 4;
const MAX_INTERMEDIATE_LEVEL = 8;
/** Nothing is known about the runner yet, so the guide pace of the baseline run is limited. */
const MAX_SIX_MINUTE_SPEED_KMH = 12;

const FORMAL_TEST: Prescription = { type: 'formalTest', workout: null };

/** Returns the readiness speed of `level`, within the range that a practice accepts. */
function getRouteSpeedKmh(protocol: Protocol, level: number): number {
  const speedKmh = Math.min(calculateReadinessSpeedKmh(protocol, level), SPEED_RANGE_KMH.max);
  return Math.round(speedKmh * 100) / 100;
}

function getEasySpeedKmh(protocol: Protocol, level: number): number {
  return Math.round(getRouteSpeedKmh(protocol, level) * EASY_SPEED_RATIO * 10) / 10;
}

function getEasyDurationS(level: number): number {
  if (level <= MAX_NOVICE_LEVEL) return 1200;
  return level <= MAX_INTERMEDIATE_LEVEL ? 1500 : 1800;
}

/** Speed rises with each level, and the number of repeats in the second half of a level. */
function getBuildRepeats(protocol: Protocol, target: Score, baseRepeatCount: number): Repeats {
  const isSecondHalf = target.shuttle > getStage(protocol, target.level).shuttles / 2;
  return {
    workS: 60,
    recoveryS: target.level <= MAX_NOVICE_LEVEL ? 90 : 60,
    repeats: baseRepeatCount + (isSecondHalf ? 2 : 0),
  };
}

function createEasyRun(targetSpeedKmh: number, workS: number): Prescription {
  return { type: 'easyRun', workout: { mode: 'steady', targetSpeedKmh, workS } };
}

function createIntervals(protocol: Protocol, level: number, repeats: Repeats): Prescription {
  const targetSpeedKmh = getRouteSpeedKmh(protocol, level);
  return { type: 'intervals', workout: { mode: 'intervals', targetSpeedKmh, ...repeats } };
}

function createRhythm(
  goal: Goal,
  protocol: Protocol,
  level: number,
  repeats: Repeats,
): Prescription {
  return {
    type: 'beepRhythm',
    workout: {
      mode: 'beepRhythm',
      targetSpeedKmh: getStage(protocol, level).speedKmh,
      ...repeats,
      protocolId: protocol.id,
      exactness: getSessionExactness(goal, protocol),
      notation: goal.notation,
    },
  };
}

function createSixMinuteRun(goal: Goal, protocol: Protocol): Prescription {
  const goalSpeedKmh = getRouteSpeedKmh(protocol, goal.targetLevel);
  const targetSpeedKmh = Math.min(goalSpeedKmh, MAX_SIX_MINUTE_SPEED_KMH);
  return {
    type: 'sixMinuteRun',
    workout: { mode: 'steady', targetSpeedKmh, workS: SUSTAINED_WINDOW_S },
  };
}

export function allowsFormalTest(goal: Goal, protocol: Protocol): boolean {
  return getSessionExactness(goal, protocol) === 'EXACT';
}

/** The week before a due date is never a baseline week: it has no maximal effort. */
export function getWeekKind(week: ScheduledWeek, hasTarget: boolean): WeekKind {
  if (week.endsOnDueDate) return 'taper';
  if (!hasTarget) return 'baseline';
  return week.remainingWeekCount === 0 ? 'taper' : 'build';
}

/** Returns the three workouts of `week` in their suggested order. `target` is null if unknown. */
export function prescribeWorkouts(
  goal: Goal,
  protocol: Protocol,
  week: ScheduledWeek,
  target: Score | null,
): Prescription[] {
  const hasTest = week.isTestWeek && allowsFormalTest(goal, protocol);
  const isTaper = getWeekKind(week, target !== null) === 'taper';

  if (target === null) {
    const easyRun = createEasyRun(INTRODUCTORY_SPEED_KMH, LIGHT_RUN_S);
    const rhythm = createRhythm(goal, protocol, INTRODUCTORY_LEVEL, LIGHT_REPEATS);
    if (isTaper) return [rhythm, easyRun, easyRun];
    return [
      easyRun,
      rhythm,
      allowsFormalTest(goal, protocol) ? FORMAL_TEST : createSixMinuteRun(goal, protocol),
    ];
  }

  const { level } = target;
  if (isTaper) {
    const intervals = createIntervals(protocol, level, LIGHT_REPEATS);
    const easyRun = createEasyRun(getEasySpeedKmh(protocol, level), LIGHT_RUN_S);
    if (hasTest) return [intervals, easyRun, FORMAL_TEST];
    return [intervals, createRhythm(goal, protocol, level, LIGHT_REPEATS), easyRun];
  }

  return [
    createIntervals(protocol, level, getBuildRepeats(protocol, target, 6)),
    createEasyRun(getEasySpeedKmh(protocol, level), getEasyDurationS(level)),
    hasTest
      ? FORMAL_TEST
      : createRhythm(goal, protocol, level, getBuildRepeats(protocol, target, 4)),
  ];
}
