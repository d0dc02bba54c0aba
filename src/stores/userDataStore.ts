import { createStore, type StoreApi } from 'zustand';

import { listCalibrations, mergeCalibration } from '../database/calibrations';
import type { Database } from '../database/database';
import { deleteGoal, listGoals, saveGoal } from '../database/goals';
import { deletePractice, listPractices, savePractice } from '../database/practices';
import { mergeSessionRecord, mergeTombstone } from '../database/sessionRecords';
import type { Query, SqlConnection } from '../database/sqlConnection';
import type { Calibration } from '../domain/calibration';
import type { Goal } from '../domain/goal';
import type { Practice } from '../domain/practice';
import { getEditTimestamp, type Session } from '../domain/session';
import type { Clock } from '../services/clock';

/** The small tables, held in memory. Sessions are read with `read`. */
interface Snapshot {
  goals: Goal[];
  activeGoal: Goal | null;
  practices: Practice[];
  /** The newest calibration, from either device. */
  calibration: Calibration | null;
}

interface UserDataState extends Snapshot {
  /** Increases with each commit. Subscribe to it to follow any change to the user's data. */
  revision: number;
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Runs `change` in one transaction, then publishes the new snapshot and revision. */
  commit<Result>(change: Query<Result>): Promise<Result>;
  saveGoal(goal: Goal): Promise<void>;
  deleteGoal(goalId: string): Promise<void>;
  savePractice(practice: Practice): Promise<void>;
  deletePractice(practiceId: string): Promise<void>;
  saveCalibration(calibration: Calibration): Promise<void>;
  /** Stores an edited copy of a session under a new `updatedAt`. */
  updateSession(session: Session): Promise<void>;
  deleteSession(session: Session): Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

async function readSnapshot(connection: SqlConnection): Promise<Snapshot> {
  const goals = await listGoals(connection);
  const [calibration = null] = await listCalibrations(connection);
  return {
    goals,
    activeGoal: goals.find((goal) => goal.active) ?? null,
    practices: await listPractices(connection),
    calibration,
  };
}

export async function createUserDataStore(
  database: Database,
  clock: Clock,
): Promise<UserDataStore> {
  const initialSnapshot = await database.execute(readSnapshot);
  return createStore<UserDataState>((set, get) => {
    async function commit<Result>(change: Query<Result>): Promise<Result> {
      const { result, snapshot } = await database.transact(async (connection) => ({
        result: await change(connection),
        snapshot: await readSnapshot(connection),
      }));
      set({ ...snapshot, revision: get().revision + 1 });
      return result;
    }

    return {
      ...initialSnapshot,
      revision: 0,
      read: database.execute,
      commit,
      saveGoal: (goal) => commit((connection) => saveGoal(connection, goal)),
      deleteGoal: (goalId) => commit((connection) => deleteGoal(connection, goalId)),
      savePractice: (practice) => commit((connection) => savePractice(connection, practice)),
      deletePractice: (practiceId) =>
        commit((connection) => deletePractice(connection, practiceId)),
      saveCalibration: (calibration) =>
        commit((connection) => mergeCalibration(connection, calibration)),
      async updateSession(session) {
        const updatedAt = getEditTimestamp(session, clock.getWallTimeMs());
        const record = { session: { ...session, updatedAt }, track: [] };
        await commit((connection) => mergeSessionRecord(connection, record, 'phone'));
      },
      deleteSession(session) {
        const deletedAt = getEditTimestamp(session, clock.getWallTimeMs());
        const tombstone = { id: session.id, device: session.device, deletedAt };
        return commit((connection) => mergeTombstone(connection, tombstone, 'phone'));
      },
    };
  });
}
