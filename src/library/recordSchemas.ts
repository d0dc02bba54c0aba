import { z } from 'zod';

import { calibrationSchema } from '../domain/calibration';
import { findIneligibilityReason } from '../domain/eligibility';
import { goalSchema, type Goal } from '../domain/goal';
import { practiceSchema, type Practice } from '../domain/practice';
import { getTarget } from '../domain/profile';
import { findStageForSpeed } from '../domain/protocol';
import { isScoreInProtocol } from '../domain/score';
import {
  getReachedScore,
  sessionRecordSchema,
  tombstoneSchema,
  type RunSession,
  type SessionRecord,
  type TestSession,
} from '../domain/session';
import type { RecordFault, UserRecords } from '../domain/userRecords';
import type { RhythmWorkout } from '../domain/workout';
import { findProtocol } from './library';

// Schemas for records from outside this phone: a backup or the watch. They add the checks that
// need the library or several fields. The message of each added issue is a `RecordFault`.

/** The length of the equator. A summary computes one split per kilometre. */
const MAX_DISTANCE_M = 40_075_000;

function findGoalFault(goal: Goal): RecordFault | null {
  const rhythmProtocol = findProtocol(goal.rhythmProtocolId);
  const protocol = findProtocol(goal.protocolId ?? goal.rhythmProtocolId);
  if (!rhythmProtocol || !protocol) return 'unknownProtocol';
  const target = getTarget(goal);
  const hasValidScores =
    isScoreInProtocol(protocol, target) &&
    isScoreInProtocol(rhythmProtocol, target) &&
    isScoreInProtocol(rhythmProtocol, goal.source?.target ?? target);
  return hasValidScores ? null : 'scoreNotInProtocol';
}

function findRhythmFault(workout: RhythmWorkout): RecordFault | null {
  const protocol = findProtocol(workout.protocolId);
  if (!protocol) return 'unknownProtocol';
  if (workout.exactness === 'EXACT' && protocol.exactness !== 'EXACT') return 'notExactProtocol';
  if (workout.mode === 'rising') {
    return workout.startLevel <= protocol.stages.length ? null : 'scoreNotInProtocol';
  }
  return findStageForSpeed(protocol, workout.targetSpeedKmh) ? null : 'speedBelowFirstLevel';
}

function findPracticeFault({ workout }: Practice): RecordFault | null {
  return workout.mode === 'beepRhythm' ? findRhythmFault(workout) : null;
}

function findRunFault(run: RunSession): RecordFault | null {
  if (run.distanceM !== null && run.distanceM > MAX_DISTANCE_M) return 'impossibleDistance';
  const isEligible = run.distanceM !== null && findIneligibilityReason(run) === null;
  return run.eligible === isEligible ? null : 'contradictoryEligibility';
}

function findTestFault(test: TestSession): RecordFault | null {
  const protocol = findProtocol(test.protocolId);
  if (!protocol) return 'unknownProtocol';
  if (protocol.exactness !== 'EXACT') return 'notExactProtocol';
  return isScoreInProtocol(protocol, getReachedScore(test)) ? null : 'scoreNotInProtocol';
}

function findSessionFault({ session }: SessionRecord): RecordFault | null {
  switch (session.kind) {
    case 'run':
      return findRunFault(session);
    case 'beepRhythm':
      return findRhythmFault(session.workout);
    case 'formalTest':
      return findTestFault(session);
  }
}

function findCollectionFault(records: UserRecords): RecordFault | null {
  const sessions = records.sessions.map(({ session }) => session);
  const idSpaces = [
    records.goals,
    records.practices,
    records.calibrations,
    [...sessions, ...records.tombstones],
  ];
  if (idSpaces.some((rows) => new Set(rows.map(({ id }) => id)).size < rows.length)) {
    return 'duplicateId';
  }
  return records.goals.filter((goal) => goal.active).length > 1 ? 'severalActiveGoals' : null;
}

function addFaultCheck<Value>(
  schema: z.ZodType<Value>,
  findFault: (value: Value) => RecordFault | null,
): z.ZodType<Value> {
  return schema.superRefine((value, context) => {
    const fault = findFault(value);
    if (fault) context.addIssue({ code: 'custom', message: fault });
  });
}

export const checkedSessionRecordSchema = addFaultCheck(sessionRecordSchema, findSessionFault);

export const checkedUserRecordsSchema = addFaultCheck<UserRecords>(
  z.object({
    goals: z.array(addFaultCheck(goalSchema, findGoalFault)),
    practices: z.array(addFaultCheck(practiceSchema, findPracticeFault)),
    calibrations: z.array(calibrationSchema),
    sessions: z.array(checkedSessionRecordSchema),
    tombstones: z.array(tombstoneSchema),
  }),
  findCollectionFault,
);
