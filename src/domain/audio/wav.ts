import { COUNTDOWN_S, SOUND_NAMES, type CueTrack, type SoundName } from './cueTrack';

/** Every tone is below 3 kHz, and a full test takes 21 MB. One sample lasts 0.125 ms. */
export const SAMPLE_RATE_HZ = 8000;
export const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
export const CHUNK_BYTES = 512 * 1024;

/** The 16-bit little-endian samples of each sound, without the WAV header. */
export type SoundBank = Record<SoundName, Uint8Array>;

/** Returns the header of a 16-bit mono PCM file with `dataBytes` of samples. */
export function createWavHeader(dataBytes: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  function setText(offset: number, text: string): void {
    header.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  }
  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Reads every sound with `readWavFile`. Rejects a file in a different format than the track's. */
export async function loadSoundBank(
  readWavFile: (sound: SoundName) => Promise<Uint8Array>,
): Promise<SoundBank> {
  const entries = SOUND_NAMES.map(async (sound) => {
    const file = await readWavFile(sound);
    const samples = file.subarray(WAV_HEADER_BYTES);
    if (createWavHeader(samples.length).some((byte, index) => byte !== file[index])) {
      throw new Error(`Sound ${sound} is not a 16-bit mono WAV file at ${SAMPLE_RATE_HZ} Hz`);
    }
    return [sound, samples];
  });
  return Object.fromEntries(await Promise.all(entries)) as SoundBank;
}

function convertToByteOffset(fileTimeS: number): number {
  return Math.round(fileTimeS * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE;
}

/**
 * Yields `track` as a WAV file: the header, then chunks of at most `CHUNK_BYTES`. Each onset is
 * rounded to a sample from its own time, so errors do not accumulate. Where sounds overlap, the
 * later one replaces the earlier. The chunks share one buffer: write or copy each before the next.
 */
export function* renderWav(track: CueTrack, sounds: SoundBank): Generator<Uint8Array> {
  const dataBytes = convertToByteOffset(track.durationS);
  yield createWavHeader(dataBytes);

  const clips = track.cues.map(({ sound, timeS }) => ({
    offset: convertToByteOffset(COUNTDOWN_S + timeS),
    samples: sounds[sound],
  }));
  const buffer = new Uint8Array(CHUNK_BYTES);
  for (let chunkOffset = 0; chunkOffset < dataBytes; chunkOffset += CHUNK_BYTES) {
    const chunk = buffer.subarray(0, Math.min(CHUNK_BYTES, dataBytes - chunkOffset)).fill(0);
    for (const { offset, samples } of clips) {
      const start = offset - chunkOffset;
      if (start >= chunk.length) break;
      if (start + samples.length <= 0) continue;
      chunk.set(samples.subarray(Math.max(0, -start), chunk.length - start), Math.max(0, start));
    }
    yield chunk;
  }
}
