import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createBackupFileService } from './backupFiles';

// jest-expo replaces the native side of expo-file-system with a file system in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const service = createBackupFileService();

function writeCacheFile(path: string, text: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

/** Has the user pick a file, and returns the picker's copy of it. */
function preparePick(text: string): File {
  const copy = writeCacheFile('DocumentPicker/copy.json', text);
  const assets = [{ name: 'backup.json', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockClear();
  await service.clearCache();
});

describe('shareFile', () => {
  it('shares a JSON file that stays readable for the receiving app', async () => {
    await service.shareFile('backup.json', '{}');

    const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
    expect(options).toMatchObject({ mimeType: 'application/json' });
    expect(await new File(uri).text()).toBe('{}');
  });

  it('keeps only the last export', async () => {
    await service.shareFile('monday.json', '{}');
    await service.shareFile('tuesday.json', '{}');

    const files = new Directory(Paths.cache, 'exports').list();
    expect(files.map((file) => file.name)).toEqual(['tuesday.json']);
  });

  it('replaces an export of the same name', async () => {
    await service.shareFile('backup.json', '[1,2]');
    await service.shareFile('backup.json', '[]');

    expect(await new File(Paths.cache, 'exports/backup.json').text()).toBe('[]');
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await service.pickFile(4)).toBeNull();
  });

  it('reads a file of exactly maxByteCount', async () => {
    preparePick('1234');

    expect(await service.pickFile(4)).toEqual({ name: 'backup.json', text: '1234' });
  });

  it('does not read a larger file', async () => {
    preparePick('12345');
    const readText = jest.spyOn(File.prototype, 'text');

    expect(await service.pickFile(4)).toEqual({ name: 'backup.json', text: null });
    expect(readText).not.toHaveBeenCalled();
  });

  it('deletes the copy after reading it', async () => {
    const copy = preparePick('1234');

    await service.pickFile(4);

    expect(copy.exists).toBe(false);
  });

  it('deletes the copy when reading fails', async () => {
    const copy = preparePick('1234');
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('EIO'));

    await expect(service.pickFile(4)).rejects.toThrow('EIO');
    expect(copy.exists).toBe(false);
  });
});

describe('clearCache', () => {
  it('deletes exports and picked copies, and no other file', async () => {
    const paths = ['exports/backup.json', 'DocumentPicker/copy.json', 'session-track.wav'];
    const files = paths.map((path) => writeCacheFile(path, '{}'));

    await service.clearCache();

    expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  });
});
