import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { ListRow } from '../../../components/ListRow';
import { OptionList } from '../../../components/OptionList';
import { formatDuration } from '../../../domain/duration';
import type { Goal } from '../../../domain/goal';
import { createPrefilledWorkout } from '../../../domain/prefill';
import { getPlannedDurationS } from '../../../domain/run/phases';
import type { RunWorkout } from '../../../domain/workout';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeWorkout } from '../../../i18n/workoutText';
import { getProtocol } from '../../../library/library';

function listGoalWorkouts(goal: Goal): RunWorkout[] {
  const protocol = getProtocol(goal.rhythmProtocolId);
  return (['steady', 'intervals'] as const)
    .map((mode) => createPrefilledWorkout(goal, protocol, mode))
    .filter((workout) => workout.mode !== 'beepRhythm');
}

interface WorkoutChoiceProps {
  workout: RunWorkout;
  /** Omitted when the workout was chosen on an earlier screen. */
  onChange?: (workout: RunWorkout) => void;
}

/** Offers an open run and the workouts that the active goal suggests, or shows a fixed workout. */
export function WorkoutChoice({ workout, onChange }: WorkoutChoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goal = useAppStore('userData', (state) => state.activeGoal);

  function describeOption(option: RunWorkout): string {
    if (option.mode === 'open') return t('run.setup.openDescription');
    const description = describeWorkout(option, t, formatter);
    if (option.mode === 'steady') return description;
    const recovery = formatDuration(option.recoveryS);
    const duration = formatDuration(getPlannedDurationS(option));
    return `${description}\n${t('run.setup.planWithRecovery', { recovery, duration })}`;
  }

  if (!onChange || !goal) {
    const title = t(`run.title.${workout.mode}`);
    return (
      <RowCard>
        <ListRow title={title} subtitle={describeOption(workout)} {...EVIDENCE_STYLES.run} />
      </RowCard>
    );
  }
  const workouts: RunWorkout[] = [{ mode: 'open' }, ...listGoalWorkouts(goal)];
  return (
    <OptionList
      options={workouts.map((option) => ({
        value: option.mode,
        label: t(`run.title.${option.mode}`),
        description: describeOption(option),
      }))}
      value={workout.mode}
      onChange={(mode) => onChange(workouts.find((option) => option.mode === mode) ?? workout)}
    />
  );
}
