import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { Card, Divider } from '../../../../components/Card';
import { MetricRow, type Metric } from '../../../../components/MetricRow';
import { formatDuration } from '../../../../domain/duration';
import { calculatePhaseSpeedKmh } from '../../../../domain/run/repeats';
import type { RunSession } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { radius, spacing } from '../../../../theme/tokens';

export function RunTotalsCard({ run }: { run: RunSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workout, distanceM, gpsQuality } = run;
  const time = { value: formatDuration(run.durationS), label: t('common.units.time') };
  const headline =
    distanceM === null
      ? { ...time, label: t('run.summary.timeOnly') }
      : formatter.formatDistance(distanceM);

  function createPaceMetric(label: string, speedKmh: number): Metric {
    return { label, value: formatter.formatPace(speedKmh).value };
  }

  // The target applies to the work phases only, so it is never set beside the overall average.
  const workPhases = run.phases.filter((phase) => phase.type === 'work');
  const paceUnit = formatter.formatPace(0).label;
  const paceMetrics =
    workout.mode === 'open'
      ? [
          createPaceMetric(
            t('run.summary.averagePace', { unit: paceUnit }),
            calculatePhaseSpeedKmh(run),
          ),
        ]
      : [
          createPaceMetric(t('run.summary.workPace'), calculatePhaseSpeedKmh(...workPhases)),
          createPaceMetric(t('run.summary.targetPace'), workout.targetSpeedKmh),
        ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible aria-label={`${headline.value} ${headline.label}`} style={styles.figure}>
          <AppText variant="display" color="run">
            {headline.value}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {headline.label}
          </AppText>
        </View>
        {gpsQuality !== 'none' && (
          <Badge
            label={t(`run.summary.quality.${gpsQuality}`)}
            tone={gpsQuality === 'good' ? 'run' : 'estimate'}
            icon={gpsQuality === 'good' ? 'navigate' : 'navigate-outline'}
          />
        )}
      </View>
      {distanceM !== null && (
        <>
          <Divider />
          <MetricRow metrics={[time, ...paceMetrics]} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.featured },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
