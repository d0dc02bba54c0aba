import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { type IconName } from '../../../components/Icon';
import { MessageCard } from '../../../components/MessageCard';
import { countDays } from '../../../domain/calendar';
import type { ActivePlan, Outlook } from '../../../domain/plan/plan';
import { allowsFormalTest } from '../../../domain/plan/workouts';
import { getTarget } from '../../../domain/profile';
import type { Score } from '../../../domain/score';
import { useToday } from '../../../hooks/useToday';
import { TargetChart } from './TargetChart';
import { usePlanText } from './usePlanText';

const ICONS: Record<Outlook['status'] | Exclude<ActivePlan['phase'], 'training'>, IconName> = {
  needsBaseline: 'locate',
  building: 'trending-up',
  maintaining: 'fitness',
  outOfReach: 'hourglass',
  beyondPlan: 'trending-up',
  finalWeek: 'leaf',
  restDays: 'moon',
  testDay: 'flag',
};

function describeOutlook(
  plan: ActivePlan,
  t: TFunction,
  formatScore: (score: Score) => string,
): { title: string; message: string } {
  const { outlook, baseline } = plan;
  const goal = formatScore(getTarget(plan.goal));
  switch (outlook.status) {
    case 'needsBaseline': {
      const source = allowsFormalTest(plan.goal, plan.protocol) ? 'test' : 'run';
      return {
        title: t('plan.outlook.needsBaseline.title'),
        message: t(`plan.outlook.needsBaseline.${source}`),
      };
    }
    case 'building':
      return {
        title: t('plan.outlook.building.title', { goal }),
        message: t('plan.outlook.building.message'),
      };
    case 'maintaining': {
      const testKey = allowsFormalTest(plan.goal, plan.protocol) ? 'test' : 'similarTest';
      const key = baseline?.source === 'test' ? testKey : 'run';
      return {
        title: t('plan.outlook.maintaining.title'),
        message: t(`plan.outlook.maintaining.${key}`, { goal }),
      };
    }
    case 'outOfReach':
      return {
        title: t('plan.outlook.outOfReach.title', {
          finalTarget: formatScore(outlook.finalTarget),
        }),
        message: t('plan.outlook.outOfReach.message', { goal, count: outlook.extraWeekCount }),
      };
    case 'beyondPlan':
      return {
        title: t('plan.outlook.beyondPlan.title', {
          finalTarget: formatScore(outlook.finalTarget),
        }),
        message: t('plan.outlook.beyondPlan.message', { goal }),
      };
  }
}

interface OutlookCardProps {
  plan: ActivePlan;
  onEditDate: () => void;
}

/** Where the plan leads, in words and as a chart. In the final week, how to spend it instead. */
export function OutlookCard({ plan, onEditDate }: OutlookCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatScore } = usePlanText(plan);
  const { phase, outlook, goal, currentWeek } = plan;

  if (phase !== 'training') {
    const dayCount = countDays(today, currentWeek.endDate);
    return (
      <MessageCard
        titleVariant="title"
        icon={ICONS[phase]}
        title={t(`plan.phase.${phase}.title`, { dayCount })}
        message={t(`plan.phase.${phase}.message`)}
      >
        {phase === 'finalWeek' && outlook.status === 'outOfReach' && (
          <AppText color="textSecondary">
            {t('plan.phase.finalWeek.belowGoal', {
              finalTarget: formatScore(outlook.finalTarget),
              goal: formatScore(getTarget(goal)),
            })}
          </AppText>
        )}
      </MessageCard>
    );
  }

  const isUndated = goal.dueDate === null;
  const isRising = outlook.status !== 'needsBaseline' && outlook.status !== 'maintaining';
  return (
    <MessageCard
      titleVariant="title"
      icon={ICONS[outlook.status]}
      {...describeOutlook(plan, t, formatScore)}
    >
      {isRising && <TargetChart plan={plan} />}
      {(isUndated || outlook.status === 'outOfReach') && (
        <Button
          label={t(isUndated ? 'plan.addDate' : 'plan.changeDate')}
          variant="secondary"
          icon="calendar-outline"
          onPress={onEditDate}
        />
      )}
    </MessageCard>
  );
}
