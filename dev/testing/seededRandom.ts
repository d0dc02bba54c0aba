import * as fc from 'fast-check';

const RESOLUTION = 1_000_000;

/** Returns a generator of uniform values in [0, 1), which repeat after `valueCount` calls. */
export function createSeededRandom(seed: number, valueCount: number): () => number {
  const integers = fc.noBias(fc.integer({ min: 0, max: RESOLUTION - 1 }));
  const values = fc.sample(integers, { seed, numRuns: valueCount });
  let index = 0;
  return () => (values[index++ % valueCount] ?? 0) / RESOLUTION;
}
