import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TargetFigure } from '../../../components/TargetFigure';
import { getTargetMeaning, type Requirement } from '../../../domain/goal';
import { getTarget } from '../../../domain/profile';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';

export function GoalPreview({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation();
  const target = getTarget(requirement);
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {t(`common.targetMeaning.${getTargetMeaning(requirement)}`)}
      </AppText>
      <TargetFigure requirement={requirement} filledScore={target} />
      <AppText color="textSecondary">{useFormatter().formatLevelShuttle(target)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
