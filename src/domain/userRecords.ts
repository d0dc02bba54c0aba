import type { Calibration } from './calibration';
import type { Goal } from './goal';
import type { Practice } from './practice';
import type { SessionRecord, Tombstone } from './session';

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
