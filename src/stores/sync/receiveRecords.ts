import { mergeWatchMessage } from '../../database/watchSync';
import type { WatchMessage } from '../../domain/syncMessage';
import { reportError } from '../../services/reportError';
import type { WatchServices } from '../../services/watchLink';
import type { UserDataStore } from '../userDataStore';
import { parseWatchMessage } from './parseWatchMessage';

export interface ReceiveResult {
  acknowledgedCount: number;
  /** Records that stay in the inbox until this app is updated. */
  newerRecordCount: number;
  /** Records that stay in the inbox until the watch replaces or deletes them. */
  invalidRecordCount: number;
}

/** Commits every valid record of the inbox in one transaction, and only then acknowledges them. */
export async function receiveRecords(
  link: WatchServices['link'],
  userData: UserDataStore,
): Promise<ReceiveResult> {
  const messages: WatchMessage[] = [];
  const rejectedCounts = { newer: 0, invalid: 0 };
  for (const json of await link.pullPending()) {
    const parsed = parseWatchMessage(json);
    if (parsed.status === 'valid') {
      messages.push(parsed.message);
    } else {
      rejectedCounts[parsed.status] += 1;
      reportError(`A watch message is ${parsed.status} and stays pending`, parsed.error);
    }
  }

  if (messages.length > 0) {
    await userData.getState().commit(async (connection) => {
      for (const message of messages) await mergeWatchMessage(connection, message);
    });
    await link.ack(messages.map(({ id, revision }) => ({ id, revision })));
  }
  return {
    acknowledgedCount: messages.length,
    newerRecordCount: rejectedCounts.newer,
    invalidRecordCount: rejectedCounts.invalid,
  };
}
