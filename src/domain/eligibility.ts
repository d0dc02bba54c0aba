import type { GpsQuality, RunSession } from './session';
import { SPEED_RANGE_KMH } from './workout';

export const SUSTAINED_WINDOW_S = 360;
export const MAX_FIX_GAP_S = 10;
export const GOOD_ACCURACY_M = 20;
const GOOD_COVERAGE_RATIO = 0.9;

export type IneligibilityReason = 'noGps' | 'poorGps' | 'tooShort' | 'notContinuous' | 'tooFast';

export interface GpsCoverage {
  hasAcceptedFix: boolean;
  /** True when the location was approximate or mocked. */
  isUntrusted: boolean;
  /** Active time covered by accepted fixes with an accuracy of `GOOD_ACCURACY_M` or better. */
  coveredS: number;
  activeS: number;
}

export function classifyGpsQuality(coverage: GpsCoverage): GpsQuality {
  if (!coverage.hasAcceptedFix) return 'none';
  if (coverage.isUntrusted) return 'poor';
  return coverage.coveredS >= GOOD_COVERAGE_RATIO * coverage.activeS ? 'good' : 'poor';
}

/** Returns why a run cannot feed an estimate, or null when it is eligible. */
export function findIneligibilityReason(
  run: Pick<RunSession, 'gpsQuality' | 'durationS' | 'bestSustainedSpeedKmh'>,
): IneligibilityReason | null {
  if (run.gpsQuality === 'none') return 'noGps';
  if (run.durationS < SUSTAINED_WINDOW_S) return 'tooShort';
  if (run.gpsQuality === 'poor') return 'poorGps';
  if (run.bestSustainedSpeedKmh === null) return 'notContinuous';
  return run.bestSustainedSpeedKmh > SPEED_RANGE_KMH.max ? 'tooFast' : null;
}
