import type { WatchLinkModule } from '../../modules/watch-link';
import type { WatchConnection } from '../../src/domain/syncStatus';
import type { Receipt } from '../../src/services/watchLink';

type Listener = (event: { json: string }) => void;
type EventName = 'onChange' | 'onDelivery';

/** What outlives the app's process: the inbox on disk, and the system's queue to the watch. */
export interface LinkStorage {
  inbox: Map<string, { revision: number; json: string }>;
  outbox: Set<string>;
}

export interface FakeWatchLinkModule extends WatchLinkModule {
  storage: LinkStorage;
  /** The messages that have reached the watch, oldest first. */
  deliveredMessages: string[];
  contextMessage: string | null;
  /** While true, every call that sends rejects, as in a session that is not activated. */
  isFailing: boolean;
  /** Delivers a message from the watch to the phone. */
  receiveMessage(json: string): void;
  /** Delivers one message of the outbox to the watch. */
  completeTransfer(json: string): void;
  /** While the watch is reachable, each queued message is delivered at once. */
  setConnection(connection: WatchConnection): void;
}

/** Returns modules/watch-link in memory. The inbox has the rules of WatchInbox.swift. */
export function createFakeWatchLinkModule(
  initialConnection: WatchConnection,
  storage: LinkStorage = { inbox: new Map(), outbox: new Set() },
): FakeWatchLinkModule {
  const { inbox, outbox } = storage;
  const listeners = { onChange: new Set<Listener>(), onDelivery: new Set<Listener>() };
  let connection = initialConnection;

  function emitEvent(name: EventName, json = ''): void {
    for (const listener of listeners[name]) listener({ json });
  }

  function hasLaterRevision({ id, revision }: Receipt): boolean {
    return (inbox.get(id)?.revision ?? -Infinity) > revision;
  }

  function assertActive(): void {
    if (module.isFailing) throw new Error('WCErrorCodeSessionNotActivated');
  }

  function queueMessages(messages: string[]): void {
    for (const message of messages) outbox.add(message);
    if (connection === 'reachable') [...outbox].forEach(module.completeTransfer);
  }

  const module: FakeWatchLinkModule = {
    storage,
    deliveredMessages: [],
    contextMessage: null,
    isFailing: false,
    getConnection: () => connection,
    pullPending: async () => [...inbox.values()].map(({ json }) => json),
    async ack(ackMessage) {
      assertActive();
      queueMessages([ackMessage]);
      const { receipts }: { receipts: Receipt[] } = JSON.parse(ackMessage);
      for (const receipt of receipts) if (!hasLaterRevision(receipt)) inbox.delete(receipt.id);
    },
    async clearInbox() {
      inbox.clear();
      emitEvent('onChange');
    },
    async sendMessages(messages) {
      assertActive();
      queueMessages(messages);
    },
    async sendContext(message) {
      assertActive();
      module.contextMessage = message;
    },
    addListener(name: EventName, listener: Listener) {
      listeners[name].add(listener);
      return { remove: () => listeners[name].delete(listener) };
    },
    receiveMessage(json) {
      const { id, revision }: Receipt = JSON.parse(json);
      if (!hasLaterRevision({ id, revision })) inbox.set(id, { revision, json });
      emitEvent('onChange');
    },
    completeTransfer(json) {
      outbox.delete(json);
      module.deliveredMessages.push(json);
      emitEvent('onDelivery', json);
    },
    setConnection(nextConnection) {
      connection = nextConnection;
      queueMessages([]);
      emitEvent('onChange');
    },
  };
  return module;
}
