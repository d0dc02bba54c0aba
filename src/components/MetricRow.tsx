import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useLayoutSize';
import type { ColorRole } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

export interface Metric {
  value: string;
  label: string;
}

interface MetricRowProps {
  metrics: readonly Metric[];
  color?: ColorRole;
}

/** Two to four divided columns, each a bold figure above its caption. */
export function MetricRow({ metrics, color = 'text' }: MetricRowProps): ReactElement {
  // Large text wraps the columns onto several lines, where a divider would start a line.
  const dividerStyle = {
    borderLeftWidth: useHasLargeText() ? 0 : 1,
    borderLeftColor: useColors().border,
  };
  const characterCount = metrics.reduce((count, metric) => count + metric.value.length, 0);
  // More than 14 figures at the large size do not fit a card on a 320-point screen.
  const variant = characterCount > 14 ? 'metricSmall' : 'metric';
  return (
    <View style={styles.row}>
      {metrics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.column, index > 0 && dividerStyle]}
        >
          <AppText variant={variant} color={color} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  column: { flexGrow: 1, maxWidth: '100%', gap: 2, paddingHorizontal: spacing.xs },
});
