import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';

const MAX_SPACED_REPEATS = 20;

interface RepeatSegmentsProps {
  repeats: number;
  /** Can be fractional: 2.5 fills two segments and half of the third. */
  playedRepeats: number;
}

/** One segment per repeat of a Beep Rhythm practice. Decorative: the text beside it has the count. */
export function RepeatSegments({ repeats, playedRepeats }: RepeatSegmentsProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.segments, { gap: repeats > MAX_SPACED_REPEATS ? 1 : 4 }]}>
      {Array.from({ length: repeats }, (_, index) => {
        const filledRatio = Math.min(1, Math.max(0, playedRepeats - index));
        return (
          <View key={index} style={[styles.segment, { backgroundColor: colors.inset }]}>
            <View style={{ width: `${filledRatio * 100}%`, backgroundColor: colors.rhythm }} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row' },
  segment: { flex: 1, flexDirection: 'row', height: 12, borderRadius: 4, overflow: 'hidden' },
});
