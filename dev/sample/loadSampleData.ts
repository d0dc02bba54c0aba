import { mergeCalibration } from '../../src/database/calibrations';
import { saveGoal } from '../../src/database/goals';
import { savePractice } from '../../src/database/practices';
import { mergeSessionRecord } from '../../src/database/sessionRecords';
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

/** Stores sample data, unless there is a goal already. */
export async function loadSampleData(
  userData: UserDataStore,
  clock: Clock,
  { goal: profileId, sample: sessionCount }: SampleOptions,
): Promise<void> {
  const { goals, commit } = userData.getState();
  if (goals.length > 0 || (profileId === undefined && sessionCount === undefined)) return;
  const nowMs = clock.getWallTimeMs();
  const dueDate = sessionCount === undefined ? null : addDays(getCalendarDate(nowMs), 41);
  const goal = buildGoal(profileId, { dueDate, createdAt: nowMs });

  await commit(async (connection) => {
    await saveGoal(connection, goal);
    if (sessionCount === undefined) return;
    const steadyWorkout = { mode: 'steady', targetSpeedKmh: 10.14, workS: 490 } as const;
    await savePractice(connection, buildPractice());
    await savePractice(connection, buildPractice({ name: 'Goal pace', workout: steadyWorkout }));
    await mergeCalibration(connection, buildCalibration({ createdAt: nowMs, updatedAt: nowMs }));
    for (const record of buildHistory(goal, sessionCount, nowMs)) {
      await mergeSessionRecord(connection, record, 'phone');
    }
  });
}
