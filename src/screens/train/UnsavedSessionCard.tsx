import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MetricRow, type Metric } from '../../components/MetricRow';
import { Row } from '../../components/Row';
import { SessionBadge } from '../../components/SessionBadge';
import { getCalendarDate } from '../../domain/calendar';
import { formatDuration } from '../../domain/duration';
import { getReachedScore, type Session } from '../../domain/session';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getProtocol } from '../../library/library';

/** The main figures of a session that is not in the history yet. */
export function UnsavedSessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const day = formatter.formatDay(getCalendarDate(session.startedAt), useToday());
  const metrics: Metric[] = [
    { value: formatDuration(session.durationS), label: t('common.units.time') },
  ];
  if (session.kind === 'run' && session.distanceM !== null) {
    metrics.push(formatter.formatDistance(session.distanceM));
  }
  if (session.kind === 'formalTest') {
    const protocol = getProtocol(session.protocolId);
    metrics.push(formatter.formatScore(protocol, getReachedScore(session), session.notation));
  }
  return (
    <Card>
      <Row isSpread>
        <SessionBadge session={session} />
        <AppText color="textSecondary">{`${day}, ${formatter.formatTime(session.startedAt)}`}</AppText>
      </Row>
      <MetricRow metrics={metrics} />
    </Card>
  );
}
