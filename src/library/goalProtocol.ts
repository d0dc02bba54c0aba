import type { Goal } from '../domain/goal';
import type { Protocol } from '../domain/protocol';
import { DEFAULT_PROTOCOL_ID, getProtocol } from './library';

/** Returns the protocol whose beeps train for `goal`, or the default protocol without a goal. */
export function getGoalProtocol(goal: Goal | null): Protocol {
  return getProtocol(goal?.rhythmProtocolId ?? DEFAULT_PROTOCOL_ID);
}

/** Returns whether the lane is shorter than the default protocol's, and so has more turns. */
export function hasShortLane(protocol: Protocol): boolean {
  return protocol.shuttleM < getProtocol(DEFAULT_PROTOCOL_ID).shuttleM;
}
