import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import { allowsFormalTest } from '../../../domain/plan/workouts';

const BADGE_STYLES = {
  baseline: { tone: 'neutral', icon: 'locate' },
  taper: { tone: 'neutral', icon: 'leaf' },
  test: EVIDENCE_STYLES.formalTest,
} as const;
type WeekLabel = keyof typeof BADGE_STYLES;

/** Returns how `week` differs from the usual three workouts. */
export function listWeekLabels({ goal, protocol }: ActivePlan, week: PlanWeek): WeekLabel[] {
  if (week.kind === 'baseline') return ['baseline'];
  const labels: WeekLabel[] = week.kind === 'taper' ? ['taper'] : [];
  return week.isTestWeek && allowsFormalTest(goal, protocol) ? [...labels, 'test'] : labels;
}

export function WeekBadges({ labels }: { labels: WeekLabel[] }): ReactElement[] {
  const { t } = useTranslation();
  return labels.map((label) => (
    <Badge key={label} label={t(`plan.weekKind.${label}`)} {...BADGE_STYLES[label]} />
  ));
}
