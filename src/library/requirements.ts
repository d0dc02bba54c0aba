import {
  createPersonalRequirement,
  createProfileRequirement,
  type Requirement,
} from '../domain/goal';
import { getTarget } from '../domain/profile';
import type { Protocol } from '../domain/protocol';
import { DEFAULT_PROTOCOL_ID, findProfile, getProtocol } from './library';

/** Returns the protocol that `goal` trains on, or the standard test when there is no goal. */
export function getRhythmProtocol(goal: Requirement | null): Protocol {
  return getProtocol(goal?.rhythmProtocolId ?? DEFAULT_PROTOCOL_ID);
}

/** Returns a personal goal on the standard test, at the target of `goal` where that test has it. */
export function createStandardRequirement(goal: Requirement | null): Requirement {
  return createPersonalRequirement(getProtocol(DEFAULT_PROTOCOL_ID), goal && getTarget(goal));
}

export function findProfileRequirement(profileId: string | null | undefined): Requirement | null {
  const profile = profileId ? findProfile(profileId) : null;
  return profile && createProfileRequirement(profile);
}
