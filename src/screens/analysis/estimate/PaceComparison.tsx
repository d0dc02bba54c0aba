import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { MetricRow, type Metric } from '../../../components/MetricRow';
import { calculateReadinessSpeedKmh } from '../../../domain/benchmark';
import { getCalendarDate } from '../../../domain/calendar';
import { formatDuration } from '../../../domain/duration';
import type { EstimateBasis } from '../../../domain/estimate';
import type { Goal } from '../../../domain/goal';
import { calculatePaceS } from '../../../domain/units';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Formatter } from '../../../i18n/formatter';
import { getProtocol } from '../../../library/library';
import { describeTarget } from './estimateText';

interface PaceComparisonProps {
  goal: Goal | null;
  basis: EstimateBasis | null;
}

/** For a goal without a protocol the speed comes from a similar test, and is illustrative. */
export function getReadinessSpeedKmh(goal: Goal): number {
  return calculateReadinessSpeedKmh(getProtocol(goal.rhythmProtocolId), goal.targetLevel);
}

function describePaceGap(
  goal: Goal,
  basis: EstimateBasis | null,
  t: TFunction,
  formatter: Formatter,
): string {
  const { units } = formatter;
  const target = describeTarget(goal, t, formatter);
  const bestSpeedKmh = basis?.bestRun.bestSustainedSpeedKmh ?? 0;
  if (bestSpeedKmh === 0) return t('analysis.pace.meaning', { target });
  const readinessSpeedKmh = getReadinessSpeedKmh(goal);
  // The paces are rounded first, so that the gap is the difference of the two figures shown.
  const gapS =
    Math.round(calculatePaceS(bestSpeedKmh, units)) -
    Math.round(calculatePaceS(readinessSpeedKmh, units));
  if (gapS === 0) {
    const isSlower = bestSpeedKmh < readinessSpeedKmh;
    return t(isSlower ? 'analysis.pace.justSlower' : 'analysis.pace.equal', { target });
  }
  const gap = `${formatDuration(Math.abs(gapS))} ${t(`common.units.${units}.pace`)}`;
  return t(gapS > 0 ? 'analysis.pace.slower' : 'analysis.pace.faster', { gap, target });
}

/** The best six-minute pace behind the estimate, beside the readiness pace of the goal. */
export function PaceComparison({ goal, basis }: PaceComparisonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isIllustrative = goal?.protocolId === null;

  function createMetric(speedKmh: number, name: string): Metric {
    const { value, label: unit } = formatter.formatPace(speedKmh);
    return { value, label: `${unit}\n${name}` };
  }

  const bestName = basis?.isOutdated
    ? formatter.formatDate(getCalendarDate(basis.bestRun.startedAt))
    : t('analysis.pace.best');
  // Without a run the best pace is a dash, so that the readiness pace is not taken for it.
  const metrics = [createMetric(basis?.bestRun.bestSustainedSpeedKmh ?? 0, bestName)];
  if (goal) {
    const label = t(isIllustrative ? 'analysis.pace.illustrative' : 'analysis.pace.readiness');
    metrics.push(createMetric(getReadinessSpeedKmh(goal), label));
  }
  const sentences = [
    goal ? describePaceGap(goal, basis, t, formatter) : t('analysis.pace.noGoal'),
    isIllustrative && t('analysis.pace.illustrativeNote'),
  ];
  return (
    <>
      <MetricRow metrics={metrics} />
      <AppText color="textSecondary">{sentences.filter(Boolean).join(' ')}</AppText>
    </>
  );
}
