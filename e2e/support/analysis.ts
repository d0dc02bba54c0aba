import { DEFAULT_START_TIME_MS } from '../../dev/fakes/manualClock';
import { DAY_MS } from '../../src/domain/calendar';

export function getDaysAgoMs(dayCount: number): number {
  return DEFAULT_START_TIME_MS - dayCount * DAY_MS;
}
