import {
  createPersonalRequirement,
  createProfileRequirement,
  DEFAULT_PERSONAL_TARGET,
  type Requirement,
} from '../domain/goal';
import { DEFAULT_PROTOCOL_ID, findProfile, getProtocol } from './library';

/** What a new personal goal, or a practice with no goal, starts from. */
export const DEFAULT_REQUIREMENT = createPersonalRequirement(
  getProtocol(DEFAULT_PROTOCOL_ID),
  DEFAULT_PERSONAL_TARGET,
);

export function findProfileRequirement(profileId: string | null | undefined): Requirement | null {
  const profile = profileId ? findProfile(profileId) : null;
  return profile && createProfileRequirement(profile);
}
