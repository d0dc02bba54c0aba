import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeading } from '../../../components/Heading';
import { IconTile } from '../../../components/Icon';
import { Footnote } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import type { Goal } from '../../../domain/goal';
import type { ActivePlan } from '../../../domain/plan/plan';
import { getTarget } from '../../../domain/profile';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePlan } from '../../../hooks/usePlan';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { joinFacts } from '../../../i18n/joinFacts';
import type { TabScreenProps } from '../../../navigation/routes';
import { BaselineSection } from './BaselineSection';
import { CurrentWeekCard } from './CurrentWeekCard';
import { OutlookCard } from './OutlookCard';
import { usePlanText } from './usePlanText';
import { useStartPrescription } from './useStartPrescription';
import { WeekList } from './WeekList';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  useScreenTitle(t('plan.title'));
  if (goal) {
    return (
      <GoalPlan
        goal={goal}
        onEditDate={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
      />
    );
  }
  return (
    <Screen>
      <EmptyState
        illustration={<IconTile name="flag" tone="primary" />}
        title={t('plan.noGoal.title')}
        message={t('plan.noGoal.message')}
        action={{
          label: t('common.chooseTarget'),
          onPress: () => navigation.navigate('TargetsTab'),
        }}
      />
    </Screen>
  );
}

function GoalPlan({ goal, onEditDate }: { goal: Goal; onEditDate: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = usePlan(goal);
  if (query.status !== 'ready') {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data.phase !== 'datePassed')
    return <PlanContent plan={query.data} onEditDate={onEditDate} />;
  return (
    <Screen>
      <EmptyState
        illustration={<IconTile name="calendar" tone="neutral" />}
        title={t('plan.phase.datePassed.title')}
        message={t('plan.phase.datePassed.message')}
        action={{ label: t('plan.changeDate'), onPress: onEditDate }}
      />
    </Screen>
  );
}

function PlanContent({
  plan,
  onEditDate,
}: {
  plan: ActivePlan;
  onEditDate: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { currentWeekTitle, formatScore } = usePlanText(plan);
  const startPrescription = useStartPrescription();
  const { goal, currentWeek, futureWeeks, pastWeeks, nextWorkout } = plan;
  const unlistedWeekCount = currentWeek.remainingWeekCount - futureWeeks.length;
  const startButton = nextWorkout && (
    <Button
      label={t('plan.startNamed', { workout: t(`plan.workout.${nextWorkout.type}`) })}
      icon="play"
      onPress={() => startPrescription(nextWorkout)}
    />
  );
  return (
    <Screen footer={startButton}>
      <PageHeading
        variant="heading"
        title={currentWeekTitle}
        subtitle={joinFacts([
          t('plan.suggestedFor', { goal: formatScore(getTarget(goal)) }),
          goal.dueDate && t('plan.dueDate', { date: formatDate(goal.dueDate) }),
        ])}
      />
      <OutlookCard plan={plan} onEditDate={onEditDate} />
      <BaselineSection plan={plan} />
      <CurrentWeekCard plan={plan} />
      <WeekList title={t('plan.futureWeeks')} plan={plan} weeks={futureWeeks} />
      {unlistedWeekCount > 0 && (
        <Footnote text={t('plan.laterWeeks', { count: unlistedWeekCount })} />
      )}
      <WeekList title={t('plan.pastWeeks')} plan={plan} weeks={pastWeeks} />
      <Footnote text={t('plan.disclaimer')} />
    </Screen>
  );
}
