import {
  createPersonalRequirement,
  createProfileRequirement,
  type Requirement,
} from '../domain/goal';
import { getTarget } from '../domain/profile';
import type { Protocol } from '../domain/protocol';
import { countStages, findScoreForStageCount } from '../domain/score';
import { DEFAULT_PROTOCOL_ID, findProfile, getProtocol } from './library';

/** Returns the protocol that `goal` trains on, or the standard test when there is no goal. */
export function getRhythmProtocol(goal: Requirement | null): Protocol {
  return getProtocol(goal?.rhythmProtocolId ?? DEFAULT_PROTOCOL_ID);
}

/** Returns a personal goal on the standard test, with the target and notation of `goal`. */
export function createStandardRequirement(goal: Requirement | null): Requirement {
  const protocol = getProtocol(DEFAULT_PROTOCOL_ID);
  if (!goal) return createPersonalRequirement(protocol, null);
  const { notation } = goal;
  // Tables differ in shuttles per level, so a count of stages is another shuttle in each.
  const target =
    notation === 'stages'
      ? findScoreForStageCount(protocol, countStages(getRhythmProtocol(goal), getTarget(goal)))
      : getTarget(goal);
  return { ...createPersonalRequirement(protocol, target), notation };
}

export function findProfileRequirement(profileId: string | null | undefined): Requirement | null {
  const profile = profileId ? findProfile(profileId) : null;
  return profile && createProfileRequirement(profile);
}
