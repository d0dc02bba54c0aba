import { runTransaction, type SqlConnection } from './sqlConnection';

/** Entry `index` upgrades format version `index` to `index + 1`. Never edit a released entry. */
const MIGRATIONS = [
  `
  CREATE TABLE goals (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT,
    source TEXT NOT NULL,
    target_level INTEGER NOT NULL,
    target_shuttle INTEGER NOT NULL,
    protocol_id TEXT,
    rhythm_protocol_id TEXT NOT NULL,
    exactness TEXT NOT NULL,
    notation TEXT NOT NULL,
    due_date TEXT,
    active INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX goals_active ON goals (active) WHERE active = 1;

  CREATE TABLE practices (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    source_profile_id TEXT,
    workout TEXT NOT NULL,
    haptic TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE calibrations (
    id TEXT PRIMARY KEY NOT NULL,
    device TEXT NOT NULL,
    points TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    practice_id TEXT REFERENCES practices (id) ON DELETE SET NULL,
    goal_id TEXT REFERENCES goals (id) ON DELETE SET NULL,
    device TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    duration_s INTEGER NOT NULL,
    interrupted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    workout TEXT,
    distance_m INTEGER,
    gps_quality TEXT,
    best_sustained_speed_kmh REAL,
    eligible INTEGER CHECK (eligible IS NULL OR kind = 'run'),
    phases TEXT,
    played_shuttle_count INTEGER,
    protocol_id TEXT,
    notation TEXT,
    reached_level INTEGER CHECK (reached_level IS NULL OR kind = 'formalTest'),
    reached_shuttle INTEGER
  );
  CREATE INDEX sessions_started_at ON sessions (started_at, id);
  CREATE INDEX sessions_kind ON sessions (kind, started_at, id);
  CREATE INDEX sessions_eligible ON sessions (started_at, id) WHERE eligible = 1;
  CREATE INDEX sessions_protocol ON sessions (protocol_id, started_at, id)
    WHERE protocol_id IS NOT NULL;
  CREATE INDEX sessions_goal ON sessions (goal_id);
  CREATE INDEX sessions_practice ON sessions (practice_id);
  CREATE INDEX sessions_pending ON sessions (id) WHERE sync_state = 'pending';

  CREATE TABLE tracks (
    session_id TEXT PRIMARY KEY NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    points TEXT NOT NULL
  );

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    device TEXT NOT NULL,
    deleted_at INTEGER NOT NULL,
    sync_state TEXT NOT NULL
  );

  CREATE TABLE received_watch_ids (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

  CREATE TABLE estimates (
    goal_id TEXT PRIMARY KEY NOT NULL REFERENCES goals (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    based_on_session_ids TEXT NOT NULL,
    estimated_level INTEGER NOT NULL,
    confidence TEXT NOT NULL,
    computed_at INTEGER NOT NULL
  );

  CREATE TABLE checkpoints (
    session_id TEXT PRIMARY KEY NOT NULL,
    session TEXT NOT NULL,
    resume_state TEXT NOT NULL,
    point_count INTEGER NOT NULL
  );

  CREATE TABLE checkpoint_points (
    session_id TEXT NOT NULL REFERENCES checkpoints (session_id) ON DELETE CASCADE,
    start_index INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (session_id, start_index)
  ) WITHOUT ROWID;
  `,
];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
