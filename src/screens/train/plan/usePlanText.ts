import { useTranslation } from 'react-i18next';

import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import type { Prescription } from '../../../domain/plan/workouts';
import type { Score } from '../../../domain/score';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeWorkout } from '../../../i18n/workoutText';

interface PlanText {
  /** "Week 2 of 6", or "Final week". */
  currentWeekTitle: string;
  /** Formats `score` in the goal's notation. */
  formatScore(score: Score): string;
  /** Null in the week of the due date, where a target would read as the aim for the test itself. */
  formatWeekTarget(week: PlanWeek): string | null;
  formatDateRange(week: PlanWeek): string;
  /** Returns one line that says what `prescription` asks for. */
  describePrescription(prescription: Prescription): string;
}

export function usePlanText({ goal, protocol, currentWeek, weekCount }: ActivePlan): PlanText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatScore = (score: Score): string =>
    formatter.formatScore(protocol, score, goal.notation).text;
  return {
    currentWeekTitle: currentWeek.endsOnDueDate
      ? t('plan.finalWeek')
      : t('plan.weekOf', { number: currentWeek.number, weekCount }),
    formatScore,
    formatWeekTarget: ({ target, endsOnDueDate }) =>
      target && !endsOnDueDate ? formatScore(target) : null,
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
