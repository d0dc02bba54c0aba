import { createTaskQueue } from '../domain/taskQueue';
import { migrateDatabase } from './migrations';
import { runTransaction, type Query, type SqlConnection } from './sqlConnection';

/** One connection behind one queue, so that no statement joins another caller's transaction. */
export interface Database {
  /** Runs `query` outside a transaction. */
  execute<Result>(query: Query<Result>): Promise<Result>;
  /** Runs `query` in a transaction, which is rolled back if it throws. */
  transact<Result>(query: Query<Result>): Promise<Result>;
}

/** Configures and migrates `connection`. On failure it closes it and leaves the file as it is. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // secure_delete overwrites deleted rows, so that a deleted route does not stay in the file.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  function execute<Result>(query: Query<Result>): Promise<Result> {
    return enqueueTask(() => query(connection));
  }

  return { execute, transact: (query) => execute(() => runTransaction(connection, query)) };
}
