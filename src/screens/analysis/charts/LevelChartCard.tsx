import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chart, type ChartTarget } from '../../../components/chart/Chart';
import { getTargetMeaning } from '../../../domain/goal';
import {
  createLevelTrend,
  type LevelPoint,
  type LevelTrend,
  type TrendRecords,
} from '../../../domain/levelTrend';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { DEFAULT_PROTOCOL_ID, getProtocol } from '../../../library/library';
import { Legend } from './Legend';
import { createLevelAxis } from './levelAxis';
import { describeEstimates, describeOtherTests, describeTests } from './levelText';
import { Series, type SeriesKind } from './Series';
import { createTimeAxis } from './timeAxis';

const LEGEND_KINDS = ['test', 'estimate', 'interrupted', 'otherTest'] as const;

interface LevelChartCardProps {
  records: TrendRecords;
  shows: 'all' | 'formalTest' | 'estimate';
  footer: ReactNode;
}

/** Returns the series that have points, in drawing order: direct tests end up on top. */
function listSeries(trend: LevelTrend): { kind: SeriesKind; targets: ChartTarget[] }[] {
  const entries: [SeriesKind, LevelPoint[]][] = [
    ...trend.otherTests.flatMap((series): [SeriesKind, LevelPoint[]][] => [
      ['otherTest', series.completed],
      ['otherInterrupted', series.interrupted],
    ]),
    ['estimate', trend.estimates],
    ['interrupted', trend.tests?.interrupted ?? []],
    ['test', trend.tests?.completed ?? []],
  ];
  return entries
    .filter(([, points]) => points.length > 0)
    .map(([kind, points]) => ({
      kind,
      targets: points.map((point) => ({
        id: point.sessionId,
        x: point.startedAt,
        y: point.position,
      })),
    }));
}

export function LevelChartCard({ records, shows, footer }: LevelChartCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const openSession = useOpenSession();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const trend = useMemo(() => {
    const tests = shows === 'estimate' ? [] : records.tests;
    const runs = shows === 'formalTest' ? [] : records.runs;
    return createLevelTrend({ ...records, tests, runs }, goal, getProtocol);
  }, [records, shows, goal]);

  const series = listSeries(trend);
  const targets = series.flatMap((entry) => entry.targets);
  // Laps and stages belong to one protocol, so a chart of several protocols counts in levels.
  const notation = trend.scale && !trend.otherTests.length ? trend.scale.notation : 'levelShuttle';
  const hasOnlyOtherTests = trend.otherTests.length > 0 && !trend.tests && !trend.estimates.length;
  const reference =
    goal && trend.goalPosition !== null && !hasOnlyOtherTests
      ? {
          value: trend.goalPosition,
          meaning: t(`common.targetMeaning.${getTargetMeaning(goal)}`),
          label: t('analysis.level.goal', { target: formatter.formatTarget(goal).text }),
        }
      : null;
  const positions = [...targets.map(({ y }) => y), ...(reference ? [reference.value] : [])];
  const protocol = trend.scale?.protocol ?? getProtocol(DEFAULT_PROTOCOL_ID);

  const title = t(`analysis.level.title.${notation}`);
  const testText = describeTests(trend, goal?.notation, t, formatter);
  const estimateText = describeEstimates(trend, t);
  const notes = [
    targets.length === 0 ? t('analysis.level.empty') : (testText ?? estimateText),
    describeOtherTests(trend, t, formatter),
    reference && trend.tests && goal?.exactness === 'GENERAL' && t('analysis.level.generalGoal'),
    goal?.protocolId === null && t('analysis.level.noGoalLine'),
  ].filter(Boolean);
  const legendKinds = LEGEND_KINDS.filter((kind) => series.some((entry) => entry.kind === kind));

  const legend = (
    <Legend
      entries={legendKinds.map((kind) => ({ kind, label: t(`analysis.level.legend.${kind}`) }))}
      referenceLabel={reference?.meaning}
    />
  );

  return (
    <Card title={title} accessory={legend}>
      <Chart
        label={joinFacts([title, reference?.label, reference?.meaning, testText, estimateText])}
        height={targets.length === 0 ? 130 : 180}
        xAxis={createTimeAxis(
          targets.map(({ x }) => x),
          today,
          formatter,
        )}
        yAxis={createLevelAxis(positions, protocol, notation)}
        reference={reference}
        targets={targets}
        onPressTarget={openSession}
      >
        {(projectPoint) =>
          series.map((entry, index) => (
            <Series key={index} kind={entry.kind} points={entry.targets.map(projectPoint)} />
          ))
        }
      </Chart>
      {notes.length > 0 && <AppText color="textSecondary">{notes.join(' ')}</AppText>}
      {footer}
    </Card>
  );
}
