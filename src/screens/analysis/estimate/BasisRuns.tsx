import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { getCalendarDate } from '../../../domain/calendar';
import type { EligibleRun, EstimateBasis } from '../../../domain/estimate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { spacing } from '../../../theme/tokens';
import { CardLink } from '../CardLink';

/** A link that expands to the runs behind an estimate. */
export function BasisRuns({ basis }: { basis: EstimateBasis }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <CardLink
        label={t('analysis.estimate.runs', { count: basis.runs.length })}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.runs}>
          {basis.runs.map((run) => (
            <BasisRun key={run.id} run={run} isBest={run.id === basis.bestRun.id} />
          ))}
        </View>
      )}
    </>
  );
}

function BasisRun({ run, isBest }: { run: EligibleRun; isBest: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openSession = useOpenSession();
  const day = formatter.formatDay(getCalendarDate(run.startedAt), useToday());
  const pace = formatter.formatPace(run.bestSustainedSpeedKmh).text;
  const bestLabel = t('analysis.estimate.bestRun');
  return (
    <Touchable
      label={joinFacts([day, pace, isBest && bestLabel])}
      onPress={() => openSession(run.id)}
      style={styles.run}
    >
      <Row isSpread style={styles.facts}>
        <Row>
          <AppText color="textSecondary">{day}</AppText>
          {isBest && <Badge label={bestLabel} tone="run" />}
        </Row>
        <AppText variant="label">{pace}</AppText>
      </Row>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  runs: { marginBottom: -spacing.sm },
  run: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flex: 1, rowGap: 0 },
});
