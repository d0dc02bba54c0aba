import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import type { ColorRole } from '../../../../theme/colors';
import { radius, spacing } from '../../../../theme/tokens';
import { useColors } from '../../../../theme/useColors';

interface PaceRowProps {
  /** What a screen reader says for the whole row. */
  label: string;
  marker: string;
  /** The row's speed as a ratio of the fastest row's. Null omits the bar. */
  speedRatio: number | null;
  value: string;
  color?: ColorRole;
  detail?: string;
  verdict?: string;
}

/** One split or repeat: its number, a bar whose length is its speed, and its pace. */
export function PaceRow({
  label,
  marker,
  speedRatio,
  value,
  color = 'run',
  detail,
  verdict,
}: PaceRowProps): ReactElement {
  const barStyle = { flex: speedRatio ?? 0, backgroundColor: useColors()[color] };
  return (
    <View accessible aria-label={label}>
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.marker}>
          {marker}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, barStyle]} />
          <View style={{ flex: 1 - (speedRatio ?? 0) }} />
        </View>
        <AppText variant="headline" align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
      {detail !== undefined && (
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </AppText>
          <AppText variant="badge" color={color}>
            {verdict}
          </AppText>
        </View>
      )}
    </View>
  );
}

const MARKER_WIDTH = 32;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: { minWidth: MARKER_WIDTH },
  track: { flex: 1, flexDirection: 'row' },
  bar: { height: 12, borderRadius: radius.pill },
  value: { minWidth: 48, fontVariant: ['tabular-nums'] },
  details: { flexDirection: 'row', gap: spacing.sm, marginLeft: MARKER_WIDTH + spacing.sm },
  detail: { flex: 1 },
});
