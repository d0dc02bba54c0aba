import type { BackupFileService } from '../../src/services/backupFiles';
import type { Faults } from './faults';

export type FakeBackupFiles = BackupFileService;

export function createFakeBackupFiles(_faults: Faults): FakeBackupFiles {
  return {};
}

export function createBrowserBackupFiles(_faults: Faults): BackupFileService {
  return {};
}
