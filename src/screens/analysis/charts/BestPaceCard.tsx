import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chart } from '../../../components/chart/Chart';
import { createTickValues } from '../../../components/chart/scale';
import { formatDuration } from '../../../domain/duration';
import type { EligibleRun } from '../../../domain/estimate';
import { calculatePaceS } from '../../../domain/units';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useToday } from '../../../hooks/useToday';
import { getReadinessSpeedKmh, PaceComparison } from '../estimate/PaceComparison';
import { Series } from './Series';
import { createTimeAxis } from './timeAxis';

const PACE_STEPS_S = [10, 15, 30, 60, 120, 300, 600, 3600];
const PACE_PADDING_S = 5;
/** A slower run is drawn at this speed, so that standing still cannot flatten the chart. */
const MIN_PLOTTED_SPEED_KMH = 3;

interface BestPaceCardProps {
  /** Newest first. */
  runs: readonly EligibleRun[];
  /** False beside an estimate card that already compares the two paces. */
  hasComparison?: boolean;
  footer: ReactNode;
}

/** The best six-minute pace of each eligible run, against the readiness pace. */
export function BestPaceCard({
  runs,
  hasComparison = true,
  footer,
}: BestPaceCardProps): ReactElement {
  const { t } = useTranslation();
  const result = useAppStore('estimate', (state) => state.result);
  return (
    <Card title={t('analysis.pace.title')}>
      {hasComparison && result && <PaceComparison goal={result.goal} basis={result.basis} />}
      {runs.length > 0 ? (
        <BestPaceChart runs={runs} />
      ) : (
        <AppText color="textSecondary">{t('analysis.estimate.noEligibleRun.message')}</AppText>
      )}
      {footer}
    </Card>
  );
}

function BestPaceChart({ runs }: Pick<BestPaceCardProps, 'runs'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const openSession = useOpenSession();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const getPaceS = (speedKmh: number): number =>
    calculatePaceS(Math.max(speedKmh, MIN_PLOTTED_SPEED_KMH), formatter.units);

  const targets = runs.map((run) => ({
    id: run.id,
    x: run.startedAt,
    y: getPaceS(run.bestSustainedSpeedKmh),
  }));
  const reference = goal && {
    value: getPaceS(getReadinessSpeedKmh(goal)),
    label: t(goal.protocolId === null ? 'analysis.pace.illustrative' : 'analysis.pace.readiness'),
  };
  const pacesS = [...targets.map(({ y }) => y), ...(reference ? [reference.value] : [])];
  const tickValues = createTickValues(
    [Math.min(...pacesS) - PACE_PADDING_S, Math.max(...pacesS) + PACE_PADDING_S],
    PACE_STEPS_S,
    5,
  );
  return (
    <Chart
      label={t('analysis.pace.chartLabel', {
        count: runs.length,
        first: formatter.formatPace(runs.at(-1)?.bestSustainedSpeedKmh ?? 0).text,
        last: formatter.formatPace(runs.at(0)?.bestSustainedSpeedKmh ?? 0).text,
      })}
      xAxis={createTimeAxis(
        targets.map(({ x }) => x),
        today,
        formatter,
      )}
      yAxis={{
        // A faster pace is a smaller number, and is drawn higher.
        domain: [Math.max(...tickValues), Math.min(...tickValues)],
        ticks: tickValues.map((value) => ({ value, label: formatDuration(value) })),
      }}
      reference={reference}
      targets={targets}
      onPressTarget={openSession}
    >
      {(projectPoint) => <Series kind="pace" points={targets.map(projectPoint)} />}
    </Chart>
  );
}
