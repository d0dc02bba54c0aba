import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { AppText } from '../../../../components/AppText';
import { Chart, type Axis } from '../../../../components/chart/Chart';
import { createLinePath, createTickValues, type Extent } from '../../../../components/chart/scale';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Row';
import { formatDuration } from '../../../../domain/duration';
import { calculateSpeedSeries, type TrackSample } from '../../../../domain/run/track';
import type { PhaseResult, RunSession } from '../../../../domain/session';
import { calculatePaceS, type UnitSystem } from '../../../../domain/units';
import { SPEED_RANGE_KMH } from '../../../../domain/workout';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme/tokens';
import { useColors } from '../../../../theme/useColors';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT = 200;
const MAX_POINT_COUNT = 120;
const MIN_POINT_COUNT = 3;
const MAX_TICK_COUNT = 6;
const AXIS_MARGIN_RATIO = 0.06;
/** Standing still has an infinite pace, so the axis ends at this ratio of its top speed. */
const MIN_SPEED_RATIO = 0.4;
const WORK_OPACITY = 0.14;
const PACE_STEPS_S = [10, 15, 30, 60, 120, 180, 300, 600];
const TIME_STEPS_S = [15, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200, 43_200];

/** `domain` is in seconds, in either order. */
function createDurationAxis(domain: Extent, stepsS: number[]): Axis {
  const [minS, maxS] = [Math.min(...domain), Math.max(...domain)];
  const ticks = createTickValues([minS, maxS], stepsS, MAX_TICK_COUNT)
    .filter((value) => value >= minS && value <= maxS)
    .map((value) => ({ value, label: formatDuration(value) }));
  return { domain, ticks };
}

/** Returns the slowest and the fastest pace of the axis, with a margin so that noise looks small. */
function getPaceDomain(speedsKmh: number[], units: UnitSystem): Extent {
  const maxKmh = Math.max(SPEED_RANGE_KMH.min, ...speedsKmh) * (1 + AXIS_MARGIN_RATIO);
  const minKmh = Math.max(
    maxKmh * MIN_SPEED_RATIO,
    Math.min(...speedsKmh) * (1 - AXIS_MARGIN_RATIO),
  );
  return [calculatePaceS(minKmh, units), calculatePaceS(maxKmh, units)];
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

  const { units, formatPace } = formatter;
  const targetKmh = workout.mode === 'open' ? null : workout.targetSpeedKmh;
  const speedsKmh = series.map(({ speedKmh }) => speedKmh);
  const paceDomain = getPaceDomain(speedsKmh.concat(targetKmh ?? []), units);
  const [slowestS, fastestS] = paceDomain;
  const getPaceS = (speedKmh: number): number =>
    Math.min(slowestS, calculatePaceS(speedKmh, units));
  const points = series.map(({ activeS, speedKmh }) => ({ x: activeS, y: getPaceS(speedKmh) }));
  const workSpans = phases.length > 1 ? listWorkSpans(phases) : [];
  const fastestPace = formatPace(Math.max(...speedsKmh));

  return (
    <SummaryCard title={t('run.summary.pace')} caption={fastestPace.label}>
      <Chart
        label={t('run.summary.chartLabel', { fastest: fastestPace.text })}
        height={CHART_HEIGHT}
        xAxis={createDurationAxis([0, durationS], TIME_STEPS_S)}
        yAxis={createDurationAxis(paceDomain, PACE_STEPS_S)}
        // The line would run through a label, so the legend names the target.
        reference={targetKmh === null ? null : { value: getPaceS(targetKmh), label: '' }}
      >
        {(projectPoint) => (
          <>
            {workSpans.map(({ startS, endS }) => {
              const start = projectPoint({ x: startS, y: fastestS });
              const end = projectPoint({ x: endS, y: slowestS });
              const size = { width: end.x - start.x, height: end.y - start.y };
              return (
                <Rect key={startS} {...start} {...size} fill={colors.run} opacity={WORK_OPACITY} />
              );
            })}
            <Path
              d={createLinePath(points.map(projectPoint))}
              fill="none"
              stroke={colors.run}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Chart>
      {targetKmh !== null && <Legend targetKmh={targetKmh} hasWorkSpans={workSpans.length > 0} />}
    </SummaryCard>
  );
}

function Legend(props: { targetKmh: number; hasWorkSpans: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pace = useFormatter().formatPace(props.targetKmh).value;
  return (
    <Row aria-hidden style={styles.legend}>
      <Row>
        <Icon name="ellipsis-horizontal" size={16} />
        <AppText variant="caption" color="textSecondary">
          {t('run.summary.chartTarget', { pace })}
        </AppText>
      </Row>
      {props.hasWorkSpans && (
        <Row>
          <View style={[styles.swatch, { backgroundColor: colors.run }]} />
          <AppText variant="caption" color="textSecondary">
            {t('run.summary.chartWork')}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg },
  swatch: { width: 14, height: 14, borderRadius: 3, opacity: WORK_OPACITY },
});
