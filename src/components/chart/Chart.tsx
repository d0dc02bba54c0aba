import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import { ReferenceLine } from './ReferenceLine';
import { createScale, findNearestPoint, type Extent, type Point } from './scale';

const LABEL_GAP = 8;
/** Leaves room for the label of a reference line at the top of the y axis. */
const TOP_MARGIN = 22;
const BOTTOM_MARGIN = 26;
/** Keeps a marker at either end of the x axis inside the chart. */
const X_INSET = 10;

interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  /** Left to right, or bottom to top. */
  domain: Extent;
  ticks: readonly Tick[];
}

/** A point, in the units of the axes, that can be pressed. */
export interface ChartTarget extends Point {
  id: string;
}

/** Converts a point in the units of the axes to a position in the drawing. */
export type Projection = (point: Point) => Point;

interface ChartProps {
  /** The text alternative. A screen reader gets this and none of the drawing. */
  label: string;
  height?: number;
  xAxis: Axis;
  yAxis: Axis;
  /** A labelled, dotted horizontal line, such as a goal. */
  reference?: Tick | null;
  targets?: readonly ChartTarget[];
  /** Receives the id of the target that is nearest to a tap. */
  onPressTarget?: (id: string) => void;
  /** Draws the data as SVG elements. */
  children: (projectPoint: Projection) => ReactNode;
}

/** Draws gridlines, axis labels and a reference line around the data, at the available width. */
export function Chart({
  label,
  height = 180,
  xAxis,
  yAxis,
  reference,
  targets = [],
  onPressTarget,
  children,
}: ChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [pressedTarget, setPressedTarget] = useState<ChartTarget | null>(null);

  const left = Math.max(
    0,
    ...yAxis.ticks.map((tick) => estimateLabelWidth(tick.label) + LABEL_GAP),
  );
  const scaleX = createScale(xAxis.domain, [left + X_INSET, width - X_INSET]);
  const scaleY = createScale(yAxis.domain, [height - BOTTOM_MARGIN, TOP_MARGIN]);
  const projectPoint: Projection = ({ x, y }) => ({ x: scaleX(x), y: scaleY(y) });
  const projectedTargets = targets.map((target) => ({ id: target.id, ...projectPoint(target) }));

  function findTarget({ nativeEvent }: GestureResponderEvent): ChartTarget | null {
    return findNearestPoint(
      projectedTargets,
      { x: nativeEvent.locationX, y: nativeEvent.locationY },
      MIN_TOUCH_SIZE / 2,
    );
  }

  function releaseTarget(event: GestureResponderEvent): void {
    setPressedTarget(null);
    const target = findTarget(event);
    if (target && target.id === pressedTarget?.id) onPressTarget?.(target.id);
  }

  function getLabelCenterX(tick: Tick): number {
    const halfWidth = estimateLabelWidth(tick.label) / 2;
    return Math.max(halfWidth, Math.min(scaleX(tick.value), width - halfWidth));
  }

  // One responder, not a control per point: with hundreds of points the touch targets overlap.
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => targets.length > 0}
      onResponderGrant={(event) => setPressedTarget(findTarget(event))}
      onResponderRelease={releaseTarget}
      onResponderTerminate={() => setPressedTarget(null)}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            {yAxis.ticks.map((tick) => {
              const y = scaleY(tick.value);
              return (
                <Fragment key={tick.value}>
                  <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
                  <ChartLabel x={left - LABEL_GAP} y={y + 4} text={tick.label} anchor="end" />
                </Fragment>
              );
            })}
            {xAxis.ticks.map((tick) => (
              <ChartLabel
                key={tick.value}
                x={getLabelCenterX(tick)}
                y={height - 4}
                text={tick.label}
                anchor="middle"
              />
            ))}
            {pressedTarget && (
              <Circle cx={pressedTarget.x} cy={pressedTarget.y} r={16} fill={colors.border} />
            )}
            {reference && (
              <ReferenceLine
                text={reference.label}
                y={scaleY(reference.value)}
                xRange={[left, width]}
                maxY={height - BOTTOM_MARGIN}
                obstacles={projectedTargets}
              />
            )}
            {children(projectPoint)}
          </Svg>
        </View>
      )}
    </View>
  );
}

// The drawing takes no touches, so that touch locations are relative to the chart.
const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
