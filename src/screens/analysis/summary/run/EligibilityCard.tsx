import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { findIneligibilityReason, SUSTAINED_WINDOW_S } from '../../../../domain/eligibility';
import type { RunSession } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinFacts } from '../../../../i18n/joinFacts';

/** Whether the run feeds estimates, with the reason, and its best six minutes. */
export function EligibilityCard({ run }: { run: RunSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reason = findIneligibilityReason(run);
  const bestSpeedKmh = run.bestSustainedSpeedKmh;
  return (
    <RowCard>
      {reason === null ? (
        <ListRow
          icon="checkmark-circle"
          tone="run"
          title={t('run.summary.eligibleTitle')}
          subtitle={t('run.summary.eligibleMessage')}
        />
      ) : (
        <ListRow
          icon="remove-circle-outline"
          title={t('run.summary.ineligibleTitle')}
          subtitle={t(`run.summary.reason.${reason}`)}
        />
      )}
      {bestSpeedKmh !== null && (
        <ListRow
          icon="stopwatch"
          tone={reason === null ? 'run' : 'neutral'}
          title={t('run.summary.best')}
          subtitle={joinFacts([
            formatter.formatPace(bestSpeedKmh).text,
            formatter.formatDistance((bestSpeedKmh / 3.6) * SUSTAINED_WINDOW_S).text,
          ])}
        />
      )}
    </RowCard>
  );
}
