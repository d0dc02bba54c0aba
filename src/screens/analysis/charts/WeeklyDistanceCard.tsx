import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chart, type Projection } from '../../../components/chart/Chart';
import { ChartLabel } from '../../../components/chart/ChartLabel';
import { MetricRow } from '../../../components/MetricRow';
import { QueryFallback } from '../../../components/QueryFallback';
import type { WeeklyDistance } from '../../../domain/history';
import { UNIT_LENGTH_M } from '../../../domain/units';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWeeklyDistances } from '../../../hooks/useWeeklyDistances';
import { joinFacts } from '../../../i18n/joinFacts';
import { useColors } from '../../../theme/useColors';

/** The share of its column that a bar fills. */
const BAR_RATIO = 0.68;
const MIN_BAR_HEIGHT = 4;

export function WeeklyDistanceCard(): ReactElement {
  const { t } = useTranslation();
  const query = useWeeklyDistances();
  return (
    <Card title={t('analysis.distance.title')}>
      {query.status === 'ready' ? (
        <WeeklyDistances weeks={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}

function WeeklyDistances({ weeks }: { weeks: readonly WeeklyDistance[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (weeks.every((week) => week.distanceM === 0)) {
    return (
      <AppText color="textSecondary">
        {t('analysis.distance.empty', { weekCount: weeks.length })}
      </AppText>
    );
  }
  const metrics = weeks.slice(-2).map(({ distanceM }, index) => ({
    value: formatter.formatDistance(distanceM).text,
    label: t(index === 0 ? 'analysis.week.previous' : 'analysis.week.current'),
  }));
  const weekTexts = weeks.map(({ weekStart, distanceM }) =>
    t('analysis.distance.week', {
      date: formatter.formatShortDate(weekStart),
      distance: formatter.formatDistance(distanceM).text,
    }),
  );
  // Every third week has a date, counted back from the current week.
  const ticks = weeks
    .map(({ weekStart }, index) => ({ value: index, label: formatter.formatShortDate(weekStart) }))
    .filter(({ value }) => (weeks.length - 1 - value) % 3 === 0);
  return (
    <>
      <MetricRow color="run" metrics={metrics} />
      <Chart
        label={joinFacts([t('analysis.distance.title'), ...weekTexts])}
        height={140}
        xAxis={{ domain: [-0.2, weeks.length - 0.8], ticks }}
        yAxis={{ domain: [0, Math.max(...weeks.map((week) => week.distanceM))], ticks: [] }}
      >
        {(projectPoint) =>
          weeks.map(({ weekStart, distanceM }, index) => (
            <Bar key={weekStart} index={index} distanceM={distanceM} projectPoint={projectPoint} />
          ))
        }
      </Chart>
    </>
  );
}

function Bar(props: { index: number; distanceM: number; projectPoint: Projection }): ReactElement {
  const { index, distanceM, projectPoint } = props;
  const colors = useColors();
  const formatter = useFormatter();
  const base = projectPoint({ x: index, y: 0 });
  const width = projectPoint({ x: index + BAR_RATIO, y: 0 }).x - base.x;
  const height = Math.max(MIN_BAR_HEIGHT, base.y - projectPoint({ x: index, y: distanceM }).y);
  const distance = distanceM / UNIT_LENGTH_M[formatter.units];
  return (
    <>
      <Rect
        x={base.x - width / 2}
        y={base.y - height}
        width={width}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={distanceM > 0 ? colors.run : colors.border}
      />
      {distanceM > 0 && (
        <ChartLabel
          x={base.x}
          y={base.y - height - 6}
          text={formatter.formatNumber(distance, distance < 100 ? 1 : 0)}
          anchor="middle"
        />
      )}
    </>
  );
}
