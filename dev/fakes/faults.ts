import type { SqlConnection } from '../../src/database/sqlConnection';

export const FAULTS = ['offline', 'noMailApp', 'diskFull', 'databaseUnreadable'] as const;
export type Fault = (typeof FAULTS)[number];

/** The faults that are active now. Fakes read the set on each call, so it can change at any time. */
export type Faults = Set<Fault>;

/** Returns `connection` with writes failing on `diskFull`, and reads on `databaseUnreadable`. */
export function injectSqlFaults(connection: SqlConnection, faults: Faults): SqlConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    isInTransactionAsync: () => connection.isInTransactionAsync(),
    closeAsync: () => connection.closeAsync(),
    async runAsync(sql, parameters) {
      if (faults.has('diskFull')) throw new Error('SQLITE_FULL: database or disk is full');
      return connection.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      if (faults.has('databaseUnreadable')) throw new Error('SQLITE_IOERR: disk I/O error');
      return connection.getAllAsync(sql, parameters);
    },
  };
}
