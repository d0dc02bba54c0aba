import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card, RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import type { PlanWorkout } from '../../../domain/plan/completion';
import type { ActivePlan, Plan } from '../../../domain/plan/plan';
import { joinFacts } from '../../../i18n/joinFacts';
import type { TabScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { RestRow } from './RestRow';
import { usePlanText } from './usePlanText';
import { useStartPrescription } from './useStartPrescription';
import { countWorkouts, WeekProgress } from './WeekProgress';
import { WORKOUT_STYLES } from './workoutStyles';

type TrainNavigation = TabScreenProps<'TrainHome'>['navigation'];

/** The week's progress and its next workout. */
export function NextWorkoutCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<TrainNavigation>();
  if (plan.phase === 'datePassed') {
    return (
      <RowCard>
        <ListRow
          icon="calendar"
          title={t('plan.phase.datePassed.title')}
          subtitle={t('plan.changeDate')}
          onPress={() => navigation.navigate('GoalEditor', { goalId: plan.goal.id })}
        />
      </RowCard>
    );
  }

  const notes = listNotes(plan, t);
  return (
    <Card style={styles.card}>
      <PlanLink plan={plan} onPress={() => navigation.navigate('Plan')} />
      {plan.nextWorkout ? (
        <StartRow plan={plan} workout={plan.nextWorkout} />
      ) : (
        <RestRow plan={plan} />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

/** One tap skips the workout's instructions, so the card carries the reminder to warm up. */
function listNotes(plan: ActivePlan, t: TFunction): string[] {
  const { nextWorkout, hasTrainedToday, phase, outlook } = plan;
  if (!nextWorkout) return [];
  if (hasTrainedToday) return [t('plan.trainedToday')];
  const notes: string[] = nextWorkout.type === 'easyRun' ? [] : [t('plan.warmUp')];
  if (phase !== 'training') return [...notes, t(`plan.phase.${phase}.message`)];
  return outlook.status === 'outOfReach' ? [...notes, t('plan.shortOfGoal')] : notes;
}

function PlanLink({ plan, onPress }: { plan: ActivePlan; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { currentWeek } = plan;
  const hasWorkouts = currentWeek.workouts.length > 0;
  const { currentWeekTitle } = usePlanText(plan);
  const progressText = hasWorkouts && t('plan.progress', countWorkouts(currentWeek));
  return (
    <Touchable
      label={joinFacts([t('plan.open'), currentWeekTitle, progressText])}
      onPress={onPress}
      style={styles.link}
    >
      <Row isSpread>
        <AppText variant="overline" color="textSecondary" style={styles.linkText}>
          {joinFacts([currentWeekTitle, progressText])}
        </AppText>
        <View style={styles.linkEnd}>
          <AppText variant="label" color="primary">
            {t('plan.link')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="primary" />
        </View>
      </Row>
      {hasWorkouts && <WeekProgress week={currentWeek} />}
    </Touchable>
  );
}

function StartRow({ plan, workout }: { plan: ActivePlan; workout: PlanWorkout }): ReactElement {
  const { t } = useTranslation();
  const startPrescription = useStartPrescription();
  const title = t(`plan.workout.${workout.type}`);
  const description = usePlanText(plan).describePrescription(workout);
  return (
    <Touchable
      label={joinFacts([t('plan.startNext'), title, description])}
      onPress={() => startPrescription(workout)}
    >
      <ListRow
        {...WORKOUT_STYLES[workout.type]}
        title={title}
        subtitle={description}
        accessory={<Icon name="play-circle" size={40} color="primary" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  link: { gap: spacing.sm, paddingTop: spacing.md },
  linkText: { flex: 1 },
  linkEnd: { flexDirection: 'row', alignItems: 'center' },
  note: { paddingBottom: spacing.md },
});
