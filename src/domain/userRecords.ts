import type { Calibration } from './calibration';
import type { Goal } from './goal';
import type { Practice } from './practice';
import type { SessionKind, SessionRecord, Tombstone } from './session';

/** Everything that a backup carries. Estimates are absent because they derive from the sessions. */
export interface UserRecords {
  goals: Goal[];
  practices: Practice[];
  calibrations: Calibration[];
  sessions: SessionRecord[];
  tombstones: Tombstone[];
}

/** Why a record that has the right shape cannot be shown. */
export const RECORD_FAULTS = [
  'unknownProtocol',
  'scoreNotInProtocol',
  'speedBelowFirstLevel',
  'notExactProtocol',
  'contradictoryEligibility',
  'impossibleDistance',
  'duplicateId',
  'severalActiveGoals',
] as const;
export type RecordFault = (typeof RECORD_FAULTS)[number];

export type RecordKind = SessionKind | 'goal' | 'practice' | 'calibration';
export type RecordCounts = Record<RecordKind, number>;

export function countRecords(records: UserRecords): RecordCounts {
  const countSessions = (kind: SessionKind): number =>
    records.sessions.filter(({ session }) => session.kind === kind).length;
  return {
    formalTest: countSessions('formalTest'),
    run: countSessions('run'),
    beepRhythm: countSessions('beepRhythm'),
    goal: records.goals.length,
    practice: records.practices.length,
    calibration: records.calibrations.length,
  };
}

export function sumCounts(counts: Record<string, number>): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}
