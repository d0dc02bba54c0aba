import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { formatDuration } from '../../../domain/duration';
import { useFormatter } from '../../../hooks/useFormatter';
import { TONES } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useAccent, useLiveBeep } from './useLiveBeep';

const MARKER_SIZE = 32;
const LINE_WIDTH = 4;
/** Longer waits, which only a recovery has, show minutes and seconds. */
const MAX_TENTHS_S = 10;

/** The time to the next beep, and where on the lane the beeps expect the runner to be. */
export function LaneCard({ progress }: { progress: Animated.Value }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText color="textSecondary">{t('beep.live.nextBeep')}</AppText>
        <RemainingTime />
      </Row>
      <Lane progress={progress} />
    </Card>
  );
}

function RemainingTime(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const remainingS = useLiveBeep(({ display }) =>
    display.remainingS > MAX_TENTHS_S
      ? Math.ceil(display.remainingS)
      : Math.round(display.remainingS * 10) / 10,
  );
  const text =
    remainingS > MAX_TENTHS_S
      ? formatDuration(remainingS)
      : t('beep.live.seconds', { seconds: formatNumber(remainingS, 1) });
  return <AppText variant="metric">{text}</AppText>;
}

function Lane({ progress }: { progress: Animated.Value }): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[useAccent()];
  const [width, setWidth] = useState(0);
  const isMoving = useLiveBeep(({ display }) => display.phase === 'work');
  const isReturning = useLiveBeep(({ display }) => display.completedShuttleCount % 2 === 1);
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, isMoving ? width : 0],
    extrapolate: 'clamp',
  });
  const motion = { transform: [{ translateX }] };
  const fill = { backgroundColor: colors[foreground] };
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.lane, isReturning && styles.mirrored]}
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View style={[styles.trail, { left: -width, width }, fill, motion]} />
      </View>
      <View style={[styles.line, styles.startLine, { backgroundColor: colors.textSecondary }]} />
      <View style={[styles.line, styles.endLine, fill]} />
      <Animated.View style={[styles.marker, { backgroundColor: colors[tint] }, motion]}>
        <View style={[styles.markerCore, fill]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  lane: { height: MARKER_SIZE, justifyContent: 'center', marginHorizontal: spacing.sm },
  mirrored: { transform: [{ scaleX: -1 }] },
  track: { height: LINE_WIDTH, overflow: 'hidden' },
  trail: { position: 'absolute', height: LINE_WIDTH },
  line: { position: 'absolute', width: LINE_WIDTH, height: 28, borderRadius: LINE_WIDTH / 2 },
  startLine: { left: -LINE_WIDTH / 2 },
  endLine: { right: -LINE_WIDTH / 2 },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: 6,
    borderRadius: MARKER_SIZE / 2,
  },
  markerCore: { flex: 1, borderRadius: MARKER_SIZE / 2 },
});
