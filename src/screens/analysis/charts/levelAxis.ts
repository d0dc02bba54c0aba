import type { Axis } from '../../../components/chart/Chart';
import { createTickValues } from '../../../components/chart/scale';
import { getScorePosition } from '../../../domain/levelTrend';
import type { Protocol } from '../../../domain/protocol';
import {
  countShuttles,
  findScoreForShuttleCount,
  findScoreForStageCount,
  type Notation,
} from '../../../domain/score';

const MIN_LEVEL_SPAN = 3;
const MAX_TICK_COUNT = 6;
const EMPTY_POSITIONS = [4, 8];

interface NotationScale {
  steps: number[];
  /** Returns the count, in this notation, at the start of `level`. */
  getCount(protocol: Protocol, level: number): number;
  /** Returns null for a count that the protocol does not have. */
  findPosition(protocol: Protocol, count: number): number | null;
}

const NOTATION_SCALES: Record<Notation, NotationScale> = {
  levelShuttle: {
    steps: [1, 2, 5],
    getCount: (_protocol, level) => level,
    findPosition: (_protocol, level) => level,
  },
  laps: {
    steps: [5, 10, 20, 25, 50, 100],
    getCount: (protocol, level) => countShuttles(protocol, { level, shuttle: 1 }),
    findPosition(protocol, lapCount) {
      const score = findScoreForShuttleCount(protocol, lapCount);
      return score && getScorePosition(protocol, score);
    },
  },
  stages: {
    steps: [1, 2, 5],
    getCount: (_protocol, level) => level - 1,
    findPosition(protocol, stageCount) {
      const score = findScoreForStageCount(protocol, stageCount);
      return score && getScorePosition(protocol, score);
    },
  },
};

/** Returns an axis around `positions` (see `getScorePosition`), with ticks in `notation`. */
export function createLevelAxis(
  positions: readonly number[],
  protocol: Protocol,
  notation: Notation,
): Axis {
  const shownPositions = positions.length > 0 ? positions : EMPTY_POSITIONS;
  const highest = Math.max(Math.ceil(Math.max(...shownPositions)), 1 + MIN_LEVEL_SPAN);
  const belowLowest = Math.ceil(Math.min(...shownPositions)) - 1;
  const lowest = Math.max(1, Math.min(belowLowest, highest - MIN_LEVEL_SPAN));

  const { steps, getCount, findPosition } = NOTATION_SCALES[notation];
  const countExtent = [getCount(protocol, lowest), getCount(protocol, highest)] as const;
  const ticks = createTickValues(countExtent, steps, MAX_TICK_COUNT).flatMap((count) => {
    const value = findPosition(protocol, count);
    const isOnAxis = value !== null && value >= lowest && value <= highest;
    return isOnAxis ? [{ value, label: String(count) }] : [];
  });
  return { domain: [lowest, highest], ticks };
}
