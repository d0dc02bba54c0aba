import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import type { ActivePlan } from '../../../domain/plan/plan';
import { spacing } from '../../../theme/tokens';
import { usePlanText } from './usePlanText';
import { listWeekLabels, WeekBadges } from './WeekBadges';
import { countWorkouts, WeekProgress } from './WeekProgress';
import { WorkoutRows } from './WorkoutRows';

export function CurrentWeekCard({ plan }: { plan: ActivePlan }): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekTarget, formatDateRange } = usePlanText(plan);
  const week = plan.currentWeek;
  if (week.workouts.length === 0) return null;
  const target = formatWeekTarget(week);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Row isSpread>
          <AppText variant="title" role="heading">
            {t('plan.thisWeek')}
          </AppText>
          <AppText variant="label" color="run">
            {t('plan.progress', countWorkouts(week))}
          </AppText>
        </Row>
        <WeekProgress week={week} />
        <Row isSpread style={styles.details}>
          <AppText color="textSecondary">{formatDateRange(week)}</AppText>
          {target !== null && <AppText variant="label">{t('plan.target', { target })}</AppText>}
          <WeekBadges labels={listWeekLabels(plan, week)} />
        </Row>
        {plan.isTargetRepeated && <AppText color="textSecondary">{t('plan.repeated')}</AppText>}
      </View>
      <WorkoutRows plan={plan} week={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  details: { rowGap: spacing.xs },
  header: { gap: spacing.sm, marginBottom: spacing.xs },
});
