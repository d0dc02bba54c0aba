import { createStore, type StoreApi } from 'zustand';

import { deleteAllRows, purgeDeletedRows } from '../database/erasure';
import { planRestore, readUserRecords, restoreUserRecords } from '../database/userRecords';
import {
  getBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupRefusal,
} from '../domain/backup';
import { countRecords, type RecordCounts } from '../domain/userRecords';
import { checkedUserRecordsSchema } from '../library/recordSchemas';
import { reportError } from '../services/reportError';
import type { StoreDependencies } from './storeDependencies';

export type BackupTask = 'export' | 'pick' | 'restore' | 'deleteAll';

export type BackupOutcome =
  | { task: BackupTask; status: 'failed' }
  | { task: 'export' | 'restore' | 'deleteAll'; status: 'done' }
  | { task: 'export'; status: 'tooLargeToRestore' }
  | { task: 'pick'; status: 'refused'; refusal: BackupRefusal };

/** A valid backup that waits for the user's decision. */
export interface RestorePreview {
  fileName: string;
  backup: Backup;
  /** The records that the phone lacks, or has in an older revision. */
  newCounts: RecordCounts;
  deletedSessionCount: number;
}

/** One task runs at a time. No task rejects: each reports through `outcome`. */
interface BackupState {
  activeTask: BackupTask | null;
  outcome: BackupOutcome | null;
  preview: RestorePreview | null;
  exportBackup(): Promise<void>;
  /** Lets the user pick a file and sets `preview`. It changes no stored data. */
  pickBackup(): Promise<void>;
  /** Merges the previewed backup in one transaction. After a failure the preview stays. */
  restoreBackup(): Promise<void>;
  deleteAllData(): Promise<void>;
  /** Clears `preview` and `outcome`. */
  dismissResult(): void;
}

export type BackupStore = StoreApi<BackupState>;

type TaskResult = Partial<Pick<BackupState, 'outcome' | 'preview'>>;

async function exportBackup({ services, database }: StoreDependencies): Promise<TaskResult> {
  const exportedAt = services.clock.getWallTimeMs();
  const text = serializeBackup({ exportedAt, records: await database.execute(readUserRecords) });
  await services.backupFiles.shareFile(getBackupFileName(exportedAt), text);
  const status = text.length > MAX_BACKUP_BYTES ? 'tooLargeToRestore' : 'done';
  return { outcome: { task: 'export', status } };
}

function refuseBackup(refusal: BackupRefusal): TaskResult {
  return { outcome: { task: 'pick', status: 'refused', refusal } };
}

async function pickBackup({ services, database }: StoreDependencies): Promise<TaskResult> {
  const file = await services.backupFiles.pickFile(MAX_BACKUP_BYTES);
  if (!file) return {};
  if (file.text === null) return refuseBackup({ cause: 'tooLarge' });
  const result = parseBackup(file.text, checkedUserRecordsSchema);
  if ('refusal' in result) return refuseBackup(result.refusal);
  const { backup } = result;
  const { changes, deletedSessionCount } = await database.execute((connection) =>
    planRestore(connection, backup.records),
  );
  const newCounts = countRecords(changes);
  return { preview: { fileName: file.name, backup, newCounts, deletedSessionCount } };
}

async function restoreBackup(
  { userData }: StoreDependencies,
  { records }: Backup,
): Promise<TaskResult> {
  await userData.getState().commit((connection) => restoreUserRecords(connection, records));
  return { preview: null, outcome: { task: 'restore', status: 'done' } };
}

/** Attempts every step, so that one failure leaves as little behind as possible. */
async function deleteAllData(dependencies: StoreDependencies): Promise<TaskResult> {
  const { services, database, userData, settings } = dependencies;
  // The inbox comes before the tables, so that a sync in between cannot fill them again.
  const steps = {
    cachedFiles: () => services.backupFiles.clearCache(),
    watchInbox: () => services.watch.clearInbox(),
    tables: () => userData.getState().commit(deleteAllRows),
    freePages: () => database.execute(purgeDeletedRows),
    settings: () => settings.getState().resetSettings(),
  };
  let hasFailed = false;
  for (const [name, runStep] of Object.entries(steps)) {
    try {
      await runStep();
    } catch (error) {
      reportError(`Delete all failed at step ${name}`, error);
      hasFailed = true;
    }
  }
  return { preview: null, outcome: { task: 'deleteAll', status: hasFailed ? 'failed' : 'done' } };
}

export function createBackupStore(dependencies: StoreDependencies): BackupStore {
  return createStore<BackupState>((set, get) => {
    async function runTask(task: BackupTask, perform: () => Promise<TaskResult>): Promise<void> {
      if (get().activeTask) return;
      set({ activeTask: task, outcome: null });
      try {
        set({ ...(await perform()), activeTask: null });
      } catch (error) {
        reportError(`Backup task ${task} failed`, error);
        set({ outcome: { task, status: 'failed' }, activeTask: null });
      }
    }

    return {
      activeTask: null,
      outcome: null,
      preview: null,
      exportBackup: () => runTask('export', () => exportBackup(dependencies)),
      pickBackup: () => runTask('pick', () => pickBackup(dependencies)),
      async restoreBackup() {
        const { preview } = get();
        if (preview) await runTask('restore', () => restoreBackup(dependencies, preview.backup));
      },
      deleteAllData: () => runTask('deleteAll', () => deleteAllData(dependencies)),
      dismissResult: () => set({ preview: null, outcome: null }),
    };
  });
}
