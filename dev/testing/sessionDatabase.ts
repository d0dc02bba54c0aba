import { migrateDatabase } from '../../src/database/migrations';
import { saveSession } from '../../src/database/sessions';
import type { SqlConnection } from '../../src/database/sqlConnection';
import type { Session } from '../../src/domain/session';
import { createSqlJsConnection, openSqlJsDatabase } from './sqlJsConnection';

/** Returns a connection to a new database in memory that holds only `sessions`. */
export async function openSessionDatabase(sessions: readonly Session[]): Promise<SqlConnection> {
  const connection = createSqlJsConnection(await openSqlJsDatabase());
  await migrateDatabase(connection);
  for (const session of sessions) await saveSession(connection, session, 'local');
  return connection;
}
