import type { ReactElement } from 'react';

import { useColors } from '../theme/useColors';
import { SegmentedProgressBar } from './SegmentedProgressBar';

const MAX_SPACED_REPEATS = 20;

interface RepeatSegmentsProps {
  repeats: number;
  /** Can be fractional: 2.5 fills two segments and half of the third. */
  playedRepeats: number;
}

/** One segment per repeat of a Beep Rhythm practice. */
export function RepeatSegments({ repeats, playedRepeats }: RepeatSegmentsProps): ReactElement {
  const colors = useColors();
  const segments = Array.from({ length: repeats }, (_, index) => ({
    filledRatio: playedRepeats - index,
    height: 12,
  }));
  return (
    <SegmentedProgressBar
      segments={segments}
      gap={repeats > MAX_SPACED_REPEATS ? 1 : 4}
      fillColor={colors.rhythm}
      trackColor={colors.inset}
    />
  );
}
