import type { ReactElement } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import type { ColorRole } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import type { Point } from './scale';

export const LABEL_SIZE = 12;
const CHARACTER_WIDTH = 7.5;

interface ChartLabelProps extends Point {
  text: string;
  anchor: TextAnchor;
  color?: ColorRole;
  size?: number;
  isBold?: boolean;
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

/** Text inside a chart. `y` is its baseline. */
export function ChartLabel(props: ChartLabelProps): ReactElement {
  const { x, y, text, anchor, color = 'textSecondary', size = LABEL_SIZE, isBold = false } = props;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={useColors()[color]}
      fontFamily={isBold ? fonts.bold : fonts.medium}
      fontSize={size}
    >
      {text}
    </SvgText>
  );
}
