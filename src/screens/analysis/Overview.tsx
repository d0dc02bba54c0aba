import { memo, type ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import type { HistoryFilter } from '../../domain/history';
import { useAppStore } from '../../hooks/useAppStore';
import { useTrend } from '../../hooks/useTrend';
import { BestPaceCard } from './charts/BestPaceCard';
import { LevelChartCard } from './charts/LevelChartCard';
import { RangeToggle } from './charts/RangeToggle';
import { WeeklyDistanceCard } from './charts/WeeklyDistanceCard';
import { EstimateCard } from './estimate/EstimateCard';

/** The cards above the list, for the kind of evidence that `filter` selects. */
export const Overview = memo(function Overview(props: {
  filter: Exclude<HistoryFilter, 'beepRhythm'>;
}): ReactElement {
  const { query, toggleRange } = useTrend();
  const hasGoalProtocol = useAppStore('userData', (state) => Boolean(state.activeGoal?.protocolId));
  if (query.status !== 'ready') return <QueryFallback query={query} />;

  const trend = query.data;
  const hasEstimates = hasGoalProtocol && trend.runs.length > 0;
  const renderToggle = (hasOlder: boolean): ReactElement => (
    <RangeToggle range={trend.range} hasOlder={hasOlder} onToggle={toggleRange} />
  );

  switch (props.filter) {
    case 'all': {
      // Without a goal protocol, runs add nothing to the level chart, so they get a pace chart.
      const hasLevelChart = hasGoalProtocol || trend.tests.length > 0;
      const hasPaceChart = !hasGoalProtocol && trend.runs.length > 0;
      const footer = renderToggle(trend.hasOlderTests || (hasEstimates && trend.hasOlderRuns));
      return (
        <>
          {hasLevelChart && <LevelChartCard records={trend} shows="all" footer={footer} />}
          {hasPaceChart && (
            <BestPaceCard
              runs={trend.runs}
              hasComparison={false}
              footer={renderToggle(trend.hasOlderRuns)}
            />
          )}
          <EstimateCard />
        </>
      );
    }
    case 'formalTest': {
      const footer = renderToggle(trend.hasOlderTests);
      return <LevelChartCard records={trend} shows="formalTest" footer={footer} />;
    }
    case 'run':
      return (
        <>
          <WeeklyDistanceCard />
          <BestPaceCard runs={trend.runs} footer={renderToggle(trend.hasOlderRuns)} />
        </>
      );
    case 'estimate': {
      const footer = renderToggle(trend.hasOlderRuns);
      return (
        <>
          <EstimateCard />
          {hasEstimates && <LevelChartCard records={trend} shows="estimate" footer={footer} />}
        </>
      );
    }
  }
});
