import type { ClockReading } from '../../domain/guide/calibrationFlow';
import { LEAD_IN_MS, measureCadence, STAGE_DURATION_MS } from '../../domain/guide/stage';
import type { StepSample } from '../../domain/guide/stepFit';
import { reportError } from '../../services/reportError';
import type { Services } from '../../services/services';

export interface StepRecording {
  /** Returns the cadence of the finished stage, or null when the user must enter a count. */
  readCadence(): Promise<number | null>;
  stop(): void;
}

/** Records the step counter during a stage whose lead-in begins at `start`. */
export function startStepRecording(
  { clock, pedometer }: Services,
  start: ClockReading,
): StepRecording {
  const samples: StepSample[] = [];
  const stop = pedometer.watchStepCount((stepCount) => {
    samples.push({ timeMs: clock.getMonotonicTimeMs() - start.monotonicMs, stepCount });
  });
  return {
    stop,
    async readCadence() {
      try {
        const stepCount = await pedometer.queryStepCount(
          start.wallMs + LEAD_IN_MS,
          start.wallMs + STAGE_DURATION_MS,
        );
        return measureCadence(stepCount, samples);
      } catch (error) {
        reportError('Step count query failed', error);
        return null;
      }
    },
  };
}
