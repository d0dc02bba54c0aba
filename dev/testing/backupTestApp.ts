import { readUserRecords, restoreUserRecords } from '../../src/database/userRecords';
import { serializeBackup } from '../../src/domain/backup';
import type { UserRecords } from '../../src/domain/userRecords';
import { createStoreHarness, type StoreHarness } from './storeHarness';
import { flushPromises, type TestOptions } from './testServices';

export interface BackupTestApp extends StoreHarness {
  readRecords(): Promise<UserRecords>;
  /** Picks a backup of `records`, which leaves its preview open. */
  pickRecords(records: UserRecords): Promise<void>;
  restoreRecords(records: UserRecords): Promise<void>;
}

export function createBackupFile(records: UserRecords): { name: string; text: string } {
  return { name: 'backup.json', text: serializeBackup({ exportedAt: 0, records }) };
}

/** Opens the stores, without screens, on a database that holds `storedRecords`. */
export async function openBackupTestApp(
  storedRecords?: UserRecords,
  options?: TestOptions,
): Promise<BackupTestApp> {
  const { services, stores } = await createStoreHarness(options);
  const { read, commit } = stores.userData.getState();
  const { pickBackup, restoreBackup } = stores.backup.getState();
  if (storedRecords) await commit((connection) => restoreUserRecords(connection, storedRecords));
  await flushPromises();

  function pickRecords(records: UserRecords): Promise<void> {
    services.backupFiles.fileToPick = createBackupFile(records);
    return pickBackup();
  }

  return {
    services,
    stores,
    readRecords: () => read(readUserRecords),
    pickRecords,
    restoreRecords: (records) => pickRecords(records).then(restoreBackup),
  };
}
