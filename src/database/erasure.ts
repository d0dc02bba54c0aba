import type { SqlConnection } from './sqlConnection';

/** Holds only random ids, which stop the watch's resent copies from bringing deleted data back. */
const KEPT_TABLE = 'received_watch_ids';

/** Empties every other table, including any that a later migration adds. Run it in a transaction. */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  // Newest table first, so that a child table is empty before its parent's rows are deleted.
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != ?
     ORDER BY rowid DESC`,
    [KEPT_TABLE],
  );
  for (const { name } of tables) await connection.runAsync(`DELETE FROM ${name}`, []);
}

/**
 * Rewrites the database file without its free pages and truncates the write-ahead log, which holds
 * earlier copies of deleted pages. Run it outside a transaction.
 */
export function purgeDeletedRows(connection: SqlConnection): Promise<void> {
  return connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
