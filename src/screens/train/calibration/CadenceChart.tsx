import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { ChartLabel } from '../../../components/chart/ChartLabel';
import type { CalibrationPoint } from '../../../domain/calibration';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGuideText } from '../../../hooks/useGuideText';
import { useColors } from '../../../theme/useColors';
import { layOutChart } from './chartLayout';

const AXIS_LABEL_HEIGHT = 20;

interface CadenceChartProps {
  points: readonly CalibrationPoint[];
  /** The height of the plot, without its axis labels. */
  height: number;
}

/** Cadence against speed. The shaded area is the range that the Personal Guide covers. */
export function CadenceChart({ points, height }: CadenceChartProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatNumber, formatSpeed } = useFormatter();
  const { formatCadence } = useGuideText();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const markers = layOutChart(points, width, height);
  const line = markers.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${markers[0]?.x},${height} ${line} ${markers.at(-1)?.x},${height}`;
  const descriptions = markers.map(({ speedKmh, cadenceSpm }) =>
    t('guide.calibration.result.chartPoint', {
      cadence: formatCadence(cadenceSpm),
      speed: formatSpeed(speedKmh).text,
    }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('guide.calibration.result.chartLabel', { points: descriptions.join(', ') })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant="caption" color="textSecondary">
        {t('guide.cadenceUnit')}
      </AppText>
      <Svg width="100%" height={height + AXIS_LABEL_HEIGHT}>
        <Polygon points={area} fill={colors.rhythmTint} />
        <Line x1={0} x2={width} y1={height} y2={height} stroke={colors.border} />
        <Polyline points={line} fill="none" stroke={colors.rhythm} strokeWidth={3} />
        {markers.map(({ x, y, speedKmh, cadenceSpm, hasLabel, isLocalMinimum }) => (
          <Fragment key={speedKmh}>
            <Circle cx={x} cy={y} r={6} fill={colors.rhythm} stroke={colors.card} strokeWidth={2} />
            {hasLabel && (
              <>
                <ChartLabel
                  x={x}
                  y={isLocalMinimum ? y + 22 : y - 13}
                  text={formatNumber(cadenceSpm)}
                  anchor="middle"
                  color="text"
                  size={14}
                  isBold
                />
                <ChartLabel
                  x={x}
                  y={height + 16}
                  text={formatSpeed(speedKmh).value}
                  anchor="middle"
                />
              </>
            )}
          </Fragment>
        ))}
      </Svg>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`common.units.${units}.speed`)}
      </AppText>
    </View>
  );
}
