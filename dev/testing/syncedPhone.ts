import type { Session } from '../../src/domain/session';
import { phoneMessageSchema, type PhoneMessage } from '../../src/domain/syncMessage';
import type { FakeWatchLinkModule } from '../fakes/watchLinkModule';
import { createStoreHarness, listSavedSessions, type StoreHarness } from './storeHarness';
import { flushPromises, type TestOptions } from './testServices';

interface SyncedPhone extends StoreHarness {
  module: FakeWatchLinkModule;
  /** Delivers `messages` from the watch, and waits for the sync that they start. */
  receive(...messages: object[]): Promise<void>;
  listSessions(): Promise<Session[]>;
  /** Returns the phone's messages of `type` that have reached the watch. */
  listDelivered(type: PhoneMessage['type']): PhoneMessage[];
}

/** Opens the stores beside a reachable watch, and waits for the sync at launch. */
export async function openSyncedPhone(options: TestOptions = {}): Promise<SyncedPhone> {
  const { services, stores } = await createStoreHarness({ watch: 'synced', ...options });
  const { module } = services.watch;
  await flushPromises();
  return {
    services,
    stores,
    module,
    async receive(...messages) {
      for (const message of messages) module.receiveMessage(JSON.stringify(message));
      await flushPromises();
    },
    listSessions: () => listSavedSessions({ services, stores }),
    listDelivered: (type) =>
      module.deliveredMessages
        .map((json) => phoneMessageSchema.parse(JSON.parse(json)))
        .filter((message) => message.type === type),
  };
}
