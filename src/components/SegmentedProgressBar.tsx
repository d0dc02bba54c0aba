import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Segment {
  /** Clamped to the range 0 to 1. */
  filledRatio: number;
  height: number;
  /** The width relative to the other segments. Defaults to 1. */
  flex?: number;
}

interface BarColors {
  fillColor: string;
  trackColor: string;
}

interface SegmentedProgressBarProps extends BarColors {
  segments: readonly Segment[];
  gap?: number;
}

/** Decorative: the text beside it must state the progress. */
export function SegmentedProgressBar({
  segments,
  gap = 4,
  ...colors
}: SegmentedProgressBarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, { gap }]}>
      {segments.map((segment, index) => (
        <BarSegment
          key={index}
          {...segment}
          {...colors}
          filledRatio={Math.min(1, Math.max(0, segment.filledRatio))}
        />
      ))}
    </View>
  );
}

const BarSegment = memo(function BarSegment({
  filledRatio,
  height,
  flex = 1,
  fillColor,
  trackColor,
}: Segment & BarColors): ReactElement {
  return (
    <View style={[styles.segment, { flex, height, backgroundColor: trackColor }]}>
      <View style={{ width: `${filledRatio * 100}%`, backgroundColor: fillColor }} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  segment: { flexDirection: 'row', borderRadius: 5, overflow: 'hidden' },
});
