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

/**
 * Inserts `rows` in one statement, updating each row that has the same value in its first column,
 * the key. Every row must have the same columns in the same order.
 */
export async function upsertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}
     ON CONFLICT (${columns[0]}) DO UPDATE SET ${assignments.join(', ')}`,
    rows.flatMap((row) => Object.values(row)),
  );
}

export function upsertRow(
  connection: SqlConnection,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  return upsertRows(connection, table, [row]);
}
