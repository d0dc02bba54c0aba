import { GOOD_ACCURACY_M, MAX_FIX_GAP_S } from '../eligibility';
import type { Fix } from './fix';

const SEARCH_TIMEOUT_S = 20;

export type SignalStatus = 'searching' | 'noFix' | 'weak' | 'good' | 'lost';

/** `latestFix` is null until the first fix after `searchStartMs`. */
export function classifySignal(
  latestFix: Fix | null,
  searchStartMs: number,
  nowMs: number,
): SignalStatus {
  if (!latestFix) return nowMs - searchStartMs < SEARCH_TIMEOUT_S * 1000 ? 'searching' : 'noFix';
  if (nowMs - latestFix.timestampMs > MAX_FIX_GAP_S * 1000) return 'lost';
  return isAccurateFix(latestFix) && !latestFix.mocked ? 'good' : 'weak';
}

export function isAccurateFix({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM <= GOOD_ACCURACY_M;
}
