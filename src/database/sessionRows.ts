import type { Notation } from '../domain/score';
import type { GpsQuality, Session } from '../domain/session';
import type { SqlValue } from './sqlConnection';

/** A row of `sessions`. A column that its `kind` does not use is null and is never read. */
export interface SessionRow {
  id: string;
  kind: Session['kind'];
  practice_id: string | null;
  goal_id: string | null;
  device: Session['device'];
  started_at: number;
  duration_s: number;
  interrupted: number;
  updated_at: number;
  workout: string;
  distance_m: number | null;
  gps_quality: GpsQuality;
  best_sustained_speed_kmh: number | null;
  eligible: number;
  phases: string;
  played_shuttle_count: number;
  protocol_id: string;
  notation: Notation;
  reached_level: number;
  reached_shuttle: number;
}

export function convertRowToSession(row: SessionRow): Session {
  const commonFields = {
    id: row.id,
    practiceId: row.practice_id,
    goalId: row.goal_id,
    device: row.device,
    startedAt: row.started_at,
    durationS: row.duration_s,
    interrupted: row.interrupted === 1,
    updatedAt: row.updated_at,
  };
  switch (row.kind) {
    case 'run':
      return {
        ...commonFields,
        kind: row.kind,
        workout: JSON.parse(row.workout),
        distanceM: row.distance_m,
        gpsQuality: row.gps_quality,
        bestSustainedSpeedKmh: row.best_sustained_speed_kmh,
        eligible: row.eligible === 1,
        phases: JSON.parse(row.phases),
      };
    case 'beepRhythm':
      return {
        ...commonFields,
        kind: row.kind,
        workout: JSON.parse(row.workout),
        playedShuttleCount: row.played_shuttle_count,
      };
    case 'formalTest':
      return {
        ...commonFields,
        kind: row.kind,
        protocolId: row.protocol_id,
        notation: row.notation,
        reachedLevel: row.reached_level,
        reachedShuttle: row.reached_shuttle,
      };
  }
}

export function convertSessionToRow(session: Session): Record<keyof SessionRow, SqlValue> {
  const run = session.kind === 'run' ? session : null;
  const test = session.kind === 'formalTest' ? session : null;
  return {
    id: session.id,
    kind: session.kind,
    practice_id: session.practiceId,
    goal_id: session.goalId,
    device: session.device,
    started_at: session.startedAt,
    duration_s: session.durationS,
    interrupted: Number(session.interrupted),
    updated_at: session.updatedAt,
    workout: session.kind === 'formalTest' ? null : JSON.stringify(session.workout),
    distance_m: run?.distanceM ?? null,
    gps_quality: run?.gpsQuality ?? null,
    best_sustained_speed_kmh: run?.bestSustainedSpeedKmh ?? null,
    eligible: run && Number(run.eligible),
    phases: run && JSON.stringify(run.phases),
    played_shuttle_count: session.kind === 'beepRhythm' ? session.playedShuttleCount : null,
    protocol_id: test?.protocolId ?? null,
    notation: test?.notation ?? null,
    reached_level: test?.reachedLevel ?? null,
    reached_shuttle: test?.reachedShuttle ?? null,
  };
}
