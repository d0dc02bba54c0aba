import { z } from 'zod';

import { timestampSchema } from './calendar';
import { notationSchema, scoreSchema, type Score } from './score';
import { rhythmWorkoutSchema, runWorkoutSchema } from './workout';

export const deviceSchema = z.enum(['phone', 'watch']);

export const gpsQualitySchema = z.enum(['good', 'poor', 'none']);
export type GpsQuality = z.infer<typeof gpsQualitySchema>;

const sessionFields = {
  id: z.uuid(),
  practiceId: z.uuid().nullable(),
  goalId: z.uuid().nullable(),
  device: deviceSchema,
  startedAt: timestampSchema,
  /** Active time: pauses, the countdown and time while the app was not running are excluded. */
  durationS: z.int().nonnegative(),
  /** True for a session saved from a checkpoint instead of being stopped by the user. */
  interrupted: z.boolean(),
  updatedAt: timestampSchema,
};

/** What was run in one phase. `free` is an open run, or the time after a workout's end. */
const phaseResultSchema = z.object({
  type: z.enum(['work', 'recovery', 'free']),
  durationS: z.number().nonnegative(),
  distanceM: z.number().nonnegative().nullable(),
});
export type PhaseResult = z.infer<typeof phaseResultSchema>;

const runSessionSchema = z.object({
  ...sessionFields,
  kind: z.literal('run'),
  workout: runWorkoutSchema,
  /** Null for a time-only run. */
  distanceM: z.int().nonnegative().nullable(),
  gpsQuality: gpsQualitySchema,
  /** The fastest 360 s with no pause, no recovery phase and no fix gap over 10 s. */
  bestSustainedSpeedKmh: z.number().nonnegative().nullable(),
  eligible: z.boolean(),
  phases: z.array(phaseResultSchema).max(100),
});
export type RunSession = z.infer<typeof runSessionSchema>;

/** Practice with beeps. It records what was played, and has no result and no distance. */
const rhythmSessionSchema = z.object({
  ...sessionFields,
  kind: z.literal('beepRhythm'),
  workout: rhythmWorkoutSchema,
  playedShuttleCount: z.int().nonnegative(),
});
export type RhythmSession = z.infer<typeof rhythmSessionSchema>;

/** A direct test, always on an EXACT protocol. `durationS` is the time of the reached score. */
const testSessionSchema = z.object({
  ...sessionFields,
  kind: z.literal('formalTest'),
  protocolId: z.string(),
  notation: notationSchema,
  reachedLevel: scoreSchema.shape.level,
  reachedShuttle: scoreSchema.shape.shuttle,
});
export type TestSession = z.infer<typeof testSessionSchema>;

export const sessionSchema = z.discriminatedUnion('kind', [
  runSessionSchema,
  rhythmSessionSchema,
  testSessionSchema,
]);
export type Session = z.infer<typeof sessionSchema>;
export type SessionKind = Session['kind'];

/**
 * One point per 5 s of a run: active seconds, cumulative metres, latitude and longitude.
 * Watch runs have null coordinates.
 */
export type TrackPoint = [
  activeS: number,
  distanceM: number,
  latitude: number | null,
  longitude: number | null,
];

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

// A backup holds half a million points, for which a zod tuple is several times slower.
function isTrackPoint(point: unknown): point is TrackPoint {
  return (
    Array.isArray(point) &&
    point.length === 4 &&
    isInRange(point[0], 0, Number.MAX_VALUE) &&
    isInRange(point[1], 0, Number.MAX_VALUE) &&
    (point[2] === null || isInRange(point[2], -90, 90)) &&
    (point[3] === null || isInRange(point[3], -180, 180))
  );
}

/** A session with its track. The track is empty unless the session is a run with a distance. */
export const sessionRecordSchema = z.object({
  session: sessionSchema,
  track: z.custom<TrackPoint[]>((track) => Array.isArray(track) && track.every(isTrackPoint)),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** All that remains of a deleted session. It stops an older copy from restoring the session. */
export const tombstoneSchema = z.object({
  id: z.uuid(),
  device: deviceSchema,
  deletedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export function getReachedScore(test: TestSession): Score {
  return { level: test.reachedLevel, shuttle: test.reachedShuttle };
}

/** Returns the timestamp of an edit. It is after `updatedAt` even when the clock was set back. */
export function getEditTimestamp(session: Session, nowMs: number): number {
  return Math.max(Math.round(nowMs), session.updatedAt + 1);
}
