import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';
import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection } from '../../src/database/sqlConnection';
import { createI18n } from '../../src/i18n/createI18n';
import type { Services } from '../../src/services/services';
import { createStores, type Stores } from '../../src/stores/createStores';
import {
  createFakeServices,
  type FakeScenarios,
  type FakeServices,
} from '../fakes/createFakeServices';
import { injectSqlFaults } from '../fakes/faults';
import { createManualClock, type ManualClock } from '../fakes/manualClock';
import { createSqlJsConnection, openSqlJsDatabase } from './sqlJsConnection';

export interface TestServices extends FakeServices, Pick<Services, 'openConnection' | 'createId'> {
  clock: ManualClock;
  sqlite: SqlJsDatabase;
  connection: SqlConnection;
}

export interface TestOptions extends FakeScenarios {
  clock?: ManualClock;
  sqlite?: SqlJsDatabase;
}

/** Returns the fakes with a manual clock and real SQLite. */
export async function createTestServices(options: TestOptions = {}): Promise<TestServices> {
  const clock = options.clock ?? createManualClock();
  const sqlite = options.sqlite ?? (await openSqlJsDatabase());
  const fakes = createFakeServices(clock, options);
  const connection = injectSqlFaults(createSqlJsConnection(sqlite), fakes.faults);
  return {
    ...fakes,
    clock,
    sqlite,
    connection,
    createId: randomUUID,
    openConnection: async () => connection,
  };
}

/**
 * Kills the process of `services` at once, rolling back an open transaction. Returns the services
 * of a new process on the same storage, `downtimeMs` later.
 */
export async function killProcess(services: TestServices, downtimeMs = 0): Promise<TestServices> {
  const { connection, sqlite, clock, keyValueStorage } = services;
  const waitForever = (): Promise<never> => new Promise(() => undefined);
  Object.assign(connection, {
    execAsync: waitForever,
    runAsync: waitForever,
    getAllAsync: waitForever,
  });
  await connection.closeAsync();
  const nextClock = createManualClock(clock.getWallTimeMs() + downtimeMs);
  return { ...(await createTestServices({ sqlite, clock: nextClock })), keyValueStorage };
}

export function createTestStores(services: Services): Promise<Stores> {
  return createStores(services, createI18n('en'));
}

/** Resolves after every promise that does not wait for a timer has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Advances the clock in one-second steps, letting asynchronous work finish after each. */
export async function advanceClock(clock: ManualClock, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
    clock.advance(Math.min(1000, remainingMs));
    await flushPromises();
  }
}
