import { z } from 'zod';

import type { Checkpoint } from '../checkpoint';
import type { RunSession, TrackPoint } from '../session';
import { hapticGuideSchema, type HapticGuide } from '../workout';
import {
  applyRunEvent,
  getRunProgress,
  restoreRun,
  runProgressSchema,
  type RunEvent,
  type RunState,
} from './runMachine';
import { getRunResult } from './runResult';

const resumeStateSchema = z.object({ haptic: hapticGuideSchema, progress: runProgressSchema });

/** A run in progress, with everything that its saved record needs. */
export interface RunRecording {
  identity: Pick<RunSession, 'id' | 'practiceId' | 'goalId' | 'startedAt'>;
  haptic: HapticGuide;
  state: RunState;
  track: TrackPoint[];
}

export function recordRunEvent(recording: RunRecording, event: RunEvent): RunRecording {
  const { state, points } = applyRunEvent(recording.state, event);
  const track = points.length > 0 ? recording.track.concat(points) : recording.track;
  return { ...recording, state, track };
}

/** `timeMs` is on the clock of the run's events; `updatedAt` is wall time. */
export function createRunCheckpoint(
  { identity, haptic, state, track }: RunRecording,
  timeMs: number,
  updatedAt: number,
): Checkpoint {
  const session: RunSession = {
    ...identity,
    ...getRunResult(state, timeMs),
    kind: 'run',
    device: 'phone',
    workout: state.workout,
    interrupted: false,
    updatedAt,
  };
  const resumeState = { haptic, progress: getRunProgress(state, timeMs) };
  return { session, track: session.distanceM === null ? [] : track, resumeState };
}

/** Returns the paused run of `checkpoint`. Throws when it is not a valid checkpoint of a run. */
export function restoreRunRecording(checkpoint: Checkpoint, timeMs: number): RunRecording {
  const { session, track } = checkpoint;
  if (session.kind !== 'run') {
    throw new TypeError(`Checkpoint ${session.id} has kind "${session.kind}", expected "run"`);
  }
  const { haptic, progress } = resumeStateSchema.parse(checkpoint.resumeState);
  const { id, practiceId, goalId, startedAt, workout } = session;
  const state = restoreRun(workout, progress, timeMs);
  return { identity: { id, practiceId, goalId, startedAt }, haptic, state, track };
}
