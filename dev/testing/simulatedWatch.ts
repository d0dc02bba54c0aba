import type { PhoneMessage, WatchMessage } from '../../src/domain/syncMessage';
import { buildDeletionMessage, buildSessionMessage } from '../sample/watchMessages';

/** The watch's side of the protocol, with the rules of the Swift core's RecordStore. */
export interface SimulatedWatch {
  records: Map<string, { message: WatchMessage; isPending: boolean }>;
  /** Stores a record that was created, edited or deleted on the watch. */
  saveRecord(message: WatchMessage): void;
  listPendingMessages(): string[];
  receiveMessage(json: string): void;
}

export function createSimulatedWatch(): SimulatedWatch {
  const records: SimulatedWatch['records'] = new Map();

  function mergePhoneRecord(message: WatchMessage): void {
    const local = records.get(message.id)?.message;
    if (!local || message.revision < local.revision) return;
    if (message.revision === local.revision && local.type === 'deletion') return;
    records.set(message.id, { message, isPending: false });
  }

  return {
    records,
    saveRecord: (message) => records.set(message.id, { message, isPending: true }),
    listPendingMessages: () =>
      [...records.values()]
        .filter(({ isPending }) => isPending)
        .map(({ message }) => JSON.stringify(message)),
    receiveMessage(json) {
      const message: PhoneMessage = JSON.parse(json);
      if (message.type === 'edit') {
        mergePhoneRecord(buildSessionMessage(message.session));
      } else if (message.type === 'deletion') {
        mergePhoneRecord(buildDeletionMessage(message.tombstone.id, message.tombstone.deletedAt));
      } else if (message.type === 'ack') {
        for (const { id, revision } of message.receipts) {
          const record = records.get(id);
          if (record?.message.revision === revision) record.isPending = false;
        }
      }
    },
  };
}
