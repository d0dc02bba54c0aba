import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createRhythmSchedule } from '../../../domain/beep/schedule';
import { formatDuration } from '../../../domain/duration';
import { countPlannedPhases, getPhase, getPlannedDurationS } from '../../../domain/run/phases';
import type { PracticeWorkout, RunWorkout } from '../../../domain/workout';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeWorkout } from '../../../i18n/workoutText';
import { getProtocol } from '../../../library/library';
import { TONES } from '../../../theme/colors';
import { useColors } from '../../../theme/useColors';

/** `workout` is null while a field is invalid. */
export function WorkoutPreview({ workout }: { workout: PracticeWorkout | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!workout) {
    return (
      <Card title={t('practice.preview.title')}>
        <AppText color="textSecondary">{t('practice.preview.invalid')}</AppText>
      </Card>
    );
  }

  function getDetails(previewed: PracticeWorkout): { timing: RunWorkout; note: string } {
    if (previewed.mode === 'steady') {
      return { timing: previewed, note: t('practice.preview.steady') };
    }
    if (previewed.mode === 'intervals') {
      const recovery = formatDuration(previewed.recoveryS);
      return { timing: previewed, note: t('practice.preview.intervals', { recovery }) };
    }
    // Beep Rhythm rounds the work up to whole shuttles.
    const protocol = getProtocol(previewed.protocolId);
    const { workS, shuttles } = createRhythmSchedule(protocol, previewed);
    return {
      timing: { ...previewed, mode: 'intervals', workS },
      note: t('practice.preview.beepRhythm', {
        count: shuttles.length,
        shuttleM: protocol.shuttleM,
        exactness: t(`common.exactness.${previewed.exactness}`),
      }),
    };
  }

  const { timing, note } = getDetails(workout);
  return (
    <Card
      title={t('practice.preview.title')}
      accessory={
        <AppText variant="label" color="textSecondary">
          {formatDuration(getPlannedDurationS(timing))}
        </AppText>
      }
    >
      <PhaseBars timing={timing} tone={workout.mode === 'beepRhythm' ? 'rhythm' : 'run'} />
      <AppText color="textSecondary">{`${describeWorkout(workout, t, formatter)}. ${note}`}</AppText>
    </Card>
  );
}

function PhaseBars({ timing, tone }: { timing: RunWorkout; tone: 'run' | 'rhythm' }): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  const phaseCount = countPlannedPhases(timing);
  const phases = Array.from({ length: phaseCount }, (_, index) => getPhase(timing, index));
  return (
    <View aria-hidden style={[styles.bars, { gap: phaseCount > 30 ? 0 : 3 }]}>
      {phases.map(({ index, type, startS, endS }) => (
        <View
          key={index}
          style={[
            styles.bar,
            type === 'work'
              ? { height: 36, backgroundColor: colors[foreground] }
              : { height: 12, backgroundColor: colors[tint] },
            { flexGrow: endS - startS },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flexBasis: 1, borderRadius: 6 },
});
