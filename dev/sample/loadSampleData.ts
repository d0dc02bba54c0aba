import { mergeCalibration } from '../../src/database/calibrations';
import { saveGoal } from '../../src/database/goals';
import { savePractice } from '../../src/database/practices';
import { saveSessionRecords } from '../../src/database/sessionRecords';
import { addDays, getCalendarDate } from '../../src/domain/calendar';
import type { Clock } from '../../src/services/clock';
import type { UserDataStore } from '../../src/stores/userDataStore';
import { buildHistory } from './history';
import { buildCalibration, buildGoal, buildPractice } from './records';

export const TYPICAL_SESSION_COUNT = 21;

export interface SampleOptions {
  /** The profile id of an active goal. */
  goal?: string;
  /** The number of sessions. They come with a dated goal, two practices and a calibration. */
  sample?: number;
}

/** Adds `sessionCount` sessions towards the active goal, or towards a new dated goal. */
export function addSampleHistory(
  userData: UserDataStore,
  clock: Clock,
  sessionCount: number,
  profileId?: string,
): Promise<void> {
  const { activeGoal, commit } = userData.getState();
  const nowMs = clock.getWallTimeMs();
  const dueDate = addDays(getCalendarDate(nowMs), 41);
  const goal = activeGoal ?? buildGoal(profileId, { dueDate, createdAt: nowMs });
  const steadyWorkout = { mode: 'steady', targetSpeedKmh: 10.13, workS: 490 } as const;
  return commit(async (connection) => {
    await saveGoal(connection, goal);
    await savePractice(connection, buildPractice());
    await savePractice(connection, buildPractice({ name: 'Goal pace', workout: steadyWorkout }));
    await mergeCalibration(connection, buildCalibration({ createdAt: nowMs, updatedAt: nowMs }));
    await saveSessionRecords(connection, buildHistory(goal, sessionCount, nowMs), 'phone');
  });
}

/** Stores what `options` ask for, unless there is a goal already, as there is after a reload. */
export async function loadSampleData(
  userData: UserDataStore,
  clock: Clock,
  { goal: profileId, sample: sessionCount }: SampleOptions,
): Promise<void> {
  if (userData.getState().goals.length > 0) return;
  if (sessionCount !== undefined) {
    await addSampleHistory(userData, clock, sessionCount, profileId);
  } else if (profileId !== undefined) {
    await userData.getState().saveGoal(buildGoal(profileId, { createdAt: clock.getWallTimeMs() }));
  }
}
