import { DEFAULT_START_TIME_MS } from '../../dev/fakes/manualClock';

export function getDaysAgoMs(dayCount: number): number {
  return DEFAULT_START_TIME_MS - dayCount * 86_400_000;
}
