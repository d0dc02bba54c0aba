import * as fc from 'fast-check';

import { createSqlJsConnection, openSqlJsDatabase } from '../../../dev/testing/sqlJsConnection';
import { runSchedule, STEP_TYPES } from '../../../dev/testing/syncSchedule';
import { migrateDatabase } from '../../database/migrations';

const SCHEDULE_COUNT = 1000;

const scheduleArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...STEP_TYPES), choice: fc.noBias(fc.nat(999)) }),
  { minLength: 12, maxLength: 24, size: 'max' },
);

async function createDatabaseBytes() {
  const sqlite = await openSqlJsDatabase();
  await migrateDatabase(createSqlJsConnection(sqlite));
  return sqlite.export();
}

test('both devices end with exactly the latest revision of each record', async () => {
  const databaseBytes = await createDatabaseBytes();
  const crashedCalls = new Set();
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (steps) => {
      const outcome = await runSchedule(steps, databaseBytes);
      for (const name of outcome.crashedCalls) crashedCalls.add(name);
      expect(outcome.phoneSessions).toEqual(outcome.expectedSessions);
      expect(outcome.watchSessions).toEqual(outcome.expectedSessions);
      expect(outcome.pendingCount).toBe(0);
    }),
    { seed: 1, numRuns: SCHEDULE_COUNT },
  );

  // The schedules prove nothing about a step at which none of them crashed.
  expect(crashedCalls).toEqual(
    new Set([
      'pullPending',
      'BEGIN',
      'read',
      'write',
      'COMMIT',
      'ack',
      'sendMessages',
      'sendContext',
    ]),
  );
});
