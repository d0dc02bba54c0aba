import { COUNT_DURATION_MS, LEAD_IN_MS } from '../../domain/guide/stage';
import type { Fix } from '../../domain/run/fix';
import {
  applyRunEvent,
  getCurrentSpeedKmh,
  startRun,
  type RunState,
} from '../../domain/run/runMachine';
import { createTaskQueue } from '../../domain/taskQueue';
import { calculateSpeedKmh } from '../../domain/units';
import type { StopWatching } from '../../services/location';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';

/** Accurate fixes must cover this much of the count for its average speed to be reported. */
const MIN_COVERED_S = (0.8 * COUNT_DURATION_MS) / 1000;

export interface PaceTracker {
  /** Turns GPS on or off. It stays on between stages, so that each starts with a fix. */
  setWatching(shouldWatch: boolean): void;
  /** Measures a stage whose lead-in starts now. */
  startStage(): void;
  getCurrentSpeedKmh(): number | null;
  /** Returns the average speed since the lead-in ended, or null without good GPS. */
  getAverageSpeedKmh(): number | null;
}

export function createPaceTracker({ services, i18n }: StoreDependencies): PaceTracker {
  const { clock, location } = services;
  let runs: { stage: RunState; count: RunState } | null = null;
  let isWatching = false;
  let stopWatching: StopWatching | null = null;
  // Changes are queued, so that a stop cannot overtake the start before it.
  const enqueueTask = createTaskQueue();

  function handleFix(fix: Fix): void {
    runs &&= {
      stage: applyRunEvent(runs.stage, { type: 'fix', fix }).state,
      count: applyRunEvent(runs.count, { type: 'fix', fix }).state,
    };
  }

  async function applyWatching(shouldWatch: boolean): Promise<void> {
    await stopWatching?.();
    stopWatching = null;
    if (!shouldWatch) return;
    const title = i18n.t('guide.calibration.notification.title');
    const body = i18n.t('guide.calibration.notification.body');
    stopWatching = await location.watchFixes({ title, body }, handleFix);
  }

  return {
    setWatching(shouldWatch) {
      if (shouldWatch === isWatching) return;
      isWatching = shouldWatch;
      enqueueTask(() => applyWatching(shouldWatch)).catch((error: unknown) => {
        // The live screen shows the missing pace.
        reportError('Calibration location watch failed', error);
      });
    },
    startStage() {
      const nowMs = clock.getWallTimeMs();
      runs = {
        stage: startRun({ mode: 'open' }, nowMs),
        count: startRun({ mode: 'open' }, nowMs + LEAD_IN_MS),
      };
    },
    getCurrentSpeedKmh: () => runs && getCurrentSpeedKmh(runs.stage, clock.getWallTimeMs()),
    getAverageSpeedKmh() {
      if (!runs || runs.count.coverage.coveredS < MIN_COVERED_S) return null;
      return calculateSpeedKmh(runs.count.odometer.distanceM, runs.count.odometer.measuredS);
    },
  };
}
