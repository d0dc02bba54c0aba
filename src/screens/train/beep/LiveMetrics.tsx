import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { MetricRow } from '../../../components/MetricRow';
import { formatDuration } from '../../../domain/duration';
import { getStage } from '../../../domain/protocol';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';
import { useLiveBeep } from './useLiveBeep';

/** Time, speed, and the distance of a test. Practice has no distance, so it counts shuttles. */
export function LiveMetrics(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const protocol = useLiveBeep((live) => live.protocol);
  const isTest = useLiveBeep(({ state }) => state.isTest);
  const elapsedS = useLiveBeep(({ state }) => Math.floor(state.playedS));
  const level = useLiveBeep(({ display }) => display.current.level);
  const count = useLiveBeep(({ display }) => display.completedShuttleCount);
  const metrics = [
    { value: formatDuration(elapsedS), label: t('common.units.time') },
    isTest
      ? formatter.formatLaneDistance(count * protocol.shuttleM)
      : { value: formatter.formatNumber(count), label: t('beep.shuttles', { count }) },
    formatter.formatSpeed(getStage(protocol, level).speedKmh),
  ];
  return (
    <Card style={styles.metrics}>
      <MetricRow metrics={metrics} />
    </Card>
  );
}

const styles = StyleSheet.create({ metrics: { paddingVertical: spacing.md } });
