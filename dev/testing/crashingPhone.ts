import type { Database as SqlJsDatabase } from 'sql.js';

import { openDatabase } from '../../src/database/database';
import type { SqlValue } from '../../src/database/sqlConnection';
import { createWatchServices } from '../../src/services/watchLink';
import { createSettingsStore } from '../../src/stores/settingsStore';
import { createSyncStore, type SyncStore } from '../../src/stores/syncStore';
import { createUserDataStore, type UserDataStore } from '../../src/stores/userDataStore';
import type { ManualClock } from '../fakes/manualClock';
import {
  createFakeWatchLinkModule,
  type FakeWatchLinkModule,
  type LinkStorage,
} from '../fakes/watchLinkModule';
import { createTestServices } from './testServices';

/** What outlives a process of the phone app. */
export interface PhoneStorage {
  sqlite: SqlJsDatabase;
  link: LinkStorage;
  clock: ManualClock;
}

export interface CrashingPhone {
  module: FakeWatchLinkModule;
  userData: UserDataStore;
  sync: SyncStore;
  /** The process stops for good after `callCount` more SQL statements and native calls. */
  scheduleCrash(callCount: number): void;
  /** The name of the call that the crash prevented, or null while the process runs. */
  getCrashedCall(): string | null;
  /** Stops the process now, and rolls back its open transaction. */
  terminate(): Promise<void>;
}

/** Launches the production sync stores in a process that can be stopped before any I/O call. */
export async function launchCrashingPhone(storage: PhoneStorage): Promise<CrashingPhone> {
  const services = await createTestServices({ sqlite: storage.sqlite, clock: storage.clock });
  const module = createFakeWatchLinkModule('unreachable', storage.link);
  let remainingCallCount = Infinity;
  let crashedCall: string | null = null;

  function guardCall<Arguments extends unknown[], Result>(
    name: string,
    call: (...callArguments: Arguments) => Promise<Result>,
  ): (...callArguments: Arguments) => Promise<Result> {
    return (...callArguments) => {
      remainingCallCount -= 1;
      if (remainingCallCount >= 0) return call(...callArguments);
      crashedCall ??= name;
      return new Promise(() => undefined);
    };
  }

  const { connection } = services;
  const database = await openDatabase({
    ...connection,
    execAsync: (sql) => guardCall(sql, connection.execAsync)(sql),
    runAsync: guardCall('write', connection.runAsync),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      guardCall('read', connection.getAllAsync<Row>)(sql, parameters),
  });
  const watch = createWatchServices({
    ...module,
    pullPending: guardCall('pullPending', module.pullPending),
    ack: guardCall('ack', module.ack),
    sendMessages: guardCall('sendMessages', module.sendMessages),
    sendContext: guardCall('sendContext', module.sendContext),
  });
  const settings = await createSettingsStore(services);
  const userData = await createUserDataStore(database, storage.clock);
  return {
    module,
    userData,
    sync: createSyncStore({ services: { ...services, watch }, database, settings, userData }),
    scheduleCrash(callCount) {
      remainingCallCount = Math.min(remainingCallCount, callCount);
    },
    getCrashedCall: () => crashedCall,
    terminate() {
      remainingCallCount = 0;
      return connection.closeAsync();
    },
  };
}
