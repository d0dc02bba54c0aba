import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { SectionHeading } from '../../../components/Heading';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import type { ActivePlan, PlanWeek } from '../../../domain/plan/plan';
import { joinFacts } from '../../../i18n/joinFacts';
import { spacing } from '../../../theme/tokens';
import { usePlanText } from './usePlanText';
import { listWeekLabels, WeekBadges } from './WeekBadges';
import { WorkoutRows } from './WorkoutRows';

interface WeekListProps {
  title: string;
  plan: ActivePlan;
  weeks: PlanWeek[];
}

/** Past or future weeks. Each expands to its sessions or workouts. */
export function WeekList({ title, plan, weeks }: WeekListProps): ReactElement | null {
  if (weeks.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {weeks.map((week) => (
          <WeekRow key={week.index} plan={plan} week={week} />
        ))}
      </RowCard>
    </>
  );
}

function WeekRow({ plan, week }: { plan: ActivePlan; week: PlanWeek }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekTarget, formatDateRange } = usePlanText(plan);
  const [isExpanded, setIsExpanded] = useState(false);
  const isPastWeek = week.index < plan.currentWeek.index;
  const isExpandable = (isPastWeek ? week.sessions : week.workouts).length > 0;

  const title = t('plan.week', { number: week.number });
  // A past week states what was recorded, and never what was left out.
  const subtitle = joinFacts([
    formatDateRange(week),
    isPastWeek && isExpandable && t('plan.sessionCount', { count: week.sessions.length }),
  ]);
  const target = isPastWeek ? null : formatWeekTarget(week);
  const labels = isPastWeek ? [] : listWeekLabels(plan, week);
  const summary = (
    <View style={styles.text}>
      <Row style={styles.title}>
        <AppText variant="headline">{title}</AppText>
        <WeekBadges labels={labels} />
      </Row>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
  if (!isExpandable) return <View style={styles.row}>{summary}</View>;

  return (
    <>
      <Touchable
        label={joinFacts([
          title,
          ...labels.map((label) => t(`plan.weekKind.${label}`)),
          subtitle,
          target && t('plan.target', { target }),
        ])}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {summary}
        {target !== null && (
          <View style={styles.target}>
            <AppText variant="headline" align="right">
              {target}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="right">
              {t('plan.suggested')}
            </AppText>
          </View>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <WorkoutRows plan={plan} week={week} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  title: { rowGap: spacing.xs },
  target: { maxWidth: '45%' },
});
