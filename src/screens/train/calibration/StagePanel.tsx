import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

/** Below this window height, the large figure would push the pace off the screen. */
const MIN_LARGE_FIGURE_HEIGHT = 660;

interface StagePanelProps {
  /** Tints the panel, so that the count can be told from the lead-in at a glance. */
  isHighlighted?: boolean;
  children: ReactNode;
}

/** Holds the main figure of a stage, and takes the free height of the screen. */
export function StagePanel({ isHighlighted, children }: StagePanelProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isHighlighted ? colors.rhythmTint : colors.card;
  return <View style={[styles.panel, { backgroundColor }]}>{children}</View>;
}

interface StageFigureProps {
  label: string;
  value: string;
  caption: string;
}

export function StageFigure({ label, value, caption }: StageFigureProps): ReactElement {
  const isLarge = useWindowDimensions().height >= MIN_LARGE_FIGURE_HEIGHT;
  return (
    <View accessible>
      <AppText variant="title" color="rhythm" align="center">
        {label}
      </AppText>
      <AppText variant={isLarge ? 'displayLarge' : 'display'} align="center">
        {value}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.featured,
  },
});
