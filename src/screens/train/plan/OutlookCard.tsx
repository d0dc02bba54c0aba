import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { ActivePlan } from '../../../domain/plan/plan';
import { allowsFormalTest } from '../../../domain/plan/workouts';
import { getTarget } from '../../../domain/profile';
import type { Score } from '../../../domain/score';
import { TargetChart } from './TargetChart';
import { usePlanText } from './usePlanText';

function describeOutlook(
  plan: ActivePlan,
  t: TFunction,
  formatTarget: (score: Score) => string,
): { title: string; message: string } {
  const { phase, outlook, baseline } = plan;
  if (phase !== 'training') {
    return { title: t(`plan.phase.${phase}.title`), message: t(`plan.phase.${phase}.message`) };
  }
  const goal = formatTarget(getTarget(plan.goal));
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
    case 'maintaining':
      return {
        title: t('plan.outlook.maintaining.title'),
        message: t(`plan.outlook.maintaining.${baseline?.source ?? 'run'}`, { goal }),
      };
    case 'outOfReach':
      return {
        title: t('plan.outlook.outOfReach.title', {
          finalTarget: formatTarget(outlook.finalTarget),
        }),
        message: t('plan.outlook.outOfReach.message', { goal, count: outlook.extraWeekCount }),
      };
    case 'beyondPlan':
      return {
        title: t('plan.outlook.beyondPlan.title', {
          finalTarget: formatTarget(outlook.finalTarget),
        }),
        message: t('plan.outlook.beyondPlan.message', { goal }),
      };
  }
}

interface OutlookCardProps {
  plan: ActivePlan;
  onEditDate: () => void;
}

/** Where the plan leads, in words and as a chart. */
export function OutlookCard({ plan, onEditDate }: OutlookCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = describeOutlook(plan, t, usePlanText(plan).formatTarget);
  const isTraining = plan.phase === 'training';
  const isUndated = plan.goal.dueDate === null;
  return (
    <Card title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {isTraining && <TargetChart plan={plan} />}
      {isTraining && (isUndated || plan.outlook.status === 'outOfReach') && (
        <Button
          label={t(isUndated ? 'plan.addDate' : 'plan.changeDate')}
          variant="secondary"
          icon="calendar-outline"
          onPress={onEditDate}
        />
      )}
    </Card>
  );
}
