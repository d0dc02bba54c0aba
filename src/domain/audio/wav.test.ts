import { readBundledSounds } from '../../../scripts/soundFiles';
import { COUNTDOWN_S, MAX_SOUND_DURATION_S, type Cue } from './cueTrack';
import { CHUNK_BYTES, createWavHeader, loadSoundBank, renderWav } from './wav';

const BYTES_PER_SECOND = 16_000;

async function renderCues(cues: Cue[]): Promise<Buffer> {
  const chunks = renderWav({ durationS: 60, cues, isLooped: false }, await readBundledSounds());
  return Buffer.concat(Array.from(chunks, (chunk) => Buffer.from(chunk)));
}

test('the header describes 16-bit mono PCM at 8 kHz', () => {
  expect(Buffer.from(createWavHeader(16)).toString('hex')).toBe(
    '524946463400000057415645666d74201000000001000100401f0000803e0000020010006461746110000000',
  );
});

test('the file is as long as the track', async () => {
  expect(await renderCues([])).toHaveLength(44 + 60 * BYTES_PER_SECOND);
});

test('a sound that spans two chunks is written whole', async () => {
  const { level } = await readBundledSounds();
  const offset = CHUNK_BYTES - 1000;

  const wav = await renderCues([
    { sound: 'level', timeS: offset / BYTES_PER_SECOND - COUNTDOWN_S },
  ]);

  expect(wav.subarray(44 + offset, 44 + offset + level.length).equals(level)).toBe(true);
});

test('a sound does not reappear in the next chunk', async () => {
  const wav = await renderCues([{ sound: 'level', timeS: 0 }]);

  expect(wav.subarray(44 + CHUNK_BYTES).some((byte) => byte !== 0)).toBe(false);
});

test('no bundled sound is longer than the time that a track reserves for it', async () => {
  const byteCounts = Object.values(await readBundledSounds()).map((samples) => samples.length);

  expect(Math.max(...byteCounts) / BYTES_PER_SECOND).toBeLessThanOrEqual(MAX_SOUND_DURATION_S);
});

test('a sound file in another format is rejected by name', async () => {
  await expect(loadSoundBank(async () => new Uint8Array(100))).rejects.toThrow(
    'Sound countdown is not a 16-bit mono WAV file at 8000 Hz',
  );
});
