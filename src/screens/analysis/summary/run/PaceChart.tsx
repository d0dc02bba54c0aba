import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Row';
import { formatDuration } from '../../../../domain/duration';
import { calculateSpeedSeries, type TrackSample } from '../../../../domain/run/track';
import type { RunSession } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme/tokens';
import { useColors } from '../../../../theme/useColors';
import { layOutPaceChart } from './paceChartLayout';
import { SummaryCard } from './SummaryCard';

const PLOT_HEIGHT = 140;
const MAX_POINT_COUNT = 120;
const MIN_POINT_COUNT = 3;
const TARGET_DASHES = '5 4';
const AXIS_LABEL_OVERHANG = 8;

export function PaceChart(props: { run: RunSession; samples: TrackSample[] }): ReactElement | null {
  const { workout, phases, durationS } = props.run;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const series = calculateSpeedSeries(props.samples, MAX_POINT_COUNT);
  if (series.length < MIN_POINT_COUNT) return null;

  const targetSpeedKmh = workout.mode === 'open' ? null : workout.targetSpeedKmh;
  const height = PLOT_HEIGHT;
  const layout = layOutPaceChart({ series, phases, durationS, targetSpeedKmh, width, height });
  const speedsKmh = series.map(({ speedKmh }) => speedKmh);
  const label = t('run.summary.chartLabel', {
    slowest: formatter.formatPace(Math.min(...speedsKmh)).text,
    fastest: formatter.formatPace(Math.max(...speedsKmh)).text,
  });

  return (
    <SummaryCard title={t('run.summary.pace')} caption={formatter.formatPace(0).label}>
      <View accessible role="img" aria-label={label} style={styles.chart}>
        <View style={styles.paceAxis}>
          {layout.gridSpeedsKmh.map((speedKmh) => (
            <AxisLabel key={speedKmh} text={formatter.formatPace(speedKmh).value} />
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={height}>
            {layout.workBands.map((band, index) => (
              <Rect key={index} {...band} height={height} fill={colors.runTint} />
            ))}
            {[0.5, height / 2, height - 0.5].map((y) => (
              <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {layout.targetY === null ? (
              <Path d={layout.areaPath} fill={colors.run} fillOpacity={0.12} />
            ) : (
              <TargetLine width={width} y={layout.targetY} />
            )}
            <Path
              d={layout.linePath}
              fill="none"
              stroke={colors.run}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.timeAxis}>
            {[0, 0.5, 1].map((ratio) => (
              <AxisLabel key={ratio} text={formatDuration(ratio * durationS)} />
            ))}
          </View>
        </View>
      </View>
      {targetSpeedKmh !== null && <Legend targetSpeedKmh={targetSpeedKmh} />}
    </SummaryCard>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

function TargetLine({ width, y }: { width: number; y: number }): ReactElement {
  const stroke = useColors().text;
  return (
    <Line
      x2={width}
      y1={y}
      y2={y}
      stroke={stroke}
      strokeWidth={1.5}
      strokeDasharray={TARGET_DASHES}
    />
  );
}

function Legend({ targetSpeedKmh }: { targetSpeedKmh: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pace = useFormatter().formatPace(targetSpeedKmh).value;
  return (
    <Row style={styles.legend}>
      <Row>
        <Svg width={23} height={4}>
          <TargetLine width={23} y={2} />
        </Svg>
        <AxisLabel text={t('run.summary.chartTarget', { pace })} />
      </Row>
      <Row>
        <View style={[styles.swatch, { backgroundColor: colors.runTint }]} />
        <AxisLabel text={t('run.summary.chartWork')} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  paceAxis: {
    height: PLOT_HEIGHT + 2 * AXIS_LABEL_OVERHANG,
    marginTop: -AXIS_LABEL_OVERHANG,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { columnGap: spacing.lg },
  swatch: { width: 14, height: 14, borderRadius: 3 },
});
