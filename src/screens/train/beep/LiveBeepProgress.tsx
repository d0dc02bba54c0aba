import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LevelProgressBars } from '../../../components/LevelProgressBars';
import { RepeatSegments } from '../../../components/RepeatSegments';
import { Row } from '../../../components/Row';
import { countShuttlesTo, findLastCompleted } from '../../../domain/beep/schedule';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useAccent, useLiveBeep } from './useLiveBeep';

/** The last completed shuttle, which Stopped records, and the distance to the goal. */
export function RisingProgress({ hasBars }: { hasBars: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const accent = useAccent();
  const { kind, workout, goalScore } = useLiveBeep((live) => live.setup);
  const protocol = useLiveBeep((live) => live.protocol);
  const schedule = useLiveBeep(({ state }) => state.schedule);
  const completedCount = useLiveBeep(({ display }) => display.completedShuttleCount);
  const score = findLastCompleted(schedule, completedCount);

  const toGoalCount = goalScore && countShuttlesTo(schedule, goalScore) - completedCount;
  const isGoalReached = toGoalCount !== null && toGoalCount <= 0;
  useAnnouncement(isGoalReached ? t(`beep.goalReached.${kind}`) : null);

  const isTest = kind === 'formalTest';
  const scoreText = score
    ? t(isTest ? 'beep.live.completed' : 'beep.live.played', {
        score: formatter.formatScore(protocol, score, workout.notation).text,
      })
    : t(isTest ? 'beep.live.noneCompleted' : 'beep.live.practiceOnly');
  return (
    <View style={styles.progress}>
      {hasBars && (
        <LevelProgressBars
          protocol={protocol}
          score={score}
          goalLevel={goalScore?.level ?? null}
          height={56}
          fillColor={colors[accent]}
        />
      )}
      <Row isSpread style={styles.captions}>
        <AppText variant="label">{scoreText}</AppText>
        {isGoalReached && (
          <AppText variant="label" color={isTest ? 'run' : accent}>
            {t(`beep.goalReached.${kind}`)}
          </AppText>
        )}
        {toGoalCount !== null && !isGoalReached && (
          <AppText color="textSecondary">{t('beep.toGoal', { count: toGoalCount })}</AppText>
        )}
      </Row>
    </View>
  );
}

/** One segment per repeat of a saved practice. */
export function RepeatProgress(): ReactElement {
  const { t } = useTranslation();
  const { shuttles, repeats } = useLiveBeep(({ state }) => state.schedule);
  const repeatIndex = useLiveBeep(({ display }) => display.repeatIndex);
  const completedCount = useLiveBeep(({ display }) => display.completedShuttleCount);
  return (
    <View style={styles.progress}>
      <RepeatSegments repeats={repeats} playedRepeats={completedCount / shuttles.length} />
      <Row isSpread style={styles.captions}>
        <AppText variant="label">
          {t('beep.live.repeat', { repeat: repeatIndex + 1, repeats })}
        </AppText>
        <AppText color="textSecondary">{t('beep.live.practiceOnly')}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  captions: { rowGap: 0 },
});
