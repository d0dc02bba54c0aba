import { addDays, countDays, getCalendarDate, getDayStartMs, type CalendarDate } from '../calendar';
import type { Goal } from '../goal';
import { getTarget } from '../profile';
import type { Protocol } from '../protocol';
import { compareScores, type Score } from '../score';
import type { Session } from '../session';
import { isTestOnProtocol, MAX_TEST_AGE_DAYS, type Baseline } from './baseline';
import {
  assignSessions,
  FINAL_REST_DAYS,
  findNextWorkout,
  removeLateWorkouts,
  type PlanWorkout,
} from './completion';
import { calculateFinalTarget, calculateNextTarget, countWeeksToGoal } from './progression';
import { replayWeek, type PlanInput, type Progress, type WeekOutcome } from './replay';
import { createSchedule, type ScheduledWeek } from './schedule';
import { getWeekKind, prescribeWorkouts, type WeekKind } from './workouts';

export interface PlanWeek extends ScheduledWeek {
  kind: WeekKind;
  /** A suggestion, never a result or an estimate. Null until there is a baseline. */
  target: Score | null;
  /** Empty for a future week that waits for the baseline. */
  workouts: PlanWorkout[];
  /** Every session that counts as training in this week, planned or not. */
  sessions: Session[];
}

/** Where the targets lead. `beyondPlan` has no due date, so another plan follows this one. */
export type Outlook =
  | { status: 'needsBaseline' | 'building' | 'maintaining' }
  | { status: 'outOfReach' | 'beyondPlan'; finalTarget: Score; extraWeekCount: number };

export interface ActivePlan {
  /** `finalWeek`: the week of the due date. `restDays`: the two days before the due date. */
  phase: 'training' | 'finalWeek' | 'restDays' | 'testDay';
  goal: Goal;
  protocol: Protocol;
  baseline: Baseline | null;
  /** Why the latest test on the protocol is not the baseline. */
  skippedTestReason: 'interrupted' | 'tooOld' | null;
  outlook: Outlook;
  weekCount: number;
  pastWeeks: PlanWeek[];
  currentWeek: PlanWeek;
  /** At most a year of weeks. */
  futureWeeks: PlanWeek[];
  nextWorkout: PlanWorkout | null;
  hasTrainedToday: boolean;
  /** True when last week had too few sessions to build on, so that its target still applies. */
  isTargetRepeated: boolean;
}

export type Plan = ActivePlan | { phase: 'datePassed'; goal: Goal };

function countDaysLeft({ dueDate }: Goal, today: CalendarDate): number {
  return dueDate === null ? Infinity : countDays(today, dueDate);
}

function getPhase(currentWeek: ScheduledWeek, daysLeft: number): ActivePlan['phase'] {
  if (daysLeft === 0) return 'testDay';
  if (daysLeft <= FINAL_REST_DAYS) return 'restDays';
  return currentWeek.endsOnDueDate ? 'finalWeek' : 'training';
}

function createRecordedWeek({ goal, protocol }: PlanInput, outcome: WeekOutcome): PlanWeek {
  const { week, target, trainingSessions } = outcome;
  const prescriptions = prescribeWorkouts(goal, protocol, week, target);
  return {
    ...week,
    kind: getWeekKind(week, target !== null),
    target,
    workouts: assignSessions(prescriptions, trainingSessions, protocol),
    sessions: trainingSessions,
  };
}

function projectWeeks(
  { goal, protocol }: PlanInput,
  weeks: ScheduledWeek[],
  startScore: Score | null,
): PlanWeek[] {
  let target = startScore;
  return weeks.map((week) => {
    target &&= calculateNextTarget(protocol, target, getTarget(goal), week.remainingWeekCount);
    const prescriptions = target ? prescribeWorkouts(goal, protocol, week, target) : [];
    const workouts = assignSessions(prescriptions, [], protocol);
    return { ...week, kind: getWeekKind(week, true), target, workouts, sessions: [] };
  });
}

