import {
  createPersonalRequirement,
  createProfileRequirement,
  type Requirement,
} from '../domain/goal';
import { getTarget } from '../domain/profile';
import { DEFAULT_PROTOCOL_ID, findProfile, getProtocol } from './library';

/** Returns a personal goal on the standard test, at the target of `goal` where that test has it. */
export function createStandardRequirement(goal: Requirement | null): Requirement {
  return createPersonalRequirement(getProtocol(DEFAULT_PROTOCOL_ID), goal && getTarget(goal));
}

export function findProfileRequirement(profileId: string | null | undefined): Requirement | null {
  const profile = profileId ? findProfile(profileId) : null;
  return profile && createProfileRequirement(profile);
}
