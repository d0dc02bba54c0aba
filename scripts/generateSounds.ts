// Writes assets/sounds/*.wav. Usage: npm run generate:sounds
import { SOUND_NAMES, type SoundName } from '../src/domain/audio/cueTrack';
import { BYTES_PER_SAMPLE, createWavHeader, SAMPLE_RATE_HZ } from '../src/domain/audio/wav';
import { getSoundPath, writeChunks } from './soundFiles';

type Note = [frequencyHz: number, durationS: number];

// Phone speakers are loudest from 1 to 3 kHz. The notes of a sound have no gap between them, so
// each sound has exactly one onset.
// prettier-ignore
const NOTES: Record<SoundName, Note[]> = {
  countdown: [[1047, 0.12]],
  shuttle: [[1568, 0.35]],
  level: [[1568, 0.18], [1976, 0.18], [2349, 0.34]],
  goal: [[2093, 0.09], [2637, 0.09], [2093, 0.09], [2637, 0.09], [2093, 0.09], [2637, 0.3]],
  end: [[2093, 0.25], [1568, 0.25], [1319, 0.25], [1047, 0.55]],
  work: [[1568, 0.16], [2349, 0.44]],
  recovery: [[1568, 0.25], [1047, 0.45]],
};

/** Leaves 1 dB of headroom for the device's resampler. */
const PEAK_AMPLITUDE = 0.89 * 0x7fff;
const RELEASE_SAMPLES = 0.02 * SAMPLE_RATE_HZ;

/** Returns a sine wave with a continuous phase, no attack and a short release. */
function synthesizeNotes(notes: Note[]): Uint8Array {
  const frequenciesHz = notes.flatMap(([frequencyHz, durationS]) =>
    Array<number>(Math.round(durationS * SAMPLE_RATE_HZ)).fill(frequencyHz),
  );
  const samples = Buffer.alloc(frequenciesHz.length * BYTES_PER_SAMPLE);
  let phase = 0;
  frequenciesHz.forEach((frequencyHz, index) => {
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, (frequenciesHz.length - index) / RELEASE_SAMPLES);
    const sample = Math.round(PEAK_AMPLITUDE * gain * Math.sin(phase));
    samples.writeInt16LE(sample, index * BYTES_PER_SAMPLE);
  });
  return samples;
}

for (const sound of SOUND_NAMES) {
  const samples = synthesizeNotes(NOTES[sound]);
  writeChunks(getSoundPath(sound), [createWavHeader(samples.length), samples]);
}
