import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';

/** Opens real SQLite in memory: empty, or from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  let isInTransaction = false;
  return {
    async execAsync(sql) {
      database.exec(sql);
      if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) isInTransaction = sql === 'BEGIN';
    },
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    isInTransactionAsync: async () => isInTransaction,
    // The in-memory database is the file: it must outlive the connection.
    async closeAsync() {
      if (isInTransaction) database.exec('ROLLBACK');
      isInTransaction = false;
    },
  };
}
