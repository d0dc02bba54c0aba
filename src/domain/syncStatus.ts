/** `unreachable` is the usual state: the watch app is installed, and closed or out of range. */
export type WatchConnection =
  'unsupported' | 'notPaired' | 'notInstalled' | 'unreachable' | 'reachable';

export interface SyncProgress {
  connection: WatchConnection;
  /** When the phone last had proof of contact with the watch. An attempt alone does not count. */
  lastSyncedAt: number | null;
  /** The phone's edits and deletions that have not been delivered to the watch. */
  pendingChangeCount: number;
  hasReceiveFailed: boolean;
  hasSendFailed: boolean;
}

export type SyncStatus =
  Exclude<WatchConnection, 'unreachable' | 'reachable'> | 'waiting' | 'synced' | 'failed';

export function hasWatchApp(
  connection: WatchConnection,
): connection is 'unreachable' | 'reachable' {
  return connection === 'unreachable' || connection === 'reachable';
}

export function getSyncStatus(progress: SyncProgress): SyncStatus {
  const { connection, lastSyncedAt, pendingChangeCount } = progress;
  if (progress.hasReceiveFailed || progress.hasSendFailed) return 'failed';
  if (!hasWatchApp(connection)) return connection;
  return lastSyncedAt === null || pendingChangeCount > 0 ? 'waiting' : 'synced';
}
