import { File, FileMode, Paths } from 'expo-file-system';

/** Where the audio service reads the bundled sounds and keeps the rendered track. */
export interface AudioStorage {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Replaces the previous track and returns the new one's URI. `chunks` may reuse one buffer. */
  writeTrack(chunks: Iterable<Uint8Array>): string;
}

/** A track is rendered for every session, so an evicted or half-written file is never played. */
export function createAudioStorage(): AudioStorage {
  return {
    readBytes: (uri) => new File(uri).bytes(),
    writeTrack(chunks) {
      const file = new File(Paths.cache, 'session-track.wav');
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      try {
        for (const chunk of chunks) handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
      return file.uri;
    },
  };
}
