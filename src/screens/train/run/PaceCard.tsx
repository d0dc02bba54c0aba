import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PaceGauge } from '../../../components/PaceGauge';
import { Row } from '../../../components/Row';
import { findPhase } from '../../../domain/run/phases';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { GPS_STYLES } from './gpsStyles';

/** The current pace against the target, or else the average. A time-only run shows only its target. */
export function PaceCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const workout = useAppStore('run', (state) => state.workout);
  const phaseType = useAppStore('run', (state) => findPhase(state.workout, state.activeS).type);
  const speedKmh = useAppStore('run', (state) => state.speedKmh);
  const averageKmh = useAppStore('run', (state) => state.averageSpeedKmh);
  const isTimeOnly = useAppStore('run', (state) => GPS_STYLES[state.gpsStatus].isTimeOnly);
  const targetKmh = workout.mode === 'open' || phaseType === 'free' ? null : workout.targetSpeedKmh;
  const targetLabel = t(phaseType === 'recovery' ? 'run.live.nextTarget' : 'run.live.target');

  if (isTimeOnly) {
    return targetKmh === null ? null : (
      <Card>
        <PaceFigure label={targetLabel} speedKmh={targetKmh} />
      </Card>
    );
  }
  return (
    <Card>
      <Row isSpread style={styles.figures}>
        <PaceFigure label={t('run.live.pace')} speedKmh={speedKmh} />
        <View accessible style={styles.reference}>
          <AppText variant="overline" color="textSecondary">
            {targetKmh === null ? t('run.live.average') : targetLabel}
          </AppText>
          <AppText variant="metric">
            {formatter.formatPace(targetKmh ?? averageKmh ?? 0).value}
          </AppText>
        </View>
      </Row>
      {targetKmh !== null && (
        <PaceGauge speedKmh={phaseType === 'work' ? speedKmh : null} targetSpeedKmh={targetKmh} />
      )}
    </Card>
  );
}

function PaceFigure({ label, speedKmh }: { label: string; speedKmh: number | null }): ReactElement {
  const pace = useFormatter().formatPace(speedKmh ?? 0);
  return (
    <View accessible aria-label={joinFacts([label, pace.text])}>
      <Row>
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {pace.label}
        </AppText>
      </Row>
      <AppText variant="display" style={speedKmh === null && styles.unknown}>
        {pace.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  unknown: { letterSpacing: 4, opacity: 0.5 },
  reference: { alignItems: 'flex-end', paddingBottom: 4 },
});
