import { findWatchLinkModule, type WatchLinkModule } from '../../modules/watch-link';
import { SYNC_FORMAT_VERSION, type PhoneMessage } from '../domain/syncMessage';
import type { WatchConnection } from '../domain/syncStatus';

/** A receipt takes about 70 bytes, and a transfer is reported to be limited to about 65 KB. */
const MAX_RECEIPTS_PER_ACK = 200;

export type Receipt = Extract<PhoneMessage, { type: 'ack' }>['receipts'][number];
type ChangeMessage = Extract<PhoneMessage, { type: 'edit' | 'deletion' }>;
export type ContextMessage = Extract<PhoneMessage, { type: 'context' }>;

/** The records that the watch has sent. They stay on disk until they are acknowledged. */
interface WatchLink {
  /** Returns the latest message of each record, as JSON that has not been validated. */
  pullPending(): Promise<string[]>;
  /** Marks these revisions synced. A record that has a later revision by now stays pending. */
  ack(receipts: Receipt[]): Promise<void>;
}

/** The connection, and what the phone tells the watch. */
interface WatchChannel {
  getConnection(): WatchConnection;
  /** Calls `listener` when the connection or the inbox changes. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  /** Calls `listener` with each queued message that reaches the watch. Returns the unsubscriber. */
  subscribeToDeliveries(listener: (message: PhoneMessage) => void): () => void;
  /** Queues `messages` with the system. One that is already queued is not queued again. */
  sendChanges(messages: ChangeMessage[]): Promise<void>;
  /** Replaces the context that the watch receives next. */
  sendContext(message: ContextMessage): Promise<void>;
}

export interface WatchServices {
  link: WatchLink;
  channel: WatchChannel;
  /** Erases the unacknowledged records on the phone. The watch keeps them and sends them again. */
  clearInbox(): Promise<void>;
}

/** The module of a platform that cannot pair with an Apple Watch. */
const UNSUPPORTED_MODULE: WatchLinkModule = {
  getConnection: () => 'unsupported',
  pullPending: async () => [],
  ack: rejectTransfer,
  clearInbox: async () => undefined,
  sendMessages: rejectTransfer,
  sendContext: rejectTransfer,
  addListener: () => ({ remove: () => undefined }),
};

async function rejectTransfer(): Promise<never> {
  throw new Error('This platform has no WatchLink module');
}

export function createWatchServices(
  module = findWatchLinkModule() ?? UNSUPPORTED_MODULE,
): WatchServices {
  return {
    link: {
      pullPending: () => module.pullPending(),
      async ack(receipts) {
        for (let index = 0; index < receipts.length; index += MAX_RECEIPTS_PER_ACK) {
          const message: PhoneMessage = {
            version: SYNC_FORMAT_VERSION,
            type: 'ack',
            receipts: receipts.slice(index, index + MAX_RECEIPTS_PER_ACK),
          };
          await module.ack(JSON.stringify(message));
        }
      },
    },
    channel: {
      getConnection: () => module.getConnection(),
      subscribe(listener) {
        const subscription = module.addListener('onChange', listener);
        return () => subscription.remove();
      },
      subscribeToDeliveries(listener) {
        const subscription = module.addListener('onDelivery', ({ json }) =>
          listener(JSON.parse(json)),
        );
        return () => subscription.remove();
      },
      sendChanges: (messages) =>
        module.sendMessages(messages.map((message) => JSON.stringify(message))),
      sendContext: (message) => module.sendContext(JSON.stringify(message)),
    },
    clearInbox: () => module.clearInbox(),
  };
}
