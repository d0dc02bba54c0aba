import type { Profile } from '../domain/profile';
import type { Protocol } from '../domain/protocol';
import profilesJson from './profiles.json';
import protocolsJson from './protocols.json';

// library.test.ts validates both files against schemas.ts, so launch does not parse them again.
export const PROFILES = profilesJson as Profile[];
export const PROTOCOLS = protocolsJson as Protocol[];

export const LIBRARY_VERSION = Math.max(...PROFILES.map((profile) => profile.libraryVersion));

/** The standard 20 m test, used when there is no goal. */
export const DEFAULT_PROTOCOL_ID = 'msft-20m-8-0';

/** Returns null for an id that a library update removed. */
export function findProfile(profileId: string): Profile | null {
  return PROFILES.find((profile) => profile.id === profileId) ?? null;
}

export function findProtocol(protocolId: string): Protocol | null {
  return PROTOCOLS.find((protocol) => protocol.id === protocolId) ?? null;
}

/** Stored records refer to protocols by id, so a protocol is never removed or changed. */
export function getProtocol(protocolId: string): Protocol {
  const protocol = findProtocol(protocolId);
  if (!protocol) throw new RangeError(`Unknown protocolId: ${protocolId}`);
  return protocol;
}
