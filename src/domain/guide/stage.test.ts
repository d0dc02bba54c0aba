import * as fc from 'fast-check';

import { COUNTER_MODELS, simulateStepCounter } from '../../../dev/fakes/stepCounter';
import { createSeededRandom } from '../../../dev/testing/seededRandom';
import { measureCadence } from './stage';

function simulateSamples(modelName: string, cadenceSpm: number, seed = 1) {
  return simulateStepCounter(COUNTER_MODELS[modelName], cadenceSpm, createSeededRandom(seed, 500));
}

describe('measureCadence with a queried count', () => {
  it('doubles the steps of the 30 s', () => {
    expect(measureCadence(86, [])).toBe(172);
  });

  it.each([0, 29, 131])('asks for manual entry after an implausible %d steps', (stepCount) => {
    expect(measureCadence(stepCount, [])).toBeNull();
  });
});

describe('measureCadence with an Android counter', () => {
  it.each(Object.keys(COUNTER_MODELS))(
    'is within 2 steps per minute or asks for manual entry: %s',
    (modelName) => {
      fc.assert(
        fc.property(fc.integer({ min: 120, max: 220 }), fc.nat(), (cadenceSpm, seed) => {
          const measuredSpm = measureCadence(null, simulateSamples(modelName, cadenceSpm, seed));
          return measuredSpm === null || Math.abs(measuredSpm - cadenceSpm) <= 2;
        }),
        { seed: 1 },
      );
    },
  );

  it.each(['every step', 'every step, 10 s late'])('measures a counter that reports %s', (name) => {
    expect(measureCadence(null, simulateSamples(name, 171))).toBe(171);
  });

  it('asks for manual entry when batches arrive at irregular times', () => {
    expect(measureCadence(null, simulateSamples('batches of 1 to 10 s', 171))).toBeNull();
  });

  it('asks for manual entry when no event arrives', () => {
    expect(measureCadence(null, [])).toBeNull();
  });

  it('asks for manual entry when the runner stops before the end', () => {
    const samples = simulateSamples('every step', 171).filter(({ timeMs }) => timeMs < 40_000);
    expect(measureCadence(null, samples)).toBeNull();
  });

  it('ignores the steps taken while getting up to speed', () => {
    const samples = simulateSamples('every step', 171).map((sample) =>
      sample.timeMs < 15_000 ? { ...sample, stepCount: 1 } : sample,
    );
    expect(measureCadence(null, samples)).toBe(171);
  });
});
