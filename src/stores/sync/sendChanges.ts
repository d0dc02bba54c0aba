import type { Database } from '../../database/database';
import { listPendingChanges } from '../../database/watchSync';
import { SYNC_FORMAT_VERSION } from '../../domain/syncMessage';
import type { WatchServices } from '../../services/watchLink';

/** A restored backup can leave thousands of changes. The rest follow as these are delivered. */
const MAX_QUEUED_CHANGES = 50;

/** Queues the phone's edits and deletions of watch sessions. They stay pending until delivered. */
export async function sendChanges(
  channel: WatchServices['channel'],
  database: Database,
): Promise<void> {
  const { sessions, tombstones } = await database.execute((connection) =>
    listPendingChanges(connection, MAX_QUEUED_CHANGES),
  );
  const version = SYNC_FORMAT_VERSION;
  await channel.sendChanges([
    ...tombstones.map((tombstone) => ({ version, type: 'deletion', tombstone }) as const),
    ...sessions.map((session) => ({ version, type: 'edit', session }) as const),
  ]);
}
