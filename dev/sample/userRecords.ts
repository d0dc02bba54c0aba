import { DAY_MS } from '../../src/domain/calendar';
import type { UserRecords } from '../../src/domain/userRecords';
import { DEFAULT_START_TIME_MS } from '../fakes/manualClock';
import {
  buildCalibration,
  buildGoal,
  buildPractice,
  buildRhythm,
  buildRun,
  buildTest,
  buildTrack,
  createSequentialId,
} from './records';

export function buildUserRecords(overrides: Partial<UserRecords> = {}): UserRecords {
  return { goals: [], practices: [], calibrations: [], sessions: [], tombstones: [], ...overrides };
}

/** Returns a goal, practice, calibration and tombstone, and one session of each kind. */
export function buildOneOfEachRecord(): UserRecords {
  const goal = buildGoal();
  const practice = buildPractice({ name: 'Series de montaña' });
  const startedAt = DEFAULT_START_TIME_MS - 3 * DAY_MS;
  const run = buildRun({ goalId: goal.id, practiceId: practice.id, startedAt });
  const test = buildTest({
    goalId: goal.id,
    startedAt: startedAt + 2 * DAY_MS,
    reachedShuttle: 10,
  });
  return {
    goals: [goal],
    practices: [practice],
    calibrations: [buildCalibration()],
    sessions: [
      { session: run, track: buildTrack(run) },
      { session: buildRhythm({ device: 'watch', startedAt: startedAt + DAY_MS }), track: [] },
      { session: test, track: [] },
    ],
    tombstones: [{ id: createSequentialId(), device: 'watch', deletedAt: startedAt }],
  };
}
