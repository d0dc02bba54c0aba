import { z } from 'zod';

import { getStage, type Protocol } from './protocol';

export const MAX_LEVEL = 21;

/**
 * The last completed shuttle. Level 7 shuttle 10 is not the decimal 7.1: compare scores with
 * `compareScores`, and count them with `countShuttles`.
 */
export const scoreSchema = z.object({
  level: z.int().min(1).max(MAX_LEVEL),
  shuttle: z.int().min(1),
});
export type Score = z.infer<typeof scoreSchema>;

/** How an organizer counts: "8.8", "42 laps" or "6.5 stages". */
export const notationSchema = z.enum(['levelShuttle', 'laps', 'stages']);
export type Notation = z.infer<typeof notationSchema>;

export function compareScores(first: Score, second: Score): number {
  return first.level - second.level || first.shuttle - second.shuttle;
}

export function isScoreInProtocol(protocol: Protocol, { level, shuttle }: Score): boolean {
  const stage = protocol.stages[level - 1];
  return (
    stage !== undefined && Number.isInteger(shuttle) && shuttle >= 1 && shuttle <= stage.shuttles
  );
}

export function assertScoreInProtocol(protocol: Protocol, score: Score): void {
  if (!isScoreInProtocol(protocol, score)) {
    throw new RangeError(
      `level ${score.level} shuttle ${score.shuttle} does not exist in protocol ${protocol.id}`,
    );
  }
}

export function getTopScore(protocol: Protocol): Score {
  const { level, shuttles } = getStage(protocol, protocol.stages.length);
  return { level, shuttle: shuttles };
}

/** Returns the number of shuttles from the start up to and including `score`: its laps. */
export function countShuttles(protocol: Protocol, score: Score): number {
  return protocol.stages
    .slice(0, score.level - 1)
    .reduce((shuttleCount, stage) => shuttleCount + stage.shuttles, score.shuttle);
}

/** Inverse of `countShuttles`. Returns null when the protocol has no such shuttle. */
export function findScoreForShuttleCount(protocol: Protocol, shuttleCount: number): Score | null {
  if (!Number.isInteger(shuttleCount) || shuttleCount < 1) return null;
  let shuttle = shuttleCount;
  for (const { level, shuttles } of protocol.stages) {
    if (shuttle <= shuttles) return { level, shuttle };
    shuttle -= shuttles;
  }
  return null;
}

/** Returns the completed levels, plus 0.5 once half of the next level's shuttles are done. */
export function countStages(protocol: Protocol, { level, shuttle }: Score): number {
  const completedFraction = shuttle / getStage(protocol, level).shuttles;
  return level - 1 + Math.floor(completedFraction * 2) / 2;
}

/** Returns the lowest score that counts as `stageCount`, or null when there is none. */
export function findScoreForStageCount(protocol: Protocol, stageCount: number): Score | null {
  const stage = protocol.stages[Math.ceil(stageCount) - 1];
  if (!stage || !Number.isInteger(stageCount * 2)) return null;
  const shuttle = Number.isInteger(stageCount) ? stage.shuttles : Math.ceil(stage.shuttles / 2);
  return { level: stage.level, shuttle };
}
