import { createAudioStorage } from './audioStorage';

// jest-expo replaces the native side of expo-file-system with a file system in memory.
const storage = createAudioStorage();

async function readFile(uri: string): Promise<number[]> {
  return [...(await storage.readBytes(uri))];
}

it('writes each chunk before the next one reuses its buffer', async () => {
  function* generateChunks(): Generator<Uint8Array> {
    const buffer = new Uint8Array(2);
    yield buffer.fill(1);
    yield buffer.fill(2).subarray(0, 1);
  }

  expect(await readFile(storage.writeTrack(generateChunks()))).toEqual([1, 1, 2]);
});

it('replaces a longer track completely', async () => {
  const firstUri = storage.writeTrack([Uint8Array.of(1, 1, 1)]);

  storage.writeTrack([Uint8Array.of(2)]);

  expect(await readFile(firstUri)).toEqual([2]);
});
