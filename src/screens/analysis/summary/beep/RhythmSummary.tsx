import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { MetricRow, type Metric } from '../../../../components/MetricRow';
import { Footnote, Notice } from '../../../../components/Notice';
import { RepeatSegments } from '../../../../components/RepeatSegments';
import { createRhythmSchedule, getPlayedLevels } from '../../../../domain/beep/schedule';
import { formatDuration } from '../../../../domain/duration';
import { getStage } from '../../../../domain/protocol';
import type { RhythmSession } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinFacts } from '../../../../i18n/joinFacts';
import { describeWorkout } from '../../../../i18n/workoutText';
import { getProtocol } from '../../../../library/library';
import { radius, spacing } from '../../../../theme/tokens';
import { SummaryHeading } from '../SummaryHeading';

/** Shows what was played. It has no score, no goal and no distance, so it cannot pass for a test. */
export function RhythmSummary({ rhythm }: { rhythm: RhythmSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workout, playedShuttleCount: count } = rhythm;
  const protocol = getProtocol(workout.protocolId);
  const schedule = createRhythmSchedule(protocol, workout);
  const { startLevel, endLevel } = getPlayedLevels(schedule, count);
  const playedRepeats = count / schedule.shuttles.length;
  const isRising = workout.mode === 'rising';

  const speed = formatter.formatSpeed(getStage(protocol, endLevel).speedKmh);
  const metrics: Metric[] = [
    { value: formatDuration(rhythm.durationS), label: t('common.units.time') },
    isRising ? { value: speed.value, label: t('beep.topSpeed', { unit: speed.label }) } : speed,
  ];
  if (!isRising) {
    const value = `${Math.floor(playedRepeats)}/${schedule.repeats}`;
    metrics.push({ value, label: t('beep.rhythmSummary.repeats') });
  }
  const levelsText =
    startLevel === endLevel
      ? t('common.level', { level: startLevel })
      : t('beep.rhythmSummary.levelRange', { startLevel, endLevel });

  return (
    <>
      <SummaryHeading
        session={rhythm}
        title={t('beep.rhythmSummary.title')}
        detail={describeWorkout(workout, t, formatter)}
      />
      <Card style={styles.playedCard}>
        <View accessible style={styles.figure}>
          <AppText variant="display" color="rhythm">
            {formatter.formatNumber(count)}
          </AppText>
          <AppText variant="title" color="rhythm" align="center">
            {t('beep.rhythmSummary.played', { count })}
          </AppText>
        </View>
        {!isRising && <RepeatSegments repeats={schedule.repeats} playedRepeats={playedRepeats} />}
        <AppText color="textSecondary" align="center">
          {joinFacts([levelsText, formatter.formatProtocolName(protocol)])}
        </AppText>
      </Card>
      <Card>
        <MetricRow metrics={metrics} />
      </Card>
      {workout.exactness === 'GENERAL' && (
        <Notice kind="warning" title={t('beep.generalTitle')} message={t('beep.generalMessage')} />
      )}
      <Footnote text={t('beep.rhythmSummary.note')} />
    </>
  );
}

const styles = StyleSheet.create({
  playedCard: { padding: spacing.xxl, borderRadius: radius.featured },
  figure: { alignItems: 'center' },
});