function getOutlook(
  { goal, protocol }: PlanInput,
  progress: Progress | null,
  currentWeek: PlanWeek,
): Outlook {
  if (!progress) return { status: 'needsBaseline' };
  const goalScore = getTarget(goal);
  if (compareScores(progress.baseline.score, goalScore) >= 0) return { status: 'maintaining' };
  // Targets do not rise in the last week.
  const buildWeekCount = Math.max(0, currentWeek.remainingWeekCount - 1);
  const finalTarget = calculateFinalTarget(protocol, progress.score, goalScore, buildWeekCount);
  const extraWeekCount = countWeeksToGoal(protocol, finalTarget, goalScore);
  if (extraWeekCount === 0) return { status: 'building' };
  // A run from earlier in a baseline week may have been easy: it cannot put the goal out of reach.
  const isBaselineOpen = currentWeek.kind === 'baseline' && !currentWeek.workouts.at(-1)?.session;
  if (isBaselineOpen) return { status: 'needsBaseline' };
  const status = goal.dueDate === null ? 'beyondPlan' : 'outOfReach';
  return { status, finalTarget, extraWeekCount };
}

function findSkippedTestReason(
  { protocol, sessions }: PlanInput,
  baseline: Baseline | null,
): ActivePlan['skippedTestReason'] {
  const latestTest = sessions.findLast((session) => isTestOnProtocol(session, protocol));
  if (!latestTest || latestTest === baseline?.session) return null;
  return latestTest.interrupted ? 'interrupted' : 'tooOld';
}

/** Returns the earliest start of a session that can change the workouts of `createPlan`. */
export function getHistoryStartMs(goal: Goal, today: CalendarDate): number {
  if (countDaysLeft(goal, today) < 0) return getDayStartMs(today);
  const { pastWeeks, currentWeek } = createSchedule(goal, today);
  return getDayStartMs(addDays((pastWeeks[0] ?? currentWeek).startDate, -MAX_TEST_AGE_DAYS));
}

/** Derives the plan for `goal`, whose rhythm protocol is `protocol`. See docs/plan.md. */
export function createPlan(
  goal: Goal,
  protocol: Protocol,
  history: readonly Session[],
  today: CalendarDate,
): Plan {
  const daysLeft = countDaysLeft(goal, today);
  if (daysLeft < 0) return { phase: 'datePassed', goal };

  const tomorrowMs = getDayStartMs(addDays(today, 1));
  const sessions = history
    .filter((session) => session.startedAt < tomorrowMs)
    .sort((first, second) => first.startedAt - second.startedAt);
  const input = { goal, protocol, sessions };
  const schedule = createSchedule(goal, today);

  const pastOutcomes: WeekOutcome[] = [];
  for (const week of schedule.pastWeeks) {
    pastOutcomes.push(replayWeek(input, week, pastOutcomes.at(-1)?.progress ?? null, false));
  }
  const previousProgress = pastOutcomes.at(-1)?.progress ?? null;
  const currentOutcome = replayWeek(input, schedule.currentWeek, previousProgress, true);
  const { progress } = currentOutcome;
  const baseline = progress?.baseline ?? null;

  const currentWeek = createRecordedWeek(input, currentOutcome);
  const workouts = removeLateWorkouts(currentWeek.workouts, daysLeft);
  // Without a due date, earlier eight-week plans are replayed but not listed.
  const firstListedIndex = currentWeek.index - (currentWeek.number - 1);
  return {
    phase: getPhase(currentWeek, daysLeft),
    goal,
    protocol,
    baseline,
    skippedTestReason: findSkippedTestReason(input, baseline),
    outlook: getOutlook(input, progress, currentWeek),
    weekCount: schedule.weekCount,
    pastWeeks: pastOutcomes
      .filter(({ week }) => week.index >= firstListedIndex)
      .map((outcome) => createRecordedWeek(input, outcome)),
    currentWeek: { ...currentWeek, workouts },
    futureWeeks: projectWeeks(input, schedule.futureWeeks, progress?.score ?? null),
    nextWorkout: findNextWorkout(workouts, sessions, today),
    isTargetRepeated: currentOutcome.isTargetRepeated,
    hasTrainedToday: currentWeek.sessions.some(
      (session) => getCalendarDate(session.startedAt) === today,
    ),
  };
}
