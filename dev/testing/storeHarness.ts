import { selectSessions } from '../../src/database/sessions';
import type { Session } from '../../src/domain/session';
import type { Settings } from '../../src/domain/settings';
import type { Stores } from '../../src/stores/createStores';
import { buildGoal } from '../sample/records';
import {
  createTestServices,
  createTestStores,
  killProcess,
  type TestOptions,
  type TestServices,
} from './testServices';

/** The stores of one process, on fakes and without screens. */
export interface StoreHarness {
  services: TestServices;
  stores: Stores;
}

export interface HarnessOptions extends TestOptions {
  /** The profile id of the active goal. */
  goal?: string;
  settings?: Partial<Settings>;
}

export async function createStoreHarness(options: HarnessOptions = {}): Promise<StoreHarness> {
  const services = await createTestServices(options);
  const stores = await createTestStores(services);
  if (options.goal) await stores.userData.getState().saveGoal(buildGoal(options.goal));
  if (options.settings) await stores.settings.getState().updateSettings(options.settings);
  return { services, stores };
}

/** Kills the process and opens the stores again, `downtimeMs` later. */
export async function restartProcess(
  harness: StoreHarness,
  downtimeMs = 60_000,
): Promise<StoreHarness> {
  const services = await killProcess(harness.services, downtimeMs);
  return { services, stores: await createTestStores(services) };
}

export function listSavedSessions({ stores }: StoreHarness): Promise<Session[]> {
  return stores.userData.getState().read((connection) => selectSessions(connection, 'ORDER BY id'));
}
