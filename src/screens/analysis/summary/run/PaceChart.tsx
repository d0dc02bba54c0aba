import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { AppText } from '../../../../components/AppText';
import { Chart, type Axis, type Tick } from '../../../../components/chart/Chart';
import { createLinePath, createTickValues } from '../../../../components/chart/scale';
import { Row } from '../../../../components/Row';
import { formatDuration } from '../../../../domain/duration';
import { ON_PACE_TOLERANCE } from '../../../../domain/run/pace';
import { calculateSpeedSeries, type TrackSample } from '../../../../domain/run/track';
import type { PhaseResult, RunSession } from '../../../../domain/session';
import { calculatePaceS } from '../../../../domain/units';
import { SPEED_RANGE_KMH } from '../../../../domain/workout';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useColors } from '../../../../theme/useColors';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT = 200;
const MAX_POINT_COUNT = 120;
const MIN_POINT_COUNT = 3;
const MAX_TICK_COUNT = 5;
const WORK_OPACITY = 0.14;
const PACE_STEPS_S = [15, 30, 60, 120, 180, 300, 600];
const TIME_STEPS_S = [15, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200, 43_200];

function createDurationTick(value: number): Tick {
  return { value, label: formatDuration(value) };
}

function createTimeAxis(durationS: number): Axis {
  const values = createTickValues([0, durationS], TIME_STEPS_S, MAX_TICK_COUNT);
  const ticks = values.filter((value) => value <= durationS).map(createDurationTick);
  return { domain: [0, durationS], ticks };
}

/** Faster is higher. The margin keeps a change within the pace tolerance from looking large. */
function createPaceAxis(pacesS: number[]): Axis {
  const fastestS = Math.min(...pacesS) * (1 - ON_PACE_TOLERANCE);
  const slowestS = Math.max(...pacesS);
  const values = createTickValues([fastestS, slowestS + 1], PACE_STEPS_S, MAX_TICK_COUNT);
  const ticks = values.filter((value) => value > 0).map(createDurationTick);
  return { domain: [Math.max(...values), Math.min(...values)], ticks };
}

function listWorkSpans(phases: PhaseResult[]): { startS: number; endS: number }[] {
  let endS = 0;
  return phases.flatMap(({ type, durationS }) => {
    endS += durationS;
    return type === 'work' ? [{ startS: endS - durationS, endS }] : [];
  });
}

export function PaceChart(props: { run: RunSession; samples: TrackSample[] }): ReactElement | null {
  const { workout, phases, durationS } = props.run;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const series = calculateSpeedSeries(props.samples, MAX_POINT_COUNT);
  if (series.length < MIN_POINT_COUNT) return null;

  // The pace of standing still is infinite, so it is drawn at walking pace.
  const getPaceS = (speedKmh: number): number =>
    calculatePaceS(Math.max(SPEED_RANGE_KMH.min, speedKmh), formatter.units);
  const points = series.map(({ activeS, speedKmh }) => ({ x: activeS, y: getPaceS(speedKmh) }));
  const pacesS = points.map((point) => point.y);
  const targetS = workout.mode === 'open' ? null : getPaceS(workout.targetSpeedKmh);
  const reference =
    targetS === null
      ? null
      : { value: targetS, label: t('run.summary.chartTarget', { pace: formatDuration(targetS) }) };
  const paceAxis = createPaceAxis(pacesS.concat(targetS ?? []));
  const [slowestS, fastestS] = paceAxis.domain;
  const workSpans = phases.length > 1 ? listWorkSpans(phases) : [];
  const unit = formatter.formatPace(0).label;
  const label = t('run.summary.chartLabel', {
    slowest: formatDuration(Math.max(...pacesS)),
    fastest: `${formatDuration(Math.min(...pacesS))} ${unit}`,
  });

  return (
    <SummaryCard title={t('run.summary.pace')} caption={unit}>
      <Chart
        label={label}
        height={CHART_HEIGHT}
        xAxis={createTimeAxis(durationS)}
        yAxis={paceAxis}
        reference={reference}
      >
        {(project) => (
          <>
            {workSpans.map(({ startS, endS }) => {
              const start = project({ x: startS, y: fastestS });
              const end = project({ x: endS, y: slowestS });
              const size = { width: end.x - start.x, height: end.y - start.y };
              return (
                <Rect key={startS} {...start} {...size} fill={colors.run} opacity={WORK_OPACITY} />
              );
            })}
            <Path
              d={createLinePath(points.map(project))}
              fill="none"
              stroke={colors.run}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Chart>
      {workSpans.length > 0 && (
        <Row aria-hidden>
          <View style={[styles.swatch, { backgroundColor: colors.run }]} />
          <AppText variant="caption" color="textSecondary">
            {t('run.summary.chartWork')}
          </AppText>
        </Row>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 3, opacity: WORK_OPACITY },
});
