import type { ReactElement } from 'react';

import { SegmentedProgressBar } from '../../../components/SegmentedProgressBar';
import type { PlanWeek } from '../../../domain/plan/plan';
import { useColors } from '../../../theme/useColors';

export function countWorkouts({ workouts }: PlanWeek): { doneCount: number; workoutCount: number } {
  const doneCount = workouts.filter((workout) => workout.session !== null).length;
  return { doneCount, workoutCount: workouts.length };
}

/** One segment per workout. */
export function WeekProgress({ week }: { week: PlanWeek }): ReactElement {
  const colors = useColors();
  const { doneCount } = countWorkouts(week);
  const segments = week.workouts.map((_, index) => ({ filledRatio: doneCount - index, height: 6 }));
  return (
    <SegmentedProgressBar segments={segments} fillColor={colors.run} trackColor={colors.border} />
  );
}
