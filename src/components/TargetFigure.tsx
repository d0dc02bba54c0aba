import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Score } from '../domain/score';
import { useFormatter } from '../hooks/useFormatter';
import type { TargetRequirement } from '../i18n/scoreFormatter';
import { getProtocol } from '../library/library';
import { GOAL_CARD_COLORS } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { LevelProgressBars } from './LevelProgressBars';

interface TargetFigureProps {
  requirement: TargetRequirement;
  /** The bars are filled up to this score. */
  filledScore: Score | null;
  isOnGoalCard?: boolean;
}

/** A target as a large figure in its organizer's notation, beside the level bars. */
export function TargetFigure({
  requirement,
  filledScore,
  isOnGoalCard = false,
}: TargetFigureProps): ReactElement {
  const colors = useColors();
  const { notation, rhythmProtocolId, targetLevel } = requirement;
  const protocol = getProtocol(rhythmProtocolId);
  const score = useFormatter().formatTarget(requirement);
  const color = isOnGoalCard ? GOAL_CARD_COLORS.text : colors.primary;
  return (
    <View style={styles.row}>
      <View accessible aria-label={score.text}>
        <AppText variant="display" style={{ color }}>
          {score.value}
        </AppText>
        {notation !== 'levelShuttle' && (
          <AppText variant="label" style={{ color }}>
            {score.label}
          </AppText>
        )}
      </View>
      <View style={styles.bars}>
        <LevelProgressBars
          protocol={protocol}
          score={filledScore}
          goalLevel={targetLevel}
          height={64}
          fillColor={color}
          trackColor={isOnGoalCard ? GOAL_CARD_COLORS.track : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  bars: { flex: 1 },
});
