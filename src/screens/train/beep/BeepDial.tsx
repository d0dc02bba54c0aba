import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Animated } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/AppText';
import type { BeepDisplay } from '../../../domain/beep/beepDisplay';
import { formatDuration } from '../../../domain/duration';
import { joinFacts } from '../../../i18n/joinFacts';
import type { LiveBeep } from '../../../stores/beep/beepPlayer';
import type { TextVariant } from '../../../theme/typography';
import { useColors } from '../../../theme/useColors';
import { ProgressRing } from './ProgressRing';
import { useAccent, useLiveBeep } from './useLiveBeep';

const MIN_SIZE = 196;
const MAX_SIZE = 360;
/** The text must stay inside the ring, and is already large. */
const MAX_FONT_SCALE = 1.15;

interface DialFacts {
  phase: BeepDisplay['phase'];
  isStopped: boolean;
  level: number;
  shuttle: number;
  shuttleCount: number;
  remainingS: number;
  nextRepeat: number;
  repeats: number;
}

interface DialText {
  label: string;
  figure: string;
  detail: string;
}

/** Selects only what the dial shows, so that it renders at most once a second. */
function selectDialFacts({ display, state }: LiveBeep): DialFacts {
  const { level, shuttle, shuttleCount } = display.current;
  const isStopped = state.status === 'paused' || state.status === 'interrupted';
  return {
    phase: display.phase,
    isStopped,
    level,
    shuttle,
    shuttleCount,
    remainingS: display.phase === 'work' ? 0 : Math.ceil(display.remainingS),
    nextRepeat: display.repeatIndex + 2,
    repeats: state.schedule.repeats,
  };
}

function getDialText(facts: DialFacts, t: TFunction): DialText {
  const { phase, isStopped, level, shuttle, shuttleCount, remainingS, nextRepeat, repeats } = facts;
  if (phase === 'recovery') {
    return {
      label: t(isStopped ? 'beep.live.paused' : 'beep.live.recovery'),
      figure: formatDuration(remainingS),
      detail: t('beep.live.nextRepeat', { repeat: nextRepeat, repeats }),
    };
  }
  const levelText = { label: t('beep.live.level'), figure: String(level) };
  if (isStopped) return { ...levelText, detail: t('beep.live.paused') };
  if (phase === 'complete') return { ...levelText, detail: t('beep.live.complete') };
  if (phase === 'work') {
    return { ...levelText, detail: t('beep.live.shuttle', { shuttle, shuttleCount }) };
  }
  return {
    label: t('beep.live.countdown'),
    figure: String(remainingS),
    detail: t('beep.live.goToLine'),
  };
}

/** Returns the largest style in which `figure` fits a ring of diameter `size`. */
function getFigureVariant(figure: string, size: number): TextVariant {
  if (figure.length <= 2) return size >= 270 ? 'displayHuge' : 'displayLarge';
  if (figure.length <= 4) return size >= 320 ? 'displayLarge' : 'display';
  return size >= 240 ? 'display' : 'pageTitle';
}

/** The ring with the level, countdown or recovery inside. It takes the screen's free height. */
export function BeepDial({ progress }: { progress: Animated.Value }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const accent = useAccent();
  const [size, setSize] = useState(MIN_SIZE);
  const facts = useLiveBeep(useShallow(selectDialFacts));
  const { label, figure, detail } = getDialText(facts, t);
  const isWorking = facts.phase === 'work' && !facts.isStopped;
  const isCountingDown = facts.phase === 'countdown' && !facts.isStopped;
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
          color={isCountingDown ? accent : 'text'}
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
