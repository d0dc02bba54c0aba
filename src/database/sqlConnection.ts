export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export type Query<Result> = (connection: SqlConnection) => Promise<Result>;

export async function runTransaction<Result>(
  connection: SqlConnection,
  query: Query<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await query(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** Inserts `row`, or updates the row that has the same value in its first column, the key. */
export async function upsertRow(
  connection: SqlConnection,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (${columns[0]}) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
