import { parseDecimal } from './decimal';
import type { Protocol } from './protocol';
import {
  countShuttles,
  countStages,
  findScoreForShuttleCount,
  findScoreForStageCount,
  getTopScore,
  isScoreInProtocol,
  type Notation,
  type Score,
} from './score';

/** The fields in which a target is typed. A notation uses only those in `TARGET_FIELDS`. */
export type TargetField = 'level' | 'shuttle' | 'laps' | 'stages';
export type TargetInput = Record<TargetField, string>;

export const TARGET_FIELDS: Record<Notation, readonly TargetField[]> = {
  levelShuttle: ['level', 'shuttle'],
  laps: ['laps'],
  stages: ['stages'],
};

export function createTargetInput(
  protocol: Protocol,
  score: Score,
  formatNumber: (value: number) => string,
): TargetInput {
  return {
    level: formatNumber(score.level),
    shuttle: formatNumber(score.shuttle),
    laps: formatNumber(countShuttles(protocol, score)),
    stages: formatNumber(countStages(protocol, score)),
  };
}

/** The range of `shuttle` is that of the typed level, or of the top level when that is invalid. */
export function getTargetFieldRange(
  protocol: Protocol,
  field: TargetField,
  input: TargetInput,
): { min: number; max: number } {
  const topScore = getTopScore(protocol);
  switch (field) {
    case 'level':
      return { min: 1, max: topScore.level };
    case 'shuttle': {
      const stage = protocol.stages[(parseDecimal(input.level) ?? 0) - 1];
      return { min: 1, max: stage?.shuttles ?? topScore.shuttle };
    }
    case 'laps':
      return { min: 1, max: countShuttles(protocol, topScore) };
    case 'stages':
      return { min: 0.5, max: topScore.level };
  }
}

/** Returns the typed score, or the first field that does not give one. */
export function parseTargetInput(
  protocol: Protocol,
  notation: Notation,
  input: TargetInput,
): Score | TargetField {
  const parseField = (field: TargetField): number => parseDecimal(input[field]) ?? 0;
  switch (notation) {
    case 'laps':
      return findScoreForShuttleCount(protocol, parseField('laps')) ?? 'laps';
    case 'stages':
      return findScoreForStageCount(protocol, parseField('stages')) ?? 'stages';
    case 'levelShuttle': {
      const score = { level: parseField('level'), shuttle: parseField('shuttle') };
      if (!isScoreInProtocol(protocol, { level: score.level, shuttle: 1 })) return 'level';
      return isScoreInProtocol(protocol, score) ? score : 'shuttle';
    }
  }
}
