import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { TargetFigure } from '../../../components/TargetFigure';
import { Touchable } from '../../../components/Touchable';
import { countDays } from '../../../domain/calendar';
import { getTargetMeaning, type Goal } from '../../../domain/goal';
import { getTarget } from '../../../domain/profile';
import { countShuttles } from '../../../domain/score';
import { getReachedScore } from '../../../domain/session';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLatestTest } from '../../../hooks/useLatestTest';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { getProtocol } from '../../../library/library';
import { GOAL_CARD_COLORS } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/tokens';

/** The active goal, with progress from direct tests only. */
export function GoalCard({ goal, onPress }: { goal: Goal; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  // The organizer of a GENERAL goal may use another recording, so no test measures it.
  const testQuery = useLatestTest(goal.exactness === 'EXACT' ? goal.protocolId : null);
  const lastScore =
    testQuery.status === 'ready' && testQuery.data ? getReachedScore(testQuery.data) : null;
  const protocol = getProtocol(goal.rhythmProtocolId);
  const target = getTarget(goal);

  function describeDueDate(): string | null {
    if (goal.dueDate === null) return null;
    const count = countDays(today, goal.dueDate);
    if (count > 0) return t('train.goal.daysToGo', { count });
    return t(count === 0 ? 'train.goal.dueToday' : 'train.goal.duePassed');
  }

  function describeProgress(): string {
    if (testQuery.status !== 'ready') return ' ';
    if (!lastScore) {
      return t(goal.exactness === 'EXACT' ? 'train.goal.noTest' : 'train.goal.practiceOnly');
    }
    const count = countShuttles(protocol, target) - countShuttles(protocol, lastScore);
    const score = formatter.formatScore(protocol, lastScore, goal.notation).text;
    return joinFacts([
      t('train.goal.lastTest', { score }),
      count > 0 ? t('train.goal.shuttlesToGo', { count }) : t('train.goal.reached'),
    ]);
  }

  const title = goal.source?.title ?? formatter.formatProtocolName(protocol);
  const meaning = joinFacts([
    t(`common.targetMeaning.${getTargetMeaning(goal)}`),
    goal.notation !== 'levelShuttle' && formatter.formatLevelShuttle(target),
  ]);
  const dueText = describeDueDate();
  const progress = describeProgress();
  const targetText = formatter.formatTarget(goal).text;

  return (
    <Touchable
      label={joinFacts([t('train.goal.label'), targetText, meaning, title, progress, dueText])}
      onPress={onPress}
    >
      <LinearGradient
        colors={GOAL_CARD_COLORS.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <Row isSpread>
          <AppText variant="overline" style={styles.text}>
            {t('train.goal.label')}
          </AppText>
          {dueText !== null && (
            <View style={styles.badge}>
              <AppText variant="badge" style={styles.text}>
                {dueText}
              </AppText>
            </View>
          )}
        </Row>
        <TargetFigure requirement={goal} filledScore={lastScore} isOnGoalCard />
        <View>
          <AppText variant="headline" style={styles.text}>
            {title}
          </AppText>
          <AppText style={styles.text}>{meaning}</AppText>
          <AppText style={styles.text}>{progress}</AppText>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.xs, borderRadius: radius.featured },
  text: { color: GOAL_CARD_COLORS.text },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
    backgroundColor: GOAL_CARD_COLORS.badge,
  },
});
