import { countDays, getCalendarDate, type CalendarDate } from '../calendar';
import { SUSTAINED_WINDOW_S } from '../eligibility';
import type { Protocol } from '../protocol';
import type { Session } from '../session';
import { isBaselineRun, isTestOnProtocol } from './baseline';
import type { Prescription, WorkoutType } from './workouts';

/** A shorter run or practice is a false start. */
const MIN_TRAINING_S = 180;
/** A shorter open run is more likely a hard effort than an easy one. */
const MIN_OPEN_EASY_RUN_S = 600;
export const FINAL_REST_DAYS = 2;

/** `session` is the recorded session that completes the workout. */
export type PlanWorkout = Prescription & { session: Session | null };

export function isTrainingSession(session: Session): boolean {
  return session.kind === 'formalTest' ? !session.interrupted : session.durationS >= MIN_TRAINING_S;
}

function isEasyRun(session: Session): boolean {
  if (session.kind !== 'run') return false;
  const { workout } = session;
  if (workout.mode === 'open') return session.durationS >= MIN_OPEN_EASY_RUN_S;
  return workout.mode === 'steady' && workout.workS > SUSTAINED_WINDOW_S;
}

function matchesWorkout(session: Session, type: WorkoutType, protocol: Protocol): boolean {
  switch (type) {
    case 'easyRun':
      return isEasyRun(session);
    case 'intervals':
      return session.kind === 'run' && session.workout.mode === 'intervals';
    case 'beepRhythm':
      return session.kind === 'beepRhythm';
    case 'sixMinuteRun':
      return isBaselineRun(session);
    case 'formalTest':
      return isTestOnProtocol(session, protocol);
  }
}

/** Gives each workout the first of `sessions` that matches its type. No session is used twice. */
export function assignSessions(
  prescriptions: Prescription[],
  sessions: Session[],
  protocol: Protocol,
): PlanWorkout[] {
  const unassignedSessions = new Set(sessions);
  return prescriptions.map((prescription) => {
    const session = [...unassignedSessions].find((each) =>
      matchesWorkout(each, prescription.type, protocol),
    );
    if (session) unassignedSessions.delete(session);
    return { ...prescription, session: session ?? null };
  });
}

/** Removes open hard workouts in the two days before the due date, and all open ones on it. */
export function removeLateWorkouts(workouts: PlanWorkout[], daysLeft: number): PlanWorkout[] {
  return workouts.filter(
    ({ type, session }) =>
      session !== null || daysLeft > (type === 'easyRun' ? 0 : FINAL_REST_DAYS),
  );
}

/** Returns the first open workout, or the easy run after a hard session today or yesterday. */
export function findNextWorkout(
  workouts: PlanWorkout[],
  sessions: Session[],
  today: CalendarDate,
): PlanWorkout | null {
  const openWorkouts = workouts.filter((workout) => workout.session === null);
  const lastSession = sessions.findLast(isTrainingSession);
  const needsRecovery =
    lastSession !== undefined &&
    !isEasyRun(lastSession) &&
    countDays(getCalendarDate(lastSession.startedAt), today) <= 1;
  const easyRun = needsRecovery ? openWorkouts.find(({ type }) => type === 'easyRun') : undefined;
  return easyRun ?? openWorkouts[0] ?? null;
}
