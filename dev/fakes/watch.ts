import type { WatchConnection } from '../../src/domain/syncStatus';
import type { Clock } from '../../src/services/clock';
import { createWatchServices, type WatchServices } from '../../src/services/watchLink';
import { buildRejectedMessages, buildSampleMessages } from '../sample/watchMessages';
import { createFakeWatchLinkModule, type FakeWatchLinkModule } from './watchLinkModule';

export const WATCH_SCENARIOS = [
  'notPaired',
  'unsupported',
  'notInstalled',
  'waiting',
  'synced',
  'queued',
  'rejected',
  'failed',
] as const;
export type WatchScenario = (typeof WATCH_SCENARIOS)[number];

interface ScenarioSetup {
  connection: WatchConnection;
  buildMessages?: (nowMs: number) => object[];
  isFailing?: boolean;
}

const SCENARIO_SETUPS: Record<WatchScenario, ScenarioSetup> = {
  notPaired: { connection: 'notPaired' },
  unsupported: { connection: 'unsupported' },
  notInstalled: { connection: 'notInstalled' },
  waiting: { connection: 'unreachable' },
  synced: { connection: 'reachable' },
  queued: { connection: 'reachable', buildMessages: buildSampleMessages },
  rejected: { connection: 'reachable', buildMessages: buildRejectedMessages },
  failed: { connection: 'reachable', isFailing: true },
};

export interface FakeWatch extends WatchServices {
  module: FakeWatchLinkModule;
}

/** Returns the real services over an in-memory module. */
export function createFakeWatch(clock: Clock, scenario: WatchScenario = 'notPaired'): FakeWatch {
  const { connection, buildMessages, isFailing = false } = SCENARIO_SETUPS[scenario];
  const module = createFakeWatchLinkModule(connection);
  module.isFailing = isFailing;
  for (const message of buildMessages?.(clock.getWallTimeMs()) ?? []) {
    module.receiveMessage(JSON.stringify(message));
  }
  return { ...createWatchServices(module), module };
}
