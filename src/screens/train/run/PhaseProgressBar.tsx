import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgressBar } from '../../../components/SegmentedProgressBar';
import { countPlannedPhases, getPhase } from '../../../domain/run/phases';
import type { RunWorkout } from '../../../domain/workout';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

/** With more phases than this, only the work phases fit. */
const MAX_SEGMENT_COUNT = 23;
/** 16% opacity, so that the track shows on the tint of every phase. */
const TRACK_ALPHA_HEX = '29';

/** One segment per planned phase: thick for work and thin for recovery. */
export function PhaseProgressBar(props: {
  workout: RunWorkout;
  activeS: number;
}): ReactElement | null {
  const { workout, activeS } = props;
  const colors = useColors();
  const phaseCount = countPlannedPhases(workout);
  if (phaseCount === 0) return null;

  const isCrowded = phaseCount > MAX_SEGMENT_COUNT;
  const segments = Array.from({ length: phaseCount }, (_, index) => getPhase(workout, index))
    .filter(({ type }) => type === 'work' || !isCrowded)
    .map(({ type, startS, endS }) => ({
      filledRatio: (activeS - startS) / (endS - startS),
      height: type === 'work' ? 14 : 6,
    }));
  return (
    <View style={styles.bar}>
      <SegmentedProgressBar
        segments={segments}
        gap={isCrowded ? 2 : 3}
        fillColor={colors.run}
        trackColor={`${colors.text}${TRACK_ALPHA_HEX}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { marginBottom: spacing.xs } });
