import type { TFunction } from 'i18next';

import { getCalendarDate } from '../../../domain/calendar';
import type { LevelTrend, TestPoint } from '../../../domain/levelTrend';
import { countShuttles, type Notation } from '../../../domain/score';
import type { Formatter } from '../../../i18n/formatter';
import { describeLevel } from '../estimate/estimateText';

/** Returns the latest completed test and its change since the first plotted one, or null. */
export function describeTests(
  { scale, tests }: LevelTrend,
  goalNotation: Notation | undefined,
  t: TFunction,
  formatter: Formatter,
): string | null {
  const first = tests?.completed.at(0);
  const last = tests?.completed.at(-1);
  if (!scale || !first || !last) return null;
  const { protocol, notation } = scale;
  const formatDate = ({ startedAt }: TestPoint): string =>
    formatter.formatDate(getCalendarDate(startedAt));
  const isAmbiguous = notation === 'levelShuttle' && goalNotation === 'stages';
  const score = isAmbiguous
    ? formatter.formatLevelShuttle(last.score)
    : formatter.formatScore(protocol, last.score, notation).text;
  if (first === last) return t('analysis.level.oneTest', { score, date: formatDate(last) });

  const change = countShuttles(protocol, last.score) - countShuttles(protocol, first.score);
  const values = { score, date: formatDate(first), count: Math.abs(change) };
  if (change === 0) return t('analysis.level.testsEqual', values);
  return t(change > 0 ? 'analysis.level.testsUp' : 'analysis.level.testsDown', values);
}

export function describeEstimates({ scale, estimates }: LevelTrend, t: TFunction): string | null {
  const first = estimates.at(0);
  const last = estimates.at(-1);
  if (!scale || !first || !last) return null;
  const values = {
    first: describeLevel(first.position, scale, t),
    last: describeLevel(last.position, scale, t),
  };
  const isSteady = first.position === last.position;
  return t(isSteady ? 'analysis.level.estimatesSteady' : 'analysis.level.estimatesChanged', values);
}

export function describeOtherTests(
  { otherTests }: LevelTrend,
  t: TFunction,
  formatter: Formatter,
): string | null {
  if (otherTests.length === 0) return null;
  const names = otherTests.map(({ protocol }) => formatter.formatProtocolName(protocol));
  return t('analysis.level.otherTests', { names: names.join(', ') });
}
