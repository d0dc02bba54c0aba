import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface PickedFile {
  name: string;
  /** Null when the file is larger than `maxByteCount`, and was therefore not read. */
  text: string | null;
}

export interface BackupFileService {
  /** Opens the share sheet. No platform reports whether the user saved the file. */
  shareFile(name: string, text: string): Promise<void>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  /** Deletes the last export, and any picked copy that a killed process left behind. */
  clearCache(): Promise<void>;
}

const EXPORT_DIRECTORY = 'exports';
/** expo-document-picker copies a picked file here. */
const PICKER_DIRECTORY = 'DocumentPicker';
/** Mail and messaging apps often deliver a JSON file under one of the two generic types. */
const PICKER_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function createBackupFileService(): BackupFileService {
  return {
    async shareFile(name, text) {
      deleteCacheDirectory(EXPORT_DIRECTORY);
      const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
      file.create({ intermediates: true });
      file.write(text);
      // The file stays in the cache: on Android the receiving app reads it after this resolves.
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async pickFile(maxByteCount) {
      const { assets } = await getDocumentAsync({ type: PICKER_TYPES, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      try {
        // `asset.size` is optional on Android, so the size is that of the copy.
        const file = new File(asset.uri);
        return { name: asset.name, text: file.size > maxByteCount ? null : await file.text() };
      } finally {
        deleteCacheDirectory(PICKER_DIRECTORY);
      }
    },

    async clearCache() {
      deleteCacheDirectory(EXPORT_DIRECTORY);
      deleteCacheDirectory(PICKER_DIRECTORY);
    },
  };
}
