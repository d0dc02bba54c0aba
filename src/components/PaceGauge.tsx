import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { comparePace, ON_PACE_TOLERANCE, type PaceVerdict } from '../domain/run/pace';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** The difference from the target, as a ratio, at each end of the gauge. */
const GAUGE_RANGE = 0.15;
const MARKER_WIDTH = 6;
const MARKER_ANIMATION_MS = 400;
const VERDICTS: PaceVerdict[] = ['slower', 'onPace', 'faster'];

interface PaceGaugeProps {
  /** Null hides the marker: the pace is unknown, or the target does not apply now. */
  speedKmh: number | null;
  targetSpeedKmh: number;
}

export function PaceGauge({ speedKmh, targetSpeedKmh }: PaceGaugeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const shouldReduceMotion = useReduceMotion();
  const [trackWidth, setTrackWidth] = useState(0);
  const [translateX] = useState(() => new Animated.Value(0));
  const verdict = speedKmh === null ? null : comparePace(speedKmh, targetSpeedKmh);
  const difference = (speedKmh ?? targetSpeedKmh) / targetSpeedKmh - 1;
  const position = Math.max(-1, Math.min(1, difference / GAUGE_RANGE));
  const markerX = Math.round((position * Math.max(0, trackWidth - MARKER_WIDTH)) / 2);

  useEffect(() => {
    const duration = shouldReduceMotion ? 0 : MARKER_ANIMATION_MS;
    const animation = Animated.timing(translateX, {
      toValue: markerX,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, markerX, shouldReduceMotion]);

  const verdictColor = verdict === 'onPace' ? 'run' : 'estimate';
  return (
    <View
      accessible={verdict !== null}
      aria-hidden={verdict === null}
      aria-label={verdict === null ? undefined : t(`run.verdict.${verdict}`)}
      style={styles.gauge}
    >
      <View
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={[styles.band, { backgroundColor: colors.run }, !verdict && styles.inactive]} />
        {verdict !== null && (
          <Animated.View
            style={[styles.marker, { backgroundColor: colors.text, transform: [{ translateX }] }]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {VERDICTS.map((option, index) => (
          <AppText
            key={option}
            variant={option === verdict ? 'label' : 'body'}
            color={option === verdict ? verdictColor : 'textSecondary'}
            align={(['left', 'center', 'right'] as const)[index]}
            style={styles.label}
          >
            {t(`run.verdict.${option}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.md },
  track: { height: 10, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  band: { width: `${(100 * ON_PACE_TOLERANCE) / GAUGE_RANGE}%`, height: '100%' },
  inactive: { opacity: 0.35 },
  marker: { position: 'absolute', width: MARKER_WIDTH, height: 24, borderRadius: radius.pill },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
