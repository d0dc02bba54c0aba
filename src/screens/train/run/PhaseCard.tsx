import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { TONES } from '../../../theme/colors';
import { PAGE_GUTTER, radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { PhaseProgressBar } from './PhaseProgressBar';
import { describePhase } from './phaseText';

const MAX_FIGURE_SIZE = 104;
/** The mean width of a character of a duration, as a ratio of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** On a short phone, a larger figure would push the pace off the screen. */
const MAX_FIGURE_HEIGHT_RATIO = 0.125;

export function PhaseCard(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const view = useAppStore(
    'run',
    useShallow(({ workout, activeS, countdownS, isPaused }) => ({
      workout,
      activeS,
      countdownS,
      isPaused,
    })),
  );
  const { tone, title, figure, hint } = describePhase(view, t);
  const { foreground, tint } = TONES[tone];
  const fontSize = Math.min(
    MAX_FIGURE_SIZE,
    height * MAX_FIGURE_HEIGHT_RATIO,
    (width - 2 * (PAGE_GUTTER + spacing.lg)) / (figure.length * CHARACTER_WIDTH_RATIO),
  );
  useAnnouncement(title);

  return (
    <View style={[styles.card, { backgroundColor: useColors()[tint] }]}>
      <AppText variant="headline" color={foreground} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="displayLarge"
        role="timer"
        align="center"
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {figure}
      </AppText>
      <PhaseProgressBar workout={view.workout} activeS={view.activeS} />
      {hint !== null && (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.featured,
  },
  title: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
