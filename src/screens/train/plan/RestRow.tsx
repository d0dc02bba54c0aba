import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { addDays } from '../../../domain/calendar';
import type { ActivePlan } from '../../../domain/plan/plan';
import { useFormatter } from '../../../hooks/useFormatter';

/** What stands in for the next workout when the week has none left. */
export function RestRow({ plan }: { plan: ActivePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { phase, currentWeek } = plan;
  if (phase === 'testDay') {
    return (
      <ListRow
        icon="flag"
        tone="primary"
        title={t('plan.phase.testDay.title')}
        subtitle={t('plan.phase.testDay.message')}
      />
    );
  }
  const key = currentWeek.endsOnDueDate ? 'finalWeekDone' : 'weekDone';
  const date = formatShortDate(addDays(currentWeek.endDate, 1));
  return (
    <ListRow
      icon="checkmark-done"
      tone="run"
      title={t(`plan.${key}.title`)}
      subtitle={t(`plan.${key}.message`, { date })}
    />
  );
}
