import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EVIDENCE_STYLES } from '../../../components/evidence';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getCalendarDate } from '../../../domain/calendar';
import type { PlanWorkout } from '../../../domain/plan/completion';
import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import type { WorkoutType } from '../../../domain/plan/workouts';
import type { Session } from '../../../domain/session';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { usePlanText } from './usePlanText';
import { WorkoutSheet } from './WorkoutSheet';
import { WORKOUT_STYLES } from './workoutStyles';

/** A ticked session, which opens its summary. `type` is null when it completes no workout. */
function SessionRow({
  session,
  type,
}: {
  session: Session;
  type: WorkoutType | null;
}): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { formatDay } = useFormatter();
  const today = useToday();
  return (
    <ListRow
      {...(type ? WORKOUT_STYLES[type] : EVIDENCE_STYLES[session.kind])}
      title={type ? t(`plan.workout.${type}`) : t(`common.evidence.${session.kind}`)}
      subtitle={joinFacts([
        t(type ? 'plan.done' : 'plan.extraSession'),
        formatDay(getCalendarDate(session.startedAt), today),
        session.device === 'watch' && t('common.device.watch'),
      ])}
      accessory={<Icon name="checkmark-circle" size={26} color="run" />}
      onPress={() => openSession(session.id)}
    />
  );
}

interface WorkoutRowsProps {
  plan: ActivePlan;
  week: PlanWeek;
}

/** The workouts of `week`, then its other sessions. A past week lists only what was recorded. */
export function WorkoutRows({ plan, week }: WorkoutRowsProps): ReactElement {
  const { t } = useTranslation();
  const { describePrescription } = usePlanText(plan);
  const [selectedWorkout, setSelectedWorkout] = useState<PlanWorkout | null>(null);
  const isPastWeek = week.index < plan.currentWeek.index;
  const workouts = week.workouts.filter(({ session }) => session !== null || !isPastWeek);
  const extraSessions = week.sessions.filter((session) =>
    workouts.every((workout) => workout.session !== session),
  );
  return (
    <>
      {workouts.map((workout, index) =>
        workout.session ? (
          <SessionRow key={index} session={workout.session} type={workout.type} />
        ) : (
          <ListRow
            key={index}
            {...WORKOUT_STYLES[workout.type]}
            title={t(`plan.workout.${workout.type}`)}
            subtitle={describePrescription(workout)}
            onPress={() => setSelectedWorkout(workout)}
          />
        ),
      )}
      {extraSessions.map((session) => (
        <SessionRow key={session.id} session={session} type={null} />
      ))}
      {selectedWorkout && (
        <WorkoutSheet
          plan={plan}
          week={week}
          prescription={selectedWorkout}
          onClose={() => setSelectedWorkout(null)}
        />
      )}
    </>
  );
}
