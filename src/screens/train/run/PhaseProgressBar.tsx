import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countPlannedPhases, getPhase } from '../../../domain/run/phases';
import type { RunWorkout } from '../../../domain/workout';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

/** With more phases than this, only the work phases fit. */
const MAX_SEGMENT_COUNT = 23;

/** One segment per planned phase: thick for work and thin for recovery. */
export function PhaseProgressBar(props: {
  workout: RunWorkout;
  activeS: number;
}): ReactElement | null {
  const { workout, activeS } = props;
  const count = countPlannedPhases(workout);
  if (count === 0) return null;
  const isCrowded = count > MAX_SEGMENT_COUNT;
  return (
    <View aria-hidden style={[styles.bar, { gap: isCrowded ? 2 : 3 }]}>
      {Array.from({ length: count }, (_, index) => {
        const { type, startS, endS } = getPhase(workout, index);
        if (isCrowded && type !== 'work') return null;
        const progress = Math.min(1, Math.max(0, (activeS - startS) / (endS - startS)));
        return <Segment key={index} isWork={type === 'work'} progress={progress} />;
      })}
    </View>
  );
}

const Segment = memo(function Segment(props: { isWork: boolean; progress: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.segment, props.isWork ? styles.work : styles.recovery]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: colors.text }]} />
      <View style={{ width: `${props.progress * 100}%`, backgroundColor: colors.run }} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  segment: { flex: 1, flexDirection: 'row', borderRadius: 5, overflow: 'hidden' },
  work: { height: 14 },
  recovery: { height: 6 },
  track: { opacity: 0.16 },
});
