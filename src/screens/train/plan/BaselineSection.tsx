import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { ListRow } from '../../../components/ListRow';
import { Footnote } from '../../../components/Notice';
import { getCalendarDate } from '../../../domain/calendar';
import type { Baseline } from '../../../domain/plan/baseline';
import type { ActivePlan } from '../../../domain/plan/plan';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { hasShortLane } from '../../../library/shortLane';
import { usePlanText } from './usePlanText';

/** The session that the plan starts from, and the limits of that choice. */
export function BaselineSection({ plan }: { plan: ActivePlan }): ReactElement {
  const { t } = useTranslation();
  const { baseline, skippedTestReason, protocol } = plan;
  const isRun = baseline?.source === 'run';
  const notes = [
    isRun && t('plan.baseline.runNote'),
    isRun && baseline.isBelowLevel1 && t('plan.baseline.belowLevel1'),
    isRun && hasShortLane(protocol) && t('plan.baseline.shortLane'),
    skippedTestReason && t(`plan.baseline.${skippedTestReason}`),
  ].filter(Boolean);
  return (
    <>
      {baseline && <BaselineCard plan={plan} baseline={baseline} />}
      {notes.length > 0 && <Footnote text={notes.join(' ')} />}
    </>
  );
}

function BaselineCard({ plan, baseline }: { plan: ActivePlan; baseline: Baseline }): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { formatPace, formatDay } = useFormatter();
  const { formatScore } = usePlanText(plan);
  const today = useToday();
  const { session } = baseline;
  const evidence =
    baseline.source === 'test'
      ? t('plan.baseline.test', { score: formatScore(baseline.score) })
      : t('plan.baseline.run', { pace: formatPace(baseline.speedKmh).text });
  return (
    <RowCard>
      <ListRow
        {...EVIDENCE_STYLES[session.kind]}
        title={t(`plan.baseline.title.${baseline.source}`)}
        subtitle={joinFacts([evidence, formatDay(getCalendarDate(session.startedAt), today)])}
        onPress={() => openSession(session.id)}
      />
    </RowCard>
  );
}
