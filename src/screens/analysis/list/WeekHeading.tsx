import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupLabel } from '../../../components/Heading';
import { addDays, getWeekStart, type CalendarDate } from '../../../domain/calendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';

interface WeekHeadingProps {
  weekStart: CalendarDate;
  today: CalendarDate;
}

export function WeekHeading({ weekStart, today }: WeekHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function getTitle(): string {
    const currentWeekStart = getWeekStart(today);
    if (weekStart === currentWeekStart) return t('analysis.week.current');
    if (weekStart === addDays(currentWeekStart, -7)) return t('analysis.week.previous');
    return t('analysis.week.other', { date: formatter.formatDate(weekStart) });
  }

  return (
    <View style={styles.heading}>
      <GroupLabel title={getTitle()} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
