import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import type { Protocol } from '../../../../domain/protocol';
import { countShuttles, type Notation, type Score } from '../../../../domain/score';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinFacts } from '../../../../i18n/joinFacts';

interface ScoreFigureProps {
  protocol: Protocol;
  score: Score;
  notation: Notation;
  isLarge?: boolean;
}

/** A score in its organizer's notation, with the level and shuttle beneath it. */
export function ScoreFigure({
  protocol,
  score,
  notation,
  isLarge = false,
}: ScoreFigureProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value, label, text } = formatter.formatScore(protocol, score, notation);
  const count = countShuttles(protocol, score);
  const detail = joinFacts([
    formatter.formatLevelShuttle(score),
    isLarge && notation !== 'laps' && t('common.shuttleCount', { count }),
  ]);
  // Five figures, as in 10.10, do not fit a 320-point screen at the large size.
  const variant = isLarge && value.length < 5 ? 'displayLarge' : 'display';
  return (
    <View accessible aria-label={joinFacts([text, detail])} style={styles.figure}>
      <AppText variant={variant} color="primary">
        {value}
      </AppText>
      {notation !== 'levelShuttle' && (
        <AppText variant="title" color="primary">
          {label}
        </AppText>
      )}
      <AppText color="textSecondary" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1, alignItems: 'center' } });
