import type { BackupFileService } from '../../src/services/backupFiles';
import type { Faults } from './faults';

interface FakeFile {
  name: string;
  text: string;
}

export interface FakeBackupFiles extends BackupFileService {
  /** The last export, until the cache is cleared. */
  cachedFile: FakeFile | null;
  /** What the user picks: a file, null to cancel, or the error that reading throws. */
  fileToPick: FakeFile | Error | null;
}

/** The browser starts the download well within this time. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

function assertFreeSpace(faults: Faults): void {
  if (faults.has('diskFull')) throw new Error('ENOSPC: no space left on device');
}

export function createFakeBackupFiles(faults: Faults): FakeBackupFiles {
  const fake: FakeBackupFiles = {
    cachedFile: null,
    fileToPick: null,
    async shareFile(name, text) {
      assertFreeSpace(faults);
      fake.cachedFile = { name, text };
    },
    async pickFile(maxByteCount) {
      const file = fake.fileToPick;
      if (file instanceof Error) throw file;
      if (!file) return null;
      const byteCount = new TextEncoder().encode(file.text).length;
      return { name: file.name, text: byteCount > maxByteCount ? null : file.text };
    },
    async clearCache() {
      fake.cachedFile = null;
    },
  };
  return fake;
}

function pickBrowserFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Downloads a file in place of the share sheet, and picks one with the browser's file dialog. */
export function createBrowserBackupFiles(faults: Faults): BackupFileService {
  return {
    async shareFile(name, text) {
      assertFreeSpace(faults);
      const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href: url, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_TIMEOUT_MS);
    },
    async pickFile(maxByteCount) {
      const file = await pickBrowserFile();
      if (!file) return null;
      return { name: file.name, text: file.size > maxByteCount ? null : await file.text() };
    },
    // A browser keeps no copy of either file.
    clearCache: async () => undefined,
  };
}
