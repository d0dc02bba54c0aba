import { useTranslation } from 'react-i18next';

import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import type { Prescription } from '../../../domain/plan/workouts';
import type { Score } from '../../../domain/score';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeWorkout } from '../../../i18n/workoutText';

interface PlanText {
  /** Formats `score` in the goal's notation. */
  formatTarget(score: Score): string;
  formatDateRange(week: PlanWeek): string;
  /** Returns one line that says what `prescription` asks for. */
  describePrescription(prescription: Prescription): string;
}

export function usePlanText({ goal, protocol }: ActivePlan): PlanText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    formatTarget: (score) => formatter.formatScore(protocol, score, goal.notation).text,
    formatDateRange: ({ startDate, endDate }) =>
      t('plan.dateRange', {
        start: formatter.formatShortDate(startDate),
        end: formatter.formatShortDate(endDate),
      }),
    describePrescription({ type, workout }) {
      if (type === 'formalTest') return t('plan.testSummary', { shuttleM: protocol.shuttleM });
      if (type === 'sixMinuteRun') return t('plan.sixMinuteSummary');
      return describeWorkout(workout, t, formatter);
    },
  };
}
