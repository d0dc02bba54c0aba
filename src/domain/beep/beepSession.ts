import { z } from 'zod';

import type { Checkpoint } from '../checkpoint';
import { getSessionExactness, type Requirement } from '../goal';
import { getTarget } from '../profile';
import type { Protocol } from '../protocol';
import { scoreSchema, type Score } from '../score';
import { hapticGuideSchema, type RhythmWorkout, type SessionRequest } from '../workout';
import { countCompletedShuttles, type BeepState } from './beepMachine';
import { findLastCompleted } from './schedule';
import { getTestResultFields } from './testResult';

/** What stays the same throughout a session. A test's workout rises from level 1. */
export interface BeepSetup extends SessionRequest<RhythmWorkout> {
  id: string;
  kind: 'formalTest' | 'beepRhythm';
  goalId: string | null;
  /** The shuttle that the goal signal follows. Null when this session does not lead to it. */
  goalScore: Score | null;
  startedAt: number;
}

const resumeStateSchema = z.object({
  playedS: z.number().nonnegative(),
  haptic: hapticGuideSchema,
  goalScore: scoreSchema.nullable(),
});

export function createRisingWorkout(
  goal: Requirement | null,
  protocol: Protocol,
  startLevel: number,
): RhythmWorkout {
  return {
    mode: 'rising',
    startLevel,
    protocolId: protocol.id,
    exactness: getSessionExactness(goal, protocol),
    notation: goal?.notation ?? 'levelShuttle',
  };
}

/** Returns the target of `goal` when `workout` rises through it on the goal's own protocol. */
export function findGoalScore(goal: Requirement | null, workout: RhythmWorkout): Score | null {
  if (!goal || workout.mode !== 'rising' || goal.rhythmProtocolId !== workout.protocolId) {
    return null;
  }
  return workout.startLevel <= goal.targetLevel ? getTarget(goal) : null;
}

/** Returns the session as it would be saved now, or null when it has no completed shuttle. */
export function createBeepCheckpoint(
  setup: BeepSetup,
  protocol: Protocol,
  state: BeepState,
  updatedAt: number,
): Checkpoint | null {
  const { id, kind, workout, haptic, practiceId, goalId, goalScore, startedAt } = setup;
  const playedShuttleCount = countCompletedShuttles(state);
  const score = findLastCompleted(state.schedule, playedShuttleCount);
  if (!score) return null;
  const fields = { id, practiceId, goalId, startedAt, updatedAt, interrupted: false };
  const result =
    kind === 'formalTest'
      ? { kind, notation: workout.notation, ...getTestResultFields(protocol, score) }
      : { kind, workout, playedShuttleCount, durationS: Math.round(state.playedS) };
  const resumeState: z.infer<typeof resumeStateSchema> = {
    playedS: state.playedS,
    haptic,
    goalScore,
  };
  return { session: { ...fields, device: 'phone', ...result }, track: [], resumeState };
}

/** Returns how `checkpoint` continues. It always continues as practice, even when it was a test. */
export function readBeepCheckpoint({ session, resumeState }: Checkpoint): {
  setup: BeepSetup;
  playedS: number;
} {
  if (session.kind === 'run') throw new TypeError(`Session ${session.id} is a run`);
  const { playedS, haptic, goalScore } = resumeStateSchema.parse(resumeState);
  const { id, practiceId, goalId, startedAt } = session;
  const workout: RhythmWorkout =
    session.kind === 'beepRhythm'
      ? session.workout
      : {
          mode: 'rising',
          startLevel: 1,
          protocolId: session.protocolId,
          exactness: 'EXACT',
          notation: session.notation,
        };
  return {
    setup: { id, kind: 'beepRhythm', workout, haptic, practiceId, goalId, goalScore, startedAt },
    playedS,
  };
}
