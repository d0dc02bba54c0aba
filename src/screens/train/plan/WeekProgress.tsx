import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanWeek } from '../../../domain/plan/plan';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

export function countWorkouts({ workouts }: PlanWeek): { doneCount: number; workoutCount: number } {
  const doneCount = workouts.filter((workout) => workout.session !== null).length;
  return { doneCount, workoutCount: workouts.length };
}

/** One segment per workout. Decorative: the text beside it states the count. */
export function WeekProgress({ week }: { week: PlanWeek }): ReactElement {
  const colors = useColors();
  const { doneCount } = countWorkouts(week);
  return (
    <View aria-hidden style={styles.track}>
      {week.workouts.map((_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < doneCount ? colors.run : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
