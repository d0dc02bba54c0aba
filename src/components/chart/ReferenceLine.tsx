import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';

import { useColors } from '../../theme/useColors';
import { ChartLabel, estimateLabelWidth, LABEL_SIZE } from './ChartLabel';
import type { Extent, Point } from './scale';

const LABEL_GAP = 7;
const MARKER_CLEARANCE = 6;

interface ReferenceLineProps {
  text: string;
  y: number;
  xRange: Extent;
  /** The bottom of the plot. */
  maxY: number;
  /** Markers that the label should not cover. */
  obstacles: readonly Point[];
}

interface LabelPosition extends Point {
  anchor: 'start' | 'end';
}

/** Returns the end and the side of the line at which the label covers the fewest obstacles. */
function findLabelPosition({
  text,
  y,
  xRange,
  maxY,
  obstacles,
}: ReferenceLineProps): LabelPosition {
  const [left, right] = xRange;
  const positions = [y - LABEL_GAP, y + LABEL_GAP + LABEL_SIZE - 2]
    .filter((baselineY) => baselineY < y || baselineY <= maxY)
    .flatMap((baselineY): LabelPosition[] => [
      { x: left, y: baselineY, anchor: 'start' },
      { x: right, y: baselineY, anchor: 'end' },
    ]);
  const countObstacles = (position: LabelPosition): number =>
    obstacles.filter(
      (obstacle) =>
        Math.abs(obstacle.x - position.x) < estimateLabelWidth(text) + MARKER_CLEARANCE &&
        Math.abs(obstacle.y - (position.y - LABEL_SIZE / 2)) < LABEL_SIZE / 2 + MARKER_CLEARANCE,
    ).length;
  return positions.reduce((best, position) =>
    countObstacles(position) < countObstacles(best) ? position : best,
  );
}

export function DottedLine({ y, xRange }: Pick<ReferenceLineProps, 'y' | 'xRange'>): ReactElement {
  const [left, right] = xRange;
  return (
    <Line
      x1={left}
      x2={right}
      y1={y}
      y2={y}
      stroke={useColors().text}
      strokeWidth={1.5}
      strokeDasharray="2 4"
    />
  );
}

export function ReferenceLine(props: ReferenceLineProps): ReactElement {
  const colors = useColors();
  const [left, right] = props.xRange;
  const position = findLabelPosition(props);
  const labelWidth = estimateLabelWidth(props.text);
  return (
    <>
      {/* Hides a gridline that would strike through the label. */}
      <Rect
        x={position.anchor === 'start' ? left : right - labelWidth}
        y={position.y - LABEL_SIZE + 1}
        width={labelWidth}
        height={LABEL_SIZE + 2}
        fill={colors.card}
      />
      <DottedLine y={props.y} xRange={props.xRange} />
      <ChartLabel {...position} text={props.text} color="text" isBold />
    </>
  );
}
