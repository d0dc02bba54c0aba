import { closeSync, openSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import type { SoundName } from '../src/domain/audio/cueTrack';
import { loadSoundBank, type SoundBank } from '../src/domain/audio/wav';

/** Returns a path relative to the repository root, which is the working directory of npm scripts. */
export function getSoundPath(sound: SoundName): string {
  return `assets/sounds/${sound}.wav`;
}

export function readBundledSounds(): Promise<SoundBank> {
  return loadSoundBank((sound) => readFile(getSoundPath(sound)));
}

export function writeChunks(path: string, chunks: Iterable<Uint8Array>): void {
  const descriptor = openSync(path, 'w');
  try {
    for (const chunk of chunks) writeFileSync(descriptor, chunk);
  } finally {
    closeSync(descriptor);
  }
}
