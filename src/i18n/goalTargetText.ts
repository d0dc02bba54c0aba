import type { TFunction } from 'i18next';

import { getTargetMeaning, type Requirement } from '../domain/goal';
import { getTarget } from '../domain/profile';
import { getProtocol } from '../library/library';
import type { Formatter } from './formatter';
import { joinFacts } from './joinFacts';

/** Returns a target with its meaning, such as "Your goal: 8.8 · Minimum to pass". */
export function describeGoalTarget(goal: Requirement, t: TFunction, formatter: Formatter): string {
  const protocol = getProtocol(goal.rhythmProtocolId);
  const score = formatter.formatScore(protocol, getTarget(goal), goal.notation).text;
  return joinFacts([
    t('beep.goal', { score }),
    t(`common.targetMeaning.${getTargetMeaning(goal)}`),
  ]);
}
