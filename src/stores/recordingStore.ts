import { createStore, type StoreApi } from 'zustand';

import { deleteCheckpoint, findCheckpoint, saveCheckpoint } from '../database/checkpoints';
import type { Database } from '../database/database';
import { mergeSessionRecord } from '../database/sessionRecords';
import type { Checkpoint } from '../domain/checkpoint';
import type { SessionKind, SessionRecord } from '../domain/session';
import { reportError } from '../services/reportError';
import type { UserDataStore } from './userDataStore';

export type RecordingPhase =
  | { status: 'idle' }
  | { status: 'live'; kind: SessionKind }
  | { status: 'interrupted'; checkpoint: Checkpoint }
  | { status: 'saving' | 'saveFailed' | 'saved'; record: SessionRecord }
  | { status: 'empty' };

/** The life cycle that runs, rhythm sessions and tests share: checkpoint, recovery and save. */
interface RecordingState {
  phase: RecordingPhase;
  hasCheckpointError: boolean;
  /** Marks a new or resumed session as live. Call it before opening the live screen. */
  beginSession(kind: SessionKind): void;
  /** Takes the whole track and stores only its new points. Never rejects. */
  writeCheckpoint(checkpoint: Checkpoint): Promise<void>;
  /** Offers the user to resume or save `checkpoint`, as after a kill. */
  interruptSession(checkpoint: Checkpoint): Promise<void>;
  /** Saves the record and deletes its checkpoint in one transaction. Never rejects. */
  saveSession(record: SessionRecord): Promise<void>;
  /** Ends a session that has nothing to save: `empty` tells the user so, `idle` only goes back. */
  abandonSession(sessionId: string, status: 'idle' | 'empty'): Promise<void>;
}

export type RecordingStore = StoreApi<RecordingState>;

export function hasLiveSession(recording: RecordingStore): boolean {
  return recording.getState().phase.status === 'live';
}

export async function createRecordingStore(
  database: Database,
  userData: UserDataStore,
): Promise<RecordingStore> {
  // The checkpoint stays stored while it is offered, so a second kill offers it again.
  const storedCheckpoint = await database.execute(findCheckpoint);

  return createStore<RecordingState>((set, get) => ({
    phase: storedCheckpoint
      ? { status: 'interrupted', checkpoint: storedCheckpoint }
      : { status: 'idle' },
    hasCheckpointError: false,

    beginSession: (kind) => set({ phase: { status: 'live', kind }, hasCheckpointError: false }),

    async writeCheckpoint(checkpoint) {
      try {
        await database.transact((connection) => saveCheckpoint(connection, checkpoint));
        set({ hasCheckpointError: false });
      } catch (error) {
        reportError(`Checkpoint of session ${checkpoint.session.id} failed`, error);
        set({ hasCheckpointError: true });
      }
    },

    interruptSession(checkpoint) {
      set({ phase: { status: 'interrupted', checkpoint } });
      return get().writeCheckpoint(checkpoint);
    },

    async saveSession(record) {
      set({ phase: { status: 'saving', record } });
      try {
        await userData.getState().commit(async (connection) => {
          await mergeSessionRecord(connection, record, 'phone');
          await deleteCheckpoint(connection, record.session.id);
        });
        set({ phase: { status: 'saved', record } });
      } catch (error) {
        reportError(`Saving session ${record.session.id} failed`, error);
        set({ phase: { status: 'saveFailed', record } });
      }
    },

    async abandonSession(sessionId, status) {
      set({ phase: { status } });
      await database
        .transact((connection) => deleteCheckpoint(connection, sessionId))
        .catch((error: unknown) => reportError(`Deleting checkpoint ${sessionId} failed`, error));
    },
  }));
}
