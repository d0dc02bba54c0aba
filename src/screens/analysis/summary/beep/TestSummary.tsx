import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card, RowCard } from '../../../../components/Card';
import { LevelProgressBars } from '../../../../components/LevelProgressBars';
import { ListRow } from '../../../../components/ListRow';
import { MetricRow } from '../../../../components/MetricRow';
import { Footnote, Notice } from '../../../../components/Notice';
import { QueryFallback } from '../../../../components/QueryFallback';
import { compareTest, findTestGoal } from '../../../../domain/beep/testResult';
import { formatDuration } from '../../../../domain/duration';
import { getTarget } from '../../../../domain/profile';
import { getStage } from '../../../../domain/protocol';
import { compareScores, countShuttles, getTopScore } from '../../../../domain/score';
import { getReachedScore, type TestSession } from '../../../../domain/session';
import { useAppStore } from '../../../../hooks/useAppStore';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useProtocolTests } from '../../../../hooks/useProtocolTests';
import { describeGoalTarget } from '../../../../i18n/goalTargetText';
import { getProtocol } from '../../../../library/library';
import { radius, spacing } from '../../../../theme/tokens';
import { SummaryHeading } from '../SummaryHeading';
import { LowerResultSheet } from './LowerResultSheet';
import { ScoreFigure } from './ScoreFigure';

function getTitleKey(
  test: TestSession,
  isGoalReached: boolean,
  isBest: boolean,
): 'partial' | 'goal' | 'best' | 'recorded' {
  if (test.interrupted) return 'partial';
  if (isGoalReached) return 'goal';
  return isBest ? 'best' : 'recorded';
}

function describeGoalMargin(toGoalCount: number, t: TFunction): string {
  if (toGoalCount === 0) return t('beep.testSummary.onGoal');
  return toGoalCount > 0
    ? t('beep.toGoal', { count: toGoalCount })
    : t('beep.testSummary.aboveGoal', { count: -toGoalCount });
}

export function TestSummary({ test }: { test: TestSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goal = useAppStore('userData', (state) => findTestGoal(test, state.goals));
  const query = useProtocolTests(test.protocolId);
  const [isLowering, setIsLowering] = useState(false);
  if (query.status !== 'ready') return <QueryFallback query={query} />;

  const protocol = getProtocol(test.protocolId);
  const score = getReachedScore(test);
  const shuttleCount = countShuttles(protocol, score);
  const { isBest, shuttleChange } = compareTest(test, protocol, query.data);
  const toGoalCount = goal ? countShuttles(protocol, getTarget(goal)) - shuttleCount : Infinity;
  const isGoalReached = toGoalCount <= 0;
  // The protocol's end saves the top score, also when the runner stopped and never tapped.
  const isTopScore = compareScores(score, getTopScore(protocol)) === 0;
  const titleKey = isTopScore ? 'recorded' : getTitleKey(test, isGoalReached, isBest);
  const topSpeed = formatter.formatSpeed(getStage(protocol, score.level).speedKmh);
  return (
    <>
      <SummaryHeading
        session={test}
        title={t(`beep.testSummary.title.${titleKey}`)}
        detail={formatter.formatProtocolName(protocol)}
      />
      {isTopScore && (
        <Notice
          kind="warning"
          title={t('beep.testSummary.topScoreTitle')}
          message={t('beep.testSummary.topScoreMessage')}
          action={{
            label: t('beep.testSummary.topScoreAction'),
            onPress: () => setIsLowering(true),
          }}
        />
      )}
      <Card style={styles.resultCard}>
        <ScoreFigure protocol={protocol} score={score} notation={test.notation} isLarge />
        {shuttleChange !== null && <ShuttleChange change={shuttleChange} />}
        <LevelProgressBars
          protocol={protocol}
          score={score}
          goalLevel={goal?.targetLevel ?? null}
        />
        {goal && (
          <View>
            <AppText variant="headline" color={isGoalReached ? 'run' : 'text'} align="center">
              {describeGoalMargin(toGoalCount, t)}
            </AppText>
            <AppText color="textSecondary" align="center">
              {describeGoalTarget(goal, t, formatter)}
            </AppText>
          </View>
        )}
      </Card>
      {test.interrupted && (
        <Notice
          kind="info"
          title={t('beep.testSummary.partialTitle')}
          message={t('beep.testSummary.partialMessage')}
        />
      )}
      <Card>
        <MetricRow
          metrics={[
            { value: formatDuration(test.durationS), label: t('common.units.time') },
            formatter.formatLaneDistance(shuttleCount * protocol.shuttleM),
            { value: topSpeed.value, label: t('beep.topSpeed', { unit: topSpeed.label }) },
          ]}
        />
      </Card>
      {shuttleCount > 1 && (
        <RowCard>
          <ListRow
            icon="create-outline"
            title={t('beep.testSummary.lowerTitle')}
            subtitle={t('beep.testSummary.lowerMessage')}
            onPress={() => setIsLowering(true)}
          />
        </RowCard>
      )}
      <Footnote text={t('beep.testSummary.note')} />
      {isLowering && (
        <LowerResultSheet test={test} protocol={protocol} onClose={() => setIsLowering(false)} />
      )}
    </>
  );
}

function ShuttleChange({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const key = change > 0 ? 'beep.testSummary.more' : 'beep.testSummary.fewer';
  return (
    <AppText
      variant="label"
      color={change > 0 ? 'run' : 'textSecondary'}
      align="center"
      style={styles.change}
    >
      {change === 0 ? t('beep.testSummary.same') : t(key, { count: Math.abs(change) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  resultCard: { padding: spacing.xl, borderRadius: radius.featured },
  change: { marginTop: -spacing.sm },
});
