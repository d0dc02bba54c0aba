import type { AudioStorage } from '../../src/services/audioStorage';

/** Lets the real audio service play in a browser, which has no expo-file-system. */
export function createBlobAudioStorage(): AudioStorage {
  let trackUrl: string | null = null;
  return {
    async readBytes(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    writeTrack(chunks) {
      if (trackUrl) URL.revokeObjectURL(trackUrl);
      const parts = Array.from(chunks, (chunk) => chunk.slice());
      trackUrl = URL.createObjectURL(new Blob(parts, { type: 'audio/wav' }));
      return trackUrl;
    },
  };
}
