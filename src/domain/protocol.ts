import { z } from 'zod';

import { SPEED_TOLERANCE_KMH } from './units';

export const exactnessSchema = z.enum(['EXACT', 'GENERAL']);
export type Exactness = z.infer<typeof exactnessSchema>;

export interface Stage {
  level: number;
  speedKmh: number;
  shuttles: number;
}

/** A speed table. `stages[index].level` is always `index + 1`. */
export interface Protocol {
  id: string;
  name: string;
  shuttleM: number;
  exactness: Exactness;
  stages: Stage[];
}

export function getStage(protocol: Protocol, level: number): Stage {
  const stage = protocol.stages[level - 1];
  if (!stage) throw new RangeError(`level ${level} does not exist in protocol ${protocol.id}`);
  return stage;
}

export function getShuttleDurationS(protocol: Protocol, level: number): number {
  return (protocol.shuttleM * 3.6) / getStage(protocol, level).speedKmh;
}

/** Returns the fastest stage at or below `speedKmh`, or null when `speedKmh` is below level 1. */
export function findStageForSpeed(protocol: Protocol, speedKmh: number): Stage | null {
  return (
    protocol.stages.findLast((stage) => stage.speedKmh <= speedKmh + SPEED_TOLERANCE_KMH) ?? null
  );
}
