import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { Row } from '../../../components/Row';
import type { EstimateResult } from '../../../domain/estimate';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { hasShortLane } from '../../../library/shortLane';
import { spacing } from '../../../theme/tokens';
import { describeBasis, describeGoalGap, describeLevel } from './estimateText';

interface EstimatedLevelProps {
  estimate: Extract<EstimateResult, { status: 'estimated' }>;
}

export function EstimatedLevel({ estimate }: EstimatedLevelProps): ReactElement {
  const { goal, protocol, basis, estimatedLevel, lowerLevel, confidence } = estimate;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = { protocol, notation: goal.notation };
  const hasLowerLevel = lowerLevel < estimatedLevel;
  const caveats = [
    describeBasis(basis, t, formatter),
    t('analysis.estimate.caveat'),
    hasShortLane(protocol) &&
      t('analysis.estimate.shortLaneCaveat', { shuttleM: protocol.shuttleM }),
  ];
  return (
    <>
      <Row isSpread>
        <Badge label={t('analysis.estimate.badge')} {...EVIDENCE_STYLES.estimate} />
        <AppText variant="caption" color="textSecondary">
          {joinFacts([
            t(`analysis.estimate.confidence.${confidence}`),
            basis.isOutdated && t('analysis.estimate.outdated'),
          ])}
        </AppText>
      </Row>
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {t(`analysis.estimate.headline.${goal.notation}`, {
            level: describeLevel(estimatedLevel, scale, t),
          })}
        </AppText>
        {goal.notation !== 'levelShuttle' && (
          <AppText color="textSecondary">
            {joinFacts([
              t('common.level', { level: estimatedLevel }),
              formatter.formatProtocolName(protocol),
            ])}
          </AppText>
        )}
        {hasLowerLevel && (
          <AppText variant="headline">
            {t('analysis.estimate.lowerLevel', { level: describeLevel(lowerLevel, scale, t) })}
          </AppText>
        )}
        <AppText>{describeGoalGap(lowerLevel, goal, t, formatter)}</AppText>
        <AppText color="textSecondary">{caveats.filter(Boolean).join(' ')}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
