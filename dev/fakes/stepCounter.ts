import { STAGE_DURATION_MS } from '../../src/domain/guide/stage';
import type { StepSample } from '../../src/domain/guide/stepFit';

/** How a step counter's events reach JavaScript. */
interface CounterModel {
  /** Each delay between events is uniform in this range. */
  intervalMs: { min: number; max: number };
  /** The age of each reported count is uniform in this range, or the previous delay (`batch`). */
  lagMs: { min: number; max: number } | 'batch';
}

export const COUNTER_MODELS: Record<string, CounterModel> = {
  'every step': { intervalMs: { min: 250, max: 450 }, lagMs: { min: 0, max: 200 } },
  'every second': { intervalMs: { min: 950, max: 1050 }, lagMs: { min: 0, max: 100 } },
  'every step, 10 s late': {
    intervalMs: { min: 250, max: 450 },
    lagMs: { min: 9800, max: 10_000 },
  },
  'every 2 s': { intervalMs: { min: 1950, max: 2050 }, lagMs: { min: 0, max: 100 } },
  'every second, up to 1 s late': {
    intervalMs: { min: 900, max: 1100 },
    lagMs: { min: 0, max: 1000 },
  },
  'every second, up to 10 s late': {
    intervalMs: { min: 900, max: 1100 },
    lagMs: { min: 0, max: 10_000 },
  },
  'batches of 1 to 10 s': { intervalMs: { min: 1000, max: 10_000 }, lagMs: 'batch' },
  'batches of 10 s': { intervalMs: { min: 10_000, max: 10_000 }, lagMs: 'batch' },
};

/**
 * Returns the events of an Android step counter during one calibration stage, for a runner who holds
 * `cadenceSpm`. The first event is 1. `getRandom` returns values in [0, 1).
 */
export function simulateStepCounter(
  model: CounterModel,
  cadenceSpm: number,
  getRandom: () => number,
): StepSample[] {
  const drawUniform = ({ min, max }: { min: number; max: number }): number =>
    min + getRandom() * (max - min);
  const stepPhase = getRandom();
  const samples: StepSample[] = [];
  let stepCount = 0;
  let previousMs = 0;
  let timeMs = drawUniform(model.intervalMs);
  while (timeMs <= STAGE_DURATION_MS) {
    const countTimeMs = model.lagMs === 'batch' ? previousMs : timeMs - drawUniform(model.lagMs);
    stepCount = Math.max(stepCount, Math.floor(stepPhase + (countTimeMs * cadenceSpm) / 60_000));
    samples.push({ timeMs, stepCount });
    previousMs = timeMs;
    timeMs += drawUniform(model.intervalMs);
  }
  const countOffset = (samples[0]?.stepCount ?? 0) - 1;
  return samples.map((sample) => ({ ...sample, stepCount: sample.stepCount - countOffset }));
}
