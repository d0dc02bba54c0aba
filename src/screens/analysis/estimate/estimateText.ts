import type { TFunction } from 'i18next';

import { getCalendarDate } from '../../../domain/calendar';
import type { EstimateBasis } from '../../../domain/estimate';
import { getTargetMeaning, type Goal } from '../../../domain/goal';
import { getStage, type Protocol } from '../../../domain/protocol';
import { countShuttles, type Notation } from '../../../domain/score';
import type { Formatter } from '../../../i18n/formatter';

/** Returns a whole level in `notation`: "level 8", "62–72 laps" or "7–8 stages". */
export function describeLevel(
  level: number,
  { protocol, notation }: { protocol: Protocol; notation: Notation },
  t: TFunction,
): string {
  switch (notation) {
    case 'levelShuttle':
      return t('analysis.levelRange.levelShuttle', { level });
    case 'laps':
      return t('analysis.levelRange.laps', {
        first: countShuttles(protocol, { level, shuttle: 1 }),
        last: countShuttles(protocol, { level, shuttle: getStage(protocol, level).shuttles }),
      });
    case 'stages':
      return t('analysis.levelRange.stages', { first: level - 1, last: level });
  }
}

/** Returns the target with its meaning, such as "8.8 (minimum to pass)". */
export function describeTarget(goal: Goal, t: TFunction, formatter: Formatter): string {
  const meaning = t(`common.targetMeaning.${getTargetMeaning(goal)}`);
  return `${formatter.formatTarget(goal).text} (${meaning.toLowerCase()})`;
}

/** Compares the goal with `lowerLevel`, never with the more flattering `estimatedLevel`. */
export function describeGoalGap(
  lowerLevel: number,
  goal: Goal,
  t: TFunction,
  formatter: Formatter,
): string {
  const target = describeTarget(goal, t, formatter);
  const count = goal.targetLevel - lowerLevel;
  if (count > 0) return t('analysis.estimate.belowGoal', { count, target });
  return t(count === 0 ? 'analysis.estimate.atGoal' : 'analysis.estimate.aboveGoal', { target });
}

export function describeBasis(
  { runs, bestRun, isOutdated }: EstimateBasis,
  t: TFunction,
  formatter: Formatter,
): string {
  const pace = formatter.formatPace(bestRun.bestSustainedSpeedKmh).text;
  if (!isOutdated) return t('analysis.estimate.basis', { count: runs.length, pace });
  const date = formatter.formatDate(getCalendarDate(bestRun.startedAt));
  return t('analysis.estimate.outdatedBasis', { date, pace });
}
