import { CADENCE_RANGE_SPM } from '../calibration';
import { fitCadence, type StepSample } from './stepFit';

/** Time to reach the speed, and for the GPS pace and a late step counter to catch up. */
export const LEAD_IN_MS = 20_000;
export const COUNT_DURATION_MS = 30_000;
export const STAGE_DURATION_MS = LEAD_IN_MS + COUNT_DURATION_MS;

/** Allows 5 s of acceleration and 10 s of counter delay before the first sample that is fitted. */
const FIT_START_MS = 15_000;
const COUNTS_PER_MINUTE = 60_000 / COUNT_DURATION_MS;

export const STEP_COUNT_RANGE = {
  min: CADENCE_RANGE_SPM.min / COUNTS_PER_MINUTE,
  max: CADENCE_RANGE_SPM.max / COUNTS_PER_MINUTE,
};

/** Converts the steps counted in `COUNT_DURATION_MS` to steps per minute. */
export function convertToCadenceSpm(stepCount: number): number {
  return stepCount * COUNTS_PER_MINUTE;
}

/**
 * Returns the cadence that the sensor measured in one stage, or null when the user must count.
 * `queriedStepCount` is the platform's own count of the 30 s, where it has one. The times of
 * `samples` count from the start of the lead-in.
 */
export function measureCadence(
  queriedStepCount: number | null,
  samples: readonly StepSample[],
): number | null {
  const cadenceSpm =
    queriedStepCount === null
      ? fitCadence(
          samples.filter(({ timeMs }) => timeMs >= FIT_START_MS && timeMs <= STAGE_DURATION_MS),
        )
      : convertToCadenceSpm(queriedStepCount);
  const { min, max } = CADENCE_RANGE_SPM;
  return cadenceSpm !== null && cadenceSpm >= min && cadenceSpm <= max ? cadenceSpm : null;
}
