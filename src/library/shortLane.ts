import type { Protocol } from '../domain/protocol';
import { DEFAULT_PROTOCOL_ID, getProtocol } from './library';

/** Returns whether the lane is shorter than the default protocol's, and so has more turns. */
export function hasShortLane(protocol: Protocol): boolean {
  return protocol.shuttleM < getProtocol(DEFAULT_PROTOCOL_ID).shuttleM;
}
