import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createLinePath, type Point } from '../../../components/chart/scale';
import type { ColorRole } from '../../../theme/colors';
import { useColors } from '../../../theme/useColors';

const MARKER_PATHS = {
  circle: ({ x, y }: Point, r: number) =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`,
  diamond: ({ x, y }: Point, r: number) =>
    `M${x} ${y - 1.2 * r}L${x + 1.2 * r} ${y}L${x} ${y + 1.2 * r}L${x - 1.2 * r} ${y}Z`,
  square: ({ x, y }: Point, r: number) =>
    `M${x - 0.9 * r} ${y - 0.9 * r}h${1.8 * r}v${1.8 * r}h${-1.8 * r}Z`,
};

interface SeriesStyle {
  color: ColorRole;
  marker: keyof typeof MARKER_PATHS;
  isFilled: boolean;
  line: 'solid' | 'dashed' | 'none';
}

/** Series that share a chart differ in shape as well as in colour. */
const SERIES_STYLES = {
  test: { color: 'primary', marker: 'circle', isFilled: true, line: 'solid' },
  interrupted: { color: 'primary', marker: 'circle', isFilled: false, line: 'none' },
  otherTest: { color: 'textSecondary', marker: 'square', isFilled: true, line: 'solid' },
  otherInterrupted: { color: 'textSecondary', marker: 'square', isFilled: false, line: 'none' },
  estimate: { color: 'estimate', marker: 'diamond', isFilled: false, line: 'dashed' },
  pace: { color: 'run', marker: 'circle', isFilled: true, line: 'solid' },
} satisfies Record<string, SeriesStyle>;
export type SeriesKind = keyof typeof SERIES_STYLES;

/** Markers shrink as they crowd, and a line with more points than fit has none. */
function getDensityStyle(pointCount: number): { radius: number; lineWidth: number } {
  if (pointCount <= 14) return { radius: 4.5, lineWidth: 2.5 };
  return pointCount <= 45 ? { radius: 2.5, lineWidth: 2 } : { radius: 0, lineWidth: 1.5 };
}

/** `points` are positions in the drawing. All markers are one path, however many there are. */
export function Series(props: { kind: SeriesKind; points: readonly Point[] }): ReactElement {
  const { kind, points } = props;
  const colors = useColors();
  const { color, marker, isFilled, line } = SERIES_STYLES[kind];
  const { radius, lineWidth } = getDensityStyle(points.length);
  const markerRadius = line === 'none' ? Math.max(radius, 2) : radius;
  return (
    <>
      {line !== 'none' && points.length > 1 && (
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={line === 'dashed' ? 1.5 : lineWidth}
          strokeDasharray={line === 'dashed' ? '4 3' : undefined}
          strokeLinejoin="round"
        />
      )}
      {markerRadius > 0 && points.length > 0 && (
        <Path
          d={points.map((point) => MARKER_PATHS[marker](point, markerRadius)).join('')}
          fill={isFilled ? colors[color] : colors.card}
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
