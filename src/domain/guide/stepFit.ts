/** A cumulative step count and the monotonic time at which it arrived. */
export interface StepSample {
  timeMs: number;
  stepCount: number;
}

// With these limits a simulated counter is within 2 steps per minute: `npm run benchmark:haptics`.
const MIN_SAMPLE_COUNT = 20;
const MIN_SPAN_MS = 30_000;
const MAX_STANDARD_ERROR_SPM = 0.35;

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns the least-squares slope of `samples`, in whole steps per minute. The slope depends on
 * neither the counter's offset nor a constant delay. Returns null when the samples are too few or
 * too irregular to trust, as they are when the delay varies from batch to batch.
 */
export function fitCadence(samples: readonly StepSample[]): number | null {
  const timesMs = samples.map((sample) => sample.timeMs);
  const spanMs = Math.max(...timesMs) - Math.min(...timesMs);
  if (samples.length < MIN_SAMPLE_COUNT || spanMs < MIN_SPAN_MS) return null;

  const meanTimeMs = calculateSum(timesMs) / samples.length;
  const meanStepCount = calculateSum(samples.map((sample) => sample.stepCount)) / samples.length;
  const deviations = samples.map((sample) => ({
    minutes: (sample.timeMs - meanTimeMs) / 60_000,
    steps: sample.stepCount - meanStepCount,
  }));
  const timeSquareSum = calculateSum(deviations.map(({ minutes }) => minutes ** 2));
  const slopeSpm =
    calculateSum(deviations.map(({ minutes, steps }) => minutes * steps)) / timeSquareSum;
  const residualSquareSum = calculateSum(
    deviations.map(({ minutes, steps }) => (steps - slopeSpm * minutes) ** 2),
  );
  const standardErrorSpm = Math.sqrt(residualSquareSum / (samples.length - 2) / timeSquareSum);
  return standardErrorSpm <= MAX_STANDARD_ERROR_SPM ? Math.round(slopeSpm) : null;
}
