import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MetricRow } from '../../../components/MetricRow';
import { Footnote } from '../../../components/Notice';
import { PaceGauge } from '../../../components/PaceGauge';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { radius } from '../../../theme/tokens';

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
    <Card style={styles.card}>
      <View accessible>
        <AppText
          variant="display"
          color={speedKmh === null ? 'textSecondary' : 'text'}
          align="center"
        >
          {pace.value}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {t('paceCaption', { unit: pace.label, target: targetPace.value })}
        </AppText>
      </View>
      <PaceGauge speedKmh={speedKmh} targetSpeedKmh={targetSpeedKmh} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.featured },
});
