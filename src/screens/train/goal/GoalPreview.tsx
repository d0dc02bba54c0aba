import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { TargetFigure } from '../../../components/TargetFigure';
import { getTargetMeaning, type Requirement } from '../../../domain/goal';
import { getTarget } from '../../../domain/profile';
import { compareScores } from '../../../domain/score';
import { useFormatter } from '../../../hooks/useFormatter';
import { getProtocol } from '../../../library/library';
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

/** Warns when the typed target is lower than the profile's. */
export function LowTargetNotice({
  requirement,
}: {
  requirement: Requirement;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { source, rhythmProtocolId, notation } = requirement;
  if (!source || compareScores(getTarget(requirement), source.target) >= 0) return null;
  return (
    <Notice
      kind="warning"
      title={t('goals.editor.belowSource')}
      message={t('goals.editor.sourceFigure', {
        meaning: t(`common.targetMeaning.${source.targetMeaning}`),
        score: formatter.formatScore(getProtocol(rhythmProtocolId), source.target, notation).text,
      })}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
