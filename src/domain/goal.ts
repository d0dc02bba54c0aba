import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from './calendar';
import {
  getTarget,
  runningRefSchema,
  sourceStatusSchema,
  targetMeaningSchema,
  type Profile,
  type RunningRef,
  type TargetMeaning,
} from './profile';
import { exactnessSchema, type Exactness, type Protocol } from './protocol';
import {
  compareScores,
  isScoreInProtocol,
  notationSchema,
  scoreSchema,
  type Notation,
  type Score,
} from './score';

/** The profile as it was when the goal was set. A library update does not change it. */
const goalSourceSchema = z.object({
  title: z.string().min(1).max(200),
  target: scoreSchema,
  targetMeaning: targetMeaningSchema,
  sourceStatus: sourceStatusSchema,
  sourceDate: z.string().max(10).nullable(),
  runningRef: runningRefSchema.nullable(),
});

export const goalSchema = z.object({
  id: z.uuid(),
  /** Null for a personal goal, like `source`. */
  profileId: z.string().nullable(),
  source: goalSourceSchema.nullable(),
  /** The target refers to `rhythmProtocolId`. */
  targetLevel: scoreSchema.shape.level,
  targetShuttle: scoreSchema.shape.shuttle,
  /** The table behind benchmarks and estimates; null when the organizer's table is unknown. */
  protocolId: z.string().nullable(),
  rhythmProtocolId: z.string(),
  exactness: exactnessSchema,
  notation: notationSchema,
  dueDate: calendarDateSchema.nullable(),
  active: z.boolean(),
  createdAt: timestampSchema,
});
export type Goal = z.infer<typeof goalSchema>;

/** The part of a goal that says which test and target it is for. */
export type Requirement = Omit<Goal, 'id' | 'dueDate' | 'active' | 'createdAt'>;

export function createProfileRequirement(profile: Profile): Requirement {
  return {
    profileId: profile.id,
    source: {
      title: profile.organization,
      target: getTarget(profile),
      targetMeaning: profile.targetMeaning,
      sourceStatus: profile.sourceStatus,
      sourceDate: profile.sourceDate,
      runningRef: profile.runningRef,
    },
    targetLevel: profile.targetLevel,
    targetShuttle: profile.targetShuttle,
    protocolId: profile.protocolId,
    rhythmProtocolId: profile.rhythmProtocolId,
    exactness: profile.exactness,
    notation: profile.notation,
  };
}

/** Returns the source of `requirement`, or null when the user chose a different target. */
function getTargetSource(requirement: Requirement): Requirement['source'] {
  const { source } = requirement;
  return source && compareScores(source.target, getTarget(requirement)) === 0 ? source : null;
}

/** A target that the user changed is personal: it does not inherit the profile's meaning. */
export function getTargetMeaning(requirement: Requirement): TargetMeaning | 'personal' {
  return getTargetSource(requirement)?.targetMeaning ?? 'personal';
}

/** A running reference describes the profile's own target and no other. */
export function getRunningRef(requirement: Requirement): RunningRef | null {
  return getTargetSource(requirement)?.runningRef ?? null;
}

/** Returns EXACT, which allows a Formal Test, only when the goal (if any) and protocol both are. */
export function getSessionExactness(goal: Requirement | null, protocol: Protocol): Exactness {
  return goal?.exactness === 'GENERAL' ? 'GENERAL' : protocol.exactness;
}

/** Returns whether the library's `profile` has a different target than the goal copied from it. */
export function hasProfileChanged(goal: Requirement, profile: Profile): boolean {
  if (!goal.source) return false;
  return (
    compareScores(goal.source.target, getTarget(profile)) !== 0 ||
    goal.rhythmProtocolId !== profile.rhythmProtocolId
  );
}

/** Returns the notation in which results on `protocol` are usually given. */
function getUsualNotation(protocol: Protocol): Notation {
  if (protocol.id.startsWith('pacer')) return 'laps';
  return protocol.id.startsWith('leger') ? 'stages' : 'levelShuttle';
}

const DEFAULT_PERSONAL_TARGET: Score = { level: 6, shuttle: 1 };

/** The target is `preferredTarget` when `protocol` has that score, and otherwise a default. */
export function createPersonalRequirement(
  protocol: Protocol,
  preferredTarget: Score | null,
): Requirement {
  const target =
    preferredTarget && isScoreInProtocol(protocol, preferredTarget)
      ? preferredTarget
      : DEFAULT_PERSONAL_TARGET;
  return {
    profileId: null,
    source: null,
    targetLevel: target.level,
    targetShuttle: target.shuttle,
    protocolId: protocol.id,
    rhythmProtocolId: protocol.id,
    exactness: protocol.exactness,
    notation: getUsualNotation(protocol),
  };
}
