import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { MetricRow } from '../../../components/MetricRow';
import { Footnote } from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { PaceGauge } from '../run/PaceGauge';

/** The GPS pace against the stage's target, or only the target without location access. */
export function StagePaceCard({ targetSpeedKmh }: { targetSpeedKmh: number }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.live' });
  const { formatPace, formatSpeed } = useFormatter();
  const hasLocationAccess = useAppStore('calibration', (state) => state.hasLocationAccess);
  const speedKmh = useAppStore('calibration', (state) => state.currentSpeedKmh);
  const targetPace = formatPace(targetSpeedKmh);

  if (!hasLocationAccess) {
    return (
      <Card>
        <MetricRow metrics={[formatSpeed(targetSpeedKmh), targetPace]} />
        <Footnote text={t('noPace')} />
      </Card>
    );
  }
  const pace = formatPace(speedKmh ?? 0);
  return (
    <Card>
      <MetricRow
        metrics={[
          { value: pace.value, label: joinFacts([t('pace'), pace.label]) },
          { value: targetPace.value, label: joinFacts([t('target'), pace.label]) },
        ]}
      />
      <PaceGauge speedKmh={speedKmh} targetSpeedKmh={targetSpeedKmh} />
    </Card>
  );
}
