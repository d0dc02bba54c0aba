export type BackupFileService = object;

export function createBackupFileService(): BackupFileService {
  return {};
}
