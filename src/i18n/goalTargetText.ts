import type { TFunction } from 'i18next';

import { getTargetMeaning, type Requirement } from '../domain/goal';
import type { Formatter } from './formatter';
import { joinFacts } from './joinFacts';

/** Returns a target with its meaning, such as "Your goal: 8.8 · Minimum to pass". */
export function describeGoalTarget(goal: Requirement, t: TFunction, formatter: Formatter): string {
  const score = formatter.formatTarget(goal).text;
  return joinFacts([
    t('beep.goal', { score }),
    t(`common.targetMeaning.${getTargetMeaning(goal)}`),
  ]);
}
