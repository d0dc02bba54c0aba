import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MetricRow } from '../../components/MetricRow';
import { Notice } from '../../components/Notice';
import { calculateBenchmark, calculateReadinessSpeedKmh } from '../../domain/benchmark';
import { formatDuration } from '../../domain/duration';
import { getTarget, type Profile } from '../../domain/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { getProtocol } from '../../library/library';

/** The target as a normal run: the benchmark, or else the illustrative running reference. */
export function BenchmarkCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { protocolId, rhythmProtocolId, runningRef, targetLevel: level } = profile;
  const run = protocolId
    ? calculateBenchmark(getProtocol(protocolId), getTarget(profile))
    : runningRef;
  if (!run) {
    return (
      <Notice
        kind="info"
        title={t('targets.detail.noBenchmarkTitle')}
        message={t('targets.detail.noBenchmarkMessage')}
      />
    );
  }

  const readinessSpeedKmh = calculateReadinessSpeedKmh(getProtocol(rhythmProtocolId), level);
  const pace = formatter.formatPace(readinessSpeedKmh).text;
  const metrics = [
    formatter.units === 'metric'
      ? formatter.formatLaneDistance(run.distanceM)
      : formatter.formatDistance(run.distanceM),
    { value: formatDuration(run.durationS), label: t('common.units.time') },
    formatter.formatPace(3600 / run.paceSPerKm),
  ];
  return (
    <Card
      title={t(protocolId ? 'targets.detail.benchmarkTitle' : 'targets.detail.runningRefTitle')}
      accessory={!protocolId && <Badge label={t('targets.detail.illustrative')} tone="estimate" />}
    >
      <MetricRow metrics={metrics} color="run" />
      <AppText color="textSecondary">
        {protocolId
          ? t('targets.detail.benchmarkNote', { level, pace })
          : t('targets.detail.runningRefNote', { pace })}
      </AppText>
    </Card>
  );
}
