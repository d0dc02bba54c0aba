import { HOUR_MS } from '../../src/domain/calendar';
import type { Calibration } from '../../src/domain/calibration';
import type { Session, Tombstone, TrackPoint } from '../../src/domain/session';
import { SYNC_FORMAT_VERSION, type WatchMessage } from '../../src/domain/syncMessage';
import { buildCalibration, buildRun, buildTest, buildTrack } from './records';

const version = SYNC_FORMAT_VERSION;

export function buildSessionMessage(session: Session, track: TrackPoint[] = []): WatchMessage {
  const record = { session: { ...session, device: 'watch' as const }, track };
  return { version, type: 'session', id: session.id, revision: session.updatedAt, record };
}

export function buildDeletionMessage(id: string, deletedAt: number): WatchMessage {
  const record: Tombstone = { id, device: 'watch', deletedAt };
  return { version, type: 'deletion', id, revision: deletedAt, record };
}

export function buildCalibrationMessage(calibration: Calibration): WatchMessage {
  const record: Calibration = { ...calibration, device: 'watch' };
  return { version, type: 'calibration', id: record.id, revision: record.updatedAt, record };
}

/** Every launch of the dev entry sends the same revisions, as a watch that resends would. */
function getSampleRevision(index: number): { id: string; updatedAt: number } {
  return { id: `0000000a-0000-4000-8000-00000000000${index}`, updatedAt: Date.UTC(2027, 0, 1) };
}

/** Returns a run, a direct test and a calibration from the two days before `nowMs`. */
export function buildSampleMessages(nowMs: number): WatchMessage[] {
  const run = buildRun({ ...getSampleRevision(1), startedAt: nowMs - 2 * HOUR_MS });
  const test = buildTest({ ...getSampleRevision(2), startedAt: nowMs - 26 * HOUR_MS });
  const calibration = buildCalibration({ ...getSampleRevision(3), createdAt: nowMs - HOUR_MS });
  const track = buildTrack(run).map(([timeS, distanceM]): TrackPoint => [
    timeS,
    distanceM,
    null,
    null,
  ]);
  return [
    buildSessionMessage(run, track),
    buildSessionMessage(test),
    buildCalibrationMessage(calibration),
  ];
}

/** Returns a message of a newer format version, and one with a score that does not exist. */
export function buildRejectedMessages(): object[] {
  return [
    { ...buildSessionMessage(buildRun(getSampleRevision(4))), version: version + 1 },
    buildSessionMessage(buildTest({ ...getSampleRevision(5), reachedLevel: 1, reachedShuttle: 9 })),
  ];
}
