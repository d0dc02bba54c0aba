import { migrateDatabase } from '../../src/database/migrations';
import { saveSessionRecords } from '../../src/database/sessionRecords';
import type { SqlConnection } from '../../src/database/sqlConnection';
import type { Session } from '../../src/domain/session';
import { createSqlJsConnection, openSqlJsDatabase } from './sqlJsConnection';

/** Returns a connection to a new database in memory that holds only `sessions`. */
export async function openSessionDatabase(sessions: readonly Session[]): Promise<SqlConnection> {
  const connection = createSqlJsConnection(await openSqlJsDatabase());
  await migrateDatabase(connection);
  const records = sessions.map((session) => ({ session, track: [] }));
  await saveSessionRecords(connection, records, 'phone');
  return connection;
}
