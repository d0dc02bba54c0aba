import type { TFunction } from 'i18next';

import { type Requirement } from '../domain/goal';
import { getTarget } from '../domain/profile';
import type { Protocol } from '../domain/protocol';
import { countShuttles, countStages, type Notation, type Score } from '../domain/score';
import { getProtocol } from '../library/library';
import { en } from './en';
import type { Quantity, QuantityFormatter } from './quantityFormatter';

export type TargetRequirement = Pick<
  Requirement,
  'targetLevel' | 'targetShuttle' | 'rhythmProtocolId' | 'notation'
>;

export interface ScoreFormatter {
  /** "8.8", "42 laps" or "6.5 stages". Level and shuttle keep their point in every locale. */
  formatScore(protocol: Protocol, score: Score, notation: Notation): Quantity;
  /** The target of a goal or a profile, in its organizer's notation. */
  formatTarget(requirement: TargetRequirement): Quantity;
  /** "Level 8, shuttle 8" */
  formatLevelShuttle(score: Score): string;
  formatProtocolName(protocol: Protocol): string;
}

function isTranslatedProtocolId(id: string): id is keyof typeof en.common.protocols {
  return id in en.common.protocols;
}

export function createScoreFormatter(
  t: TFunction,
  { formatInput }: QuantityFormatter,
): ScoreFormatter {
  function formatScore(protocol: Protocol, score: Score, notation: Notation): Quantity {
    if (notation === 'levelShuttle') {
      const value = `${score.level}.${score.shuttle}`;
      return { value, label: t('common.notation.levelShuttle'), text: value };
    }
    const count = (notation === 'laps' ? countShuttles : countStages)(protocol, score);
    const value = formatInput(count);
    const label = t(`common.notation.${notation}`, { count });
    return { value, label, text: `${value} ${label}` };
  }

  return {
    formatScore,
    formatTarget: (requirement) =>
      formatScore(
        getProtocol(requirement.rhythmProtocolId),
        getTarget(requirement),
        requirement.notation,
      ),

    formatLevelShuttle: ({ level, shuttle }) => t('common.levelShuttle', { level, shuttle }),
    formatProtocolName: ({ id, name }) =>
      isTranslatedProtocolId(id) ? t(`common.protocols.${id}`) : name,
  };
}
