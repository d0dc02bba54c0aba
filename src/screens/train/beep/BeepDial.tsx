import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Animated } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/AppText';
import { isRunning } from '../../../domain/beep/beepMachine';
import { formatDuration } from '../../../domain/duration';
import { joinFacts } from '../../../i18n/joinFacts';
import type { LiveBeep } from '../../../stores/beep/beepPlayer';
import { useColors } from '../../../theme/useColors';
import { ProgressRing } from './ProgressRing';
import { useAccent, useLiveBeep } from './useLiveBeep';

const MIN_SIZE = 196;
const MAX_SIZE = 340;
/** The text must stay inside the ring, and is already large. */
const MAX_FONT_SCALE = 1.15;

interface DialText {
  label: string;
  figure: string;
  detail: string;
}

function getDialText({ display, state }: LiveBeep, t: TFunction): DialText {
  const { level, shuttle, shuttleCount } = display.current;
  const remainingS = Math.ceil(display.remainingS);
  if (display.phase === 'recovery') {
    const { repeats } = state.schedule;
    return {
      label: t(isRunning(state) ? 'beep.live.recovery' : 'beep.live.paused'),
      figure: formatDuration(remainingS),
      detail: t('beep.live.nextRepeat', { repeat: display.repeatIndex + 2, repeats }),
    };
  }
  if (display.phase === 'countdown' && isRunning(state)) {
    return {
      label: t('beep.live.countdown'),
      figure: String(remainingS),
      detail: t('beep.live.goToLine'),
    };
  }
  const levelText = { label: t('beep.live.level'), figure: String(level) };
  if (display.phase === 'complete') return { ...levelText, detail: t('beep.live.complete') };
  if (state.status === 'paused') return { ...levelText, detail: t('beep.live.paused') };
  return { ...levelText, detail: t('beep.live.shuttle', { shuttle, shuttleCount }) };
}

function getFigureVariant(
  figure: string,
  size: number,
): 'display' | 'displayLarge' | 'displayHuge' {
  if (figure.length > 2) return size >= MAX_SIZE && figure.length < 5 ? 'displayLarge' : 'display';
  return size >= 270 ? 'displayHuge' : 'displayLarge';
}

/** The ring with the level, countdown or recovery inside. It takes the screen's free height. */
export function BeepDial({ progress }: { progress: Animated.Value }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const accent = useAccent();
  const [size, setSize] = useState(MIN_SIZE);
  const { label, figure, detail } = useLiveBeep(useShallow((live) => getDialText(live, t)));
  const isWorking = useLiveBeep(
    ({ display, state }) => display.phase === 'work' && isRunning(state),
  );
  return (
    <View
      accessible
      aria-label={joinFacts([`${label} ${figure}`, detail])}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
      style={styles.dial}
    >
      <ProgressRing
        progress={progress}
        size={size}
        color={isWorking ? colors[accent] : colors.textSecondary}
      />
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant={getFigureVariant(figure, size)}
          style={figure.length <= 2 && styles.figure}
        >
          {figure}
        </AppText>
        <AppText variant={size >= 250 ? 'title' : 'label'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { position: 'absolute', alignItems: 'center' },
  figure: { marginVertical: -8 },
});
