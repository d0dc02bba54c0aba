import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TONES, type Tone } from '../../../theme/colors';
import { PAGE_GUTTER, radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const FONT_SIZE_RANGE = { min: 48, max: 104 };
/** The mean width of a digit or separator, as a ratio of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** The figure takes `HEIGHT_RATIO` of the window height that the controls and other cards leave. */
const RESERVED_HEIGHT = 320;
const HEIGHT_RATIO = 0.2;

interface FigureCardProps {
  tone: Tone;
  title: string;
  figure: string;
  children?: ReactNode;
}

/** A card that shares the free height, with one figure as large as the window allows. */
export function FigureCard({ tone, title, figure, children }: FigureCardProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { foreground, tint } = TONES[tone];
  const fontSize = Math.min(
    FONT_SIZE_RANGE.max,
    Math.max(FONT_SIZE_RANGE.min, (height - RESERVED_HEIGHT) * HEIGHT_RATIO),
    (width - 2 * (PAGE_GUTTER + spacing.lg)) / (figure.length * CHARACTER_WIDTH_RATIO),
  );
  return (
    <View style={[styles.card, { backgroundColor: useColors()[tint] }]}>
      <View accessible style={styles.figure}>
        <AppText variant="headline" color={foreground} align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="displayLarge"
          align="center"
          style={{ fontSize, lineHeight: fontSize * 1.1 }}
        >
          {figure}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.featured,
  },
  figure: { gap: spacing.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
