import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { Icon, IconTile } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { getCalendarDate, type CalendarDate } from '../../../domain/calendar';
import type { HistoryFilter } from '../../../domain/history';
import type { Session } from '../../../domain/session';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { joinFacts } from '../../../i18n/joinFacts';
import { spacing } from '../../../theme/tokens';
import { describeSession } from './describeSession';

interface SessionRowProps {
  session: Session;
  filter: HistoryFilter;
  today: CalendarDate;
}

export const SessionRow = memo(function SessionRow({
  session,
  filter,
  today,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openSession = useOpenSession();
  const goalNotation = useAppStore('userData', (state) => state.activeGoal?.notation);
  const { icon, tone } = EVIDENCE_STYLES[session.kind];
  const title = t(`common.evidence.${session.kind}`);
  const { value, isDuration, meaning } = describeSession(
    session,
    { filter, goalNotation },
    t,
    formatter,
  );
  const subtitle = joinFacts([
    formatter.formatDay(getCalendarDate(session.startedAt), today),
    session.interrupted && t('common.summary.interrupted'),
    meaning,
    session.device === 'watch' && t('common.device.watch'),
  ]);
  return (
    <TouchableCard
      label={joinFacts([title, value, subtitle])}
      onPress={() => openSession(session.id)}
      style={styles.card}
    >
      <IconTile name={icon} tone={tone} />
      <View style={styles.text}>
        <Row isSpread style={styles.titleRow}>
          <AppText variant="headline">{title}</AppText>
          <Row style={styles.value}>
            {isDuration && <Icon name="time-outline" size={16} color="textSecondary" />}
            <AppText variant="metricSmall">{value}</AppText>
          </Row>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md },
  text: { flex: 1 },
  titleRow: { rowGap: 0 },
  value: { gap: spacing.xs },
});
