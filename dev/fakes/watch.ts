import type { Clock } from '../../src/services/clock';
import type { WatchServices } from '../../src/services/watchLink';

export const WATCH_SCENARIOS = ['notPaired'] as const;
export type WatchScenario = (typeof WATCH_SCENARIOS)[number];

export type FakeWatch = WatchServices;

export function createFakeWatch(_clock: Clock, _scenario: WatchScenario = 'notPaired'): FakeWatch {
  return {};
}
