import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { formatDuration } from '../../../domain/duration';
import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import type { Prescription } from '../../../domain/plan/workouts';
import type { PracticeWorkout } from '../../../domain/workout';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { usePlanText } from './usePlanText';
import { useStartPrescription } from './useStartPrescription';
import { WORKOUT_STYLES } from './workoutStyles';

interface WorkoutSheetProps {
  plan: ActivePlan;
  week: PlanWeek;
  prescription: Prescription;
  onClose: () => void;
}

/** How to do one workout. Any week's can be saved as a practice; only this week's can be started. */
export function WorkoutSheet({
  plan,
  week,
  prescription,
  onClose,
}: WorkoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const startPrescription = useStartPrescription();
  const { describePrescription } = usePlanText(plan);
  const { type, workout } = prescription;
  const title = t(`plan.workout.${type}`);
  const recoveryText =
    workout && workout.mode !== 'steady'
      ? t('plan.recovery', { duration: formatDuration(workout.recoveryS) })
      : undefined;

  function startWorkout(): void {
    onClose();
    startPrescription(prescription);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        <ListRow
          {...WORKOUT_STYLES[type]}
          title={describePrescription(prescription)}
          subtitle={recoveryText}
        />
      </RowCard>
      <AppText variant="bodyLarge" color="textSecondary">
        {t(`plan.advice.${type}`)}
      </AppText>
      {week.index === plan.currentWeek.index && (
        <Button label={t('plan.start')} icon="play" onPress={startWorkout} />
      )}
      {workout && (
        <SavePracticeButton
          name={t('plan.practiceName', { workout: title, number: week.number })}
          workout={workout}
          sourceProfileId={plan.goal.profileId}
        />
      )}
    </Sheet>
  );
}

interface SavePracticeButtonProps {
  name: string;
  workout: PracticeWorkout;
  sourceProfileId: string | null;
}

/** Gives way to a confirmation once a practice with the same workout exists, under any name. */
function SavePracticeButton(fields: SavePracticeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const { runWrite, isWriting } = useWriteAction();
  const savePractice = useAppStore('userData', (state) => state.savePractice);
  const savedPractice = useAppStore('userData', (state) =>
    state.practices.find((practice) => shallow(practice.workout, fields.workout)),
  );
  if (savedPractice) {
    return <Notice kind="success" title={t('plan.practiceSaved')} message={savedPractice.name} />;
  }
  return (
    <Button
      label={t('plan.savePractice')}
      variant="secondary"
      icon="bookmark-outline"
      isBusy={isWriting}
      onPress={() =>
        runWrite(() =>
          savePractice({
            ...fields,
            id: createId(),
            haptic: 'off',
            createdAt: clock.getWallTimeMs(),
          }),
        )
      }
    />
  );
}
