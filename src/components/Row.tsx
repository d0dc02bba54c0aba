import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
}

/** A horizontal group that wraps, so long or large text moves down instead of clipping. */
export function Row({ isSpread = false, style, ...viewProps }: RowProps): ReactElement {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
  },
  spread: { justifyContent: 'space-between' },
});
